import type { Catalog, PackRef } from '@medha/core/bank/catalog';
import { EXAMS, type Track } from '@medha/core/bank/exams';

import type { InstalledPack } from '../db/bank/packs';

export type Installed = ReadonlyMap<string, InstalledPack>;

export const byPackId = (packs: readonly InstalledPack[]): Installed =>
  new Map(packs.map((pack) => [pack.id, pack]));

export const bytesOf = (packs: readonly PackRef[]): number =>
  packs.reduce((sum, pack) => sum + pack.packBytes, 0);

/** Those that are missing from the phone, or there in an older version. */
export const toFetch = (packs: readonly PackRef[], installed: Installed): PackRef[] =>
  packs.filter((pack) => installed.get(pack.packId)?.version !== pack.packVersion);

export const outdatedPacks = (
  { subjects, chapters, papers }: Catalog,
  installed: Installed,
): PackRef[] =>
  toFetch([...subjects, ...chapters, ...papers], installed).filter(({ packId }) =>
    installed.has(packId),
  );

/** The chapters and tips of every subject that these tracks examine, and the tracks' papers. */
export function targetPacks(catalog: Catalog, targets: readonly Track[]): PackRef[] {
  const examined = new Set(
    EXAMS.filter(({ track }) => targets.includes(track)).flatMap(({ format }) =>
      format.split.flatMap((share) => share.subjectIds),
    ),
  );
  return [
    ...catalog.chapters.filter((each) => examined.has(each.subjectId) && each.questionCount > 0),
    ...catalog.subjects.filter((each) => examined.has(each.id) && each.tipCount > 0),
    ...catalog.papers.filter(({ track }) => targets.includes(track)),
  ];
}
