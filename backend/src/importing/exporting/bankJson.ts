import { isNull, ne, or } from 'drizzle-orm';

import { slotsOfPaper, toPaperHeading } from '../../bank/papers';
import { chapters, papers, subjects, tips } from '../../bank/tables';
import { letRequestsIn } from '../../db/bulk';
import type { Db } from '../../db/database';
import { figureUris } from '../../questions/figures';
import { type QuestionRow, questions } from '../../questions/tables';
import { BANK_FORMAT, type BankFile } from '../reading/bankFile';
import { questionPages } from './pages';

type Editable = { revision: number; starterHash: string | null };

const portable = <Row extends Editable>({ revision: _revision, starterHash, ...rest }: Row) => ({
  ...rest,
  isStarter: starterHash !== null,
});

function exportedQuestion(row: QuestionRow): BankFile['questions'][number] {
  const { id, chapterId, text, options, correctIndex, explanation, detail, shortcut, en } = row;
  const { difficulty, credit, figureId, status, templateId, voided, problems, isStarter } =
    portable(row);
  return {
    ...{ id, chapterId, text, options, correctIndex, explanation, detail, shortcut, en },
    ...{ difficulty, credit, figureId },
    state: {
      status,
      templateId,
      voided,
      problems,
      isStarter,
      updatedAt: row.updatedAt.toISOString(),
    },
  };
}

/** The whole bank as JSON, in pieces, with a question on each line. */
export async function* bankJson(db: Db): AsyncGenerator<string> {
  yield `{"format":"${BANK_FORMAT}"`;
  for (const [name, table] of Object.entries({ subjects, chapters, tips })) {
    const rows = await db.select().from(table).orderBy(table.id);
    yield `,\n"${name}":${JSON.stringify(rows.map(portable))}`;
  }

  yield ',\n"papers":[';
  for (const [at, row] of (await db.select().from(papers).orderBy(papers.id)).entries()) {
    const { published, isStarter } = portable(row);
    const paper = {
      ...toPaperHeading(row),
      published,
      isStarter,
      slots: await slotsOfPaper(db, row.id),
    };
    yield `${at > 0 ? ',' : ''}\n${JSON.stringify(paper)}`;
    await letRequestsIn();
  }

  yield '],\n"questions":[';
  const figureIds = new Set<string>();
  let separator = '\n';
  // A template's instance that awaits its tournament belongs to the schedule, not to the bank.
  for await (const page of questionPages(
    db,
    or(ne(questions.status, 'sealed'), isNull(questions.templateId)),
  )) {
    for (const { figureId } of page) if (figureId) figureIds.add(figureId);
    yield separator + page.map((row) => JSON.stringify(exportedQuestion(row))).join(',\n');
    separator = ',\n';
  }

  yield '],\n"figures":{';
  separator = '\n';
  for (const id of figureIds) {
    const uri = (await figureUris(db, [id]))[id];
    if (!uri) continue;
    yield `${separator}"${id}":"${uri}"`;
    separator = ',\n';
    await letRequestsIn();
  }
  yield '}}\n';
}
