import { readSetting, removeSetting, writeSetting } from '@/db/settings';

import { withDatabase } from '../useLocalQuery';

/** A record as a form shows it. A new one has no revision. */
export interface Version<Values> {
  values: Values;
  revision?: number;
}

export interface Unsaved<Values> {
  base: Version<Values>;
  values: Values;
}

// A device that cannot keep the copy must still be able to save to the server, so failures pass.
export const readUnsaved = <Values>(name: string): Promise<Unsaved<Values> | undefined> =>
  withDatabase((db) => readSetting<Unsaved<Values>>(db, name)).catch(() => undefined);

export const keepUnsaved = <Values>(name: string, unsaved: Unsaved<Values> | null): Promise<void> =>
  withDatabase((db) =>
    db.write((tx) => (unsaved ? writeSetting(tx, name, unsaved) : removeSetting(tx, name))),
  ).catch(() => undefined);
