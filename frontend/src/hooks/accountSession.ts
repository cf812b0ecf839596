import type { SignedIn, User } from '@medha/core/accounts/user';

import { fetchOwnAccount } from '@/api/account';
import { keepStorage } from '@/db/claimStorage';
import type { Database } from '@/db/database';
import { waitingItems } from '@/db/outbox';
import { forgetOwner } from '@/db/owners';
import { readSetting, writeSetting } from '@/db/settings';
import { keepToken, readToken } from '@/lib/tokenVault';
import { accountStore, SIGNED_OUT } from '@/store/account';
import { preferencesStore } from '@/store/preferences';

import { queueForProfile, writePreferences } from './usePreferences';

const SETTING = 'account';

/** Needs no network: being offline never signs anyone out. */
export async function restoreSession(db: Database): Promise<void> {
  const user = await readSetting<User | null>(db, SETTING);
  if (!user) return;
  const token = await readToken();
  if (token) accountStore.setState({ user, token });
  else await endSession(db);
}

export async function beginSession(db: Database, { token, user }: SignedIn): Promise<void> {
  // An account that has been set up brings its own choices; a new one takes this phone's.
  const isSetUp = user.targetTracks.length > 0;
  const own = { targets: user.targetTracks, language: user.language };
  const { targets, language } = isSetUp ? own : preferencesStore.getState();
  const choices = { targets, language, welcomed: true };

  // The old account leaves the disk first, so that no crash can pair it with the new token.
  await db.write((tx) => writeSetting(tx, SETTING, null));
  await keepToken(token);
  await db.write(async (tx) => {
    await writeSetting(tx, SETTING, user);
    await writePreferences(tx, choices);
    if (!isSetUp) await queueForProfile(tx, user.id, choices);
  });
  accountStore.setState({ user, token, rejected: false });
  preferencesStore.setState(choices);
  keepStorage();
}

/** Returns to Welcome. The account's records stay on the phone, hidden, unless it is `deleted`. */
export async function endSession(db: Database, deleted?: string): Promise<void> {
  const atWelcome = { welcomed: false, targets: [] };
  accountStore.setState(SIGNED_OUT);
  try {
    await keepToken(null);
    await db.write(async (tx) => {
      await writeSetting(tx, SETTING, null);
      await writePreferences(tx, atWelcome);
      if (deleted) await forgetOwner(tx, deleted);
    });
  } finally {
    preferencesStore.setState(atWelcome);
  }
}

/** Takes the server's copy of the profile, unless another account has signed in meanwhile. */
export function storeProfile(db: Database, user: User): Promise<void> {
  return db.write(async (tx) => {
    if (accountStore.getState().user?.id !== user.id) return;
    await writeSetting(tx, SETTING, user);
    accountStore.setState({ user });
  });
}

/** Picks up what changed elsewhere: the name, the district, the targets and the editor flag. */
export async function refreshProfile(db: Database): Promise<void> {
  const { user: known } = accountStore.getState();
  if (!known) return;
  const { targets } = preferencesStore.getState();
  const unsent = await waitingItems(db, known.id, 'profile', 1);
  const user = await fetchOwnAccount();
  await storeProfile(db, user);
  const changedHere = unsent.length > 0 || preferencesStore.getState().targets !== targets;
  if (changedHere || user.targetTracks.length === 0 || user.id !== known.id) return;
  preferencesStore.setState({ targets: user.targetTracks });
  await db.write((tx) => writePreferences(tx, { targets: user.targetTracks }));
}
