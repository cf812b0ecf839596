import { letRequestsIn } from '../../db/bulk';
import type { Db } from '../../db/database';
import { saveFigure } from '../../questions/figures';
import { storeTypeset } from '../../questions/typesetting';
import { Refusal } from '../reading/refusal';
import { dropRows, moveImport } from '../records';
import { importExtras, importRows } from '../tables';
import { chapterFinder } from './chapterNames';
import { type Match, matchRows } from './match';
import type { Parcel } from './parcels';
import { summaryOf } from './stagedQuestion';

/** A row's columns that follow from its match. */
export const matchColumns = ({
  outcome,
  question,
}: Match): Omit<typeof importRows.$inferInsert, 'importId' | 'position' | 'identity'> => ({
  outcome,
  question,
  ...summaryOf(question),
  changesKey: question.keyWas !== undefined,
});

/** Stores a file's rows for the preview. The bank is not changed. */
export async function stageImport(
  db: Db,
  id: string,
  parcels: AsyncIterable<Parcel>,
): Promise<void> {
  let placed: Awaited<ReturnType<typeof chapterFinder>>;
  const seen = new Set<string>();
  let done = 0;
  try {
    for await (const parcel of parcels) {
      if (parcel.kind === 'overview') {
        const { total, overview, extras } = parcel;
        if (!(await moveImport(db, id, ['reading'], { total, overview }))) return;
        if (extras) await db.insert(importExtras).values({ importId: id, extras });
        placed = await chapterFinder(db, extras);
      } else if (parcel.kind === 'figure') {
        await saveFigure(db, parcel.figure.mediaType, parcel.figure.bytes);
      } else {
        await storeTypeset(db, parcel.typeset);
        await letRequestsIn();
        const rows = parcel.rows.map(({ question, identity }) => ({
          question: placed(question),
          identity,
        }));
        const values = (await matchRows(db, rows)).map((match, at) => {
          const { identity } = rows[at]!;
          const isRepeat = match.outcome === 'new' && seen.has(match.question.id ?? identity);
          seen.add(match.question.id ?? identity);
          const columns = matchColumns(isRepeat ? { ...match, outcome: 'known' } : match);
          return { importId: id, position: done + at, identity, ...columns };
        });
        done += values.length;
        // The editor may have discarded it meanwhile.
        if (!(await moveImport(db, id, ['reading'], { done }))) return;
        await db.insert(importRows).values(values);
      }
      await letRequestsIn();
    }
    await moveImport(db, id, ['reading'], { state: 'preview' });
  } catch (error) {
    const { problem } = error instanceof Refusal ? error : new Refusal('interrupted');
    const isRefused = await moveImport(db, id, ['reading'], { state: 'refused', refusal: problem });
    await dropRows(db, { id, total: done });
    if (isRefused && !(error instanceof Refusal) && (error as Error).name !== 'AbortError')
      throw error;
  }
}
