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

/**
 * Shows once it is on disk, so what was seen survives a kill; on a full disk it still lasts until
 * the app closes. Targets and language go to the profile too.
 */
export function savePreferences(patch: Partial<Preferences>): Promise<void> {
  const { user } = accountStore.getState();
  const profile = { targetTracks: patch.targets, language: patch.language };
  return withDatabase((db) =>
    db.write(async (tx) => {
      await writePreferences(tx, patch);
      for (const [key, value] of Object.entries(profile)) {
        if (user && value)
          await enqueue(tx, user.id, { kind: 'profile', key, payload: { [key]: value } });
      }
    }),
  ).finally(() => preferencesStore.setState(patch));
}
