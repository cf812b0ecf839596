import type { Database, Transaction } from '@/db/database';
import { enqueue } from '@/db/outbox';
import { readSetting, writeSetting } from '@/db/settings';
import { accountStore } from '@/store/account';
import { preferencesStore } from '@/store/preferences';
import type { Preferences } from '@/store/preferences';

import { withDatabase } from './useLocalQuery';

const SETTING = 'preferences';

export const usePreferences = (): Preferences => preferencesStore();

export async function loadPreferences(db: Database): Promise<void> {
  preferencesStore.setState((await readSetting<Preferences>(db, SETTING)) ?? {});
}

export const writePreferences = (tx: Transaction): Promise<void> =>
  writeSetting(tx, SETTING, preferencesStore.getState());

/** Takes effect at once, and settles when it is on disk. Targets and language go to the profile too. */
export function savePreferences(patch: Partial<Preferences>): Promise<void> {
  preferencesStore.setState(patch);
  const { user } = accountStore.getState();
  const profile = { targetTracks: patch.targets, language: patch.language };
  return withDatabase((db) =>
    db.write(async (tx) => {
      await writePreferences(tx);
      for (const [key, value] of Object.entries(profile)) {
        if (user && value)
          await enqueue(tx, user.id, { kind: 'profile', key, payload: { [key]: value } });
      }
    }),
  );
}
