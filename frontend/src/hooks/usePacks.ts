import type { UseQueryResult } from '@tanstack/react-query';

import { deletePacks, installedPacks } from '@/db/bank/packs';
import type { InstalledPack } from '@/db/bank/packs';

import { useLocalMutation, useLocalQuery } from './useLocalQuery';
import type { Action } from './useLocalQuery';

export { downloadPack, ensurePacks } from '@/sync/packs';

export const useInstalledPacks = (): UseQueryResult<InstalledPack[]> =>
  useLocalQuery('packs', ['packs'], installedPacks);

/** Takes a pack's id, or several. */
export const useDeletePack = (): Action<string | string[]> =>
  useLocalMutation((db, _owner, ids) => db.write((tx) => deletePacks(tx, [ids].flat())));
