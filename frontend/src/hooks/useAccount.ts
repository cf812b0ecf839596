import type { Profile, User } from '@medha/core/accounts/user';
import type { UseQueryResult } from '@tanstack/react-query';

import { deleteOwnAccount, patchProfile, revokeSession } from '@/api/account';
import { outboxStatus, retryRefused } from '@/db/outbox';
import type { OutboxStatus } from '@/db/outbox';
import { adoptGuestRecords, guestRecords } from '@/db/owners';
import type { GuestRecords } from '@/db/owners';
import { useLocale } from '@/i18n';
import { accountStore } from '@/store/account';
import { confirm } from '@/store/confirmation';
import { syncNow } from '@/sync/service';

import { endSession, storeProfile } from './accountSession';
import { useLocalMutation, useLocalQuery } from './useLocalQuery';
import type { Action } from './useLocalQuery';

const LAST_SYNC_MS = 5000;

/** Null for a guest. */
export const useUser = (): User | null => accountStore((account) => account.user);

/** Needs a connection, since the server checks the fields. */
export const useSaveProfile = (): Action<Partial<Profile>> =>
  useLocalMutation(async (db, _owner, changes) => storeProfile(db, await patchProfile(changes)));

export const useOutboxStatus = (): UseQueryResult<OutboxStatus> =>
  useLocalQuery('outbox', ['outbox'], outboxStatus);

export const useRetryRefused = (): Action =>
  useLocalMutation((db, owner) => db.write((tx) => retryRefused(tx, owner)));

export const useGuestRecords = (): UseQueryResult<GuestRecords | null> =>
  useLocalQuery(['history', 'bookmarks'], ['guest-records'], guestRecords);

export const useAdoptGuestRecords = (): Action =>
  useLocalMutation((db, owner) => db.write((tx) => adoptGuestRecords(tx, owner)));

/** Uploads what it can, and asks first if anything still waits or the server is out of reach. */
export function useSignOut(): Action {
  const { t } = useLocale();
  return useLocalMutation(async (db, owner) => {
    const tooSlow = new Promise<boolean>((resolve) => setTimeout(resolve, LAST_SYNC_MS, false));
    const online = await Promise.race([syncNow(), tooSlow]);
    if (!accountStore.getState().user) return;
    const { results, waiting, refused } = await outboxStatus(db, owner);
    const warnings = [
      results > 0 && t('account.signOutResults', { count: results }),
      waiting + refused.length > 0 && t('account.signOutKept'),
      !online && t('account.signOutOffline'),
    ].filter(Boolean);
    const question = {
      title: t('account.signOutTitle'),
      message: warnings.join(' '),
      confirmLabel: t('account.signOut'),
      destructive: true,
    };
    if (warnings.length > 0 && !(await confirm(question))) return;
    await revokeSession().catch(() => undefined);
    await endSession(db);
  });
}

/** Asks first, then deletes the account from the server and from this phone. */
export function useDeleteAccount(): Action {
  const { t } = useLocale();
  return useLocalMutation(async (db, owner) => {
    const question = {
      title: t('account.deleteTitle'),
      message: t('account.deleteWarning'),
      confirmLabel: t('account.deleteForGood'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await deleteOwnAccount();
    await endSession(db, owner);
  });
}
