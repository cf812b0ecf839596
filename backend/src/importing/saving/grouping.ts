import type { PaperSlot } from '@medha/core/bank/pack';
import type { PaperDetails } from '@medha/core/bank/paperRules';
import type { Source } from '@medha/core/importing/preview';
import type { SavePlan } from '@medha/core/importing/schemas';
import { paperOfSource } from '@medha/core/importing/sourcePaper';

import { sourceKey } from '../staging/parcels';

export interface PlacedRow {
  position: number;
  questionId: string | null;
  number: number | null;
  sources: Source[];
  isTitled: boolean | null;
}

export interface PaperGroup {
  details: PaperDetails;
  slots: PaperSlot[];
  /** The slots' numbers are the paper's own, and not just a count. */
  isPrinted: boolean;
}

/** In a file of many years, a running count is not any paper's printed numbering. */
function hasOwnNumbers(members: PlacedRow[], all: PlacedRow[]): boolean {
  const first = members[0]!;
  const before = all[first.position - 1];
  const isTogether = members.at(-1)!.position - first.position === members.length - 1;
  const startsAfresh = !before || before.number === null || first.number! <= before.number;
  return isTogether && startsAfresh && members.every(({ number }) => number !== null);
}

/** The papers that an import's rows go into, given all its rows in order. */
export function groupIntoPapers(
  rows: PlacedRow[],
  { paper, bySource, status }: SavePlan,
): PaperGroup[] {
  const groups = new Map<string, { details: PaperDetails; members: PlacedRow[] }>();
  if (paper && rows.length > 0) groups.set(sourceKey(paper), { details: paper, members: rows });
  for (const row of bySource && status !== 'sealed' ? rows : []) {
    // The editor's paper stands in for the one that a title named.
    for (const source of paper && row.isTitled ? [] : row.sources) {
      const group = groups.get(sourceKey(source)) ?? {
        details: paperOfSource(source),
        members: [],
      };
      if (group.members !== rows && group.members.at(-1) !== row) group.members.push(row);
      groups.set(sourceKey(source), group);
    }
  }
  return [...groups.values()].map(({ details, members }) => {
    const isPrinted = hasOwnNumbers(members, rows);
    const slots = members.flatMap(({ questionId, number }, at): PaperSlot[] =>
      questionId ? [{ number: isPrinted ? number! : at + 1, questionId, state: 'scored' }] : [],
    );
    return { details, slots, isPrinted };
  });
}
