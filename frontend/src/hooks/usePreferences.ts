import type { Database } from '@/db/database';
import { readSetting, writeSetting } from '@/db/settings';
import { preferencesStore } from '@/store/preferences';
import type { Preferences } from '@/store/preferences';

import { withDatabase } from './useLocalQuery';

const SETTING = 'preferences';

export const usePreferences = (): Preferences => preferencesStore();

export async function loadPreferences(db: Database): Promise<void> {
  preferencesStore.setState((await readSetting<Preferences>(db, SETTING)) ?? {});
}

/** Takes effect at once, and settles when it is on disk. */
export function savePreferences(patch: Partial<Preferences>): Promise<void> {
  preferencesStore.setState(patch);
  return withDatabase((db) =>
    db.write((tx) => writeSetting(tx, SETTING, preferencesStore.getState())),
  );
}
