import type { Database, Transaction } from '@/db/database';
import { enqueue } from '@/db/outbox';
import { patchSetting, readSetting } from '@/db/settings';
import { accountStore } from '@/store/account';
import { preferencesStore } from '@/store/preferences';
import type { Preferences } from '@/store/preferences';

import { withDatabase } from './useLocalQuery';

const SETTING = 'preferences';

export const usePreferences = (): Preferences => preferencesStore();

export async function loadPreferences(db: Database): Promise<void> {
  preferencesStore.setState((await readSetting<Preferences>(db, SETTING)) ?? {});
}

export const writePreferences = (tx: Transaction, patch: Partial<Preferences>): Promise<void> =>
  patchSetting(tx, SETTING, patch);

export async function queueForProfile(
  tx: Transaction,
  owner: string,
  { targets, language }: Partial<Preferences>,
): Promise<void> {
  for (const [key, value] of Object.entries({ targetTracks: targets, language })) {
    if (value) await enqueue(tx, owner, { kind: 'profile', key, payload: { [key]: value } });
  }
}

/**
 * Shows once it is on disk, so what was seen survives a kill; on a full disk it still lasts until
 * the app closes. Targets and language go to the profile too.
 */
export function savePreferences(patch: Partial<Preferences>): Promise<void> {
  const { user } = accountStore.getState();
  return withDatabase((db) =>
    db.write(async (tx) => {
      await writePreferences(tx, patch);
      if (user) await queueForProfile(tx, user.id, patch);
    }),
  ).finally(() => preferencesStore.setState(patch));
}
