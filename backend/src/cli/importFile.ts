import { sessionOf } from '@medha/core/bank/exams';
import type { SavePlan } from '@medha/core/importing/schemas';
import { paperOfSource } from '@medha/core/importing/sourcePaper';

import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { countRows, describeImport } from '../importing/preview';
import { sourcesIn } from '../importing/reading/cleaning/sources';
import type { Upload } from '../importing/reading/readFile';
import { createImport, findImport } from '../importing/records';
import { discardImport } from '../importing/runner';
import { papersOfImport, publishPaper } from '../importing/saving/publish';
import { beginSave, continueSave } from '../importing/saving/save';
import { parcelsOf } from '../importing/staging/parcels';
import { stageImport } from '../importing/staging/stage';
import { openWithStarterBank, settingsFromEnvironment } from './environment';
import { type ImportOptions, uploadFrom } from './importOptions';

const FLAGS: Record<string, string> = {
  chapterId: '--chapter',
  answerStyle: '--answers',
  paper: '--paper',
};

function planOf({ chapter, answers, status, paper }: ImportOptions): SavePlan {
  const plan = { chapterId: chapter, answerStyle: answers, status, bySource: true };
  if (paper === undefined) return plan;
  const [source, another] = sourcesIn(paper);
  if (!source || another)
    throw new Error('--paper: name one exam and its year, such as "DU A 2019-20"');
  if (status === 'sealed') throw new Error('--paper: sealed questions cannot be in a paper');
  return { ...plan, paper: paperOfSource(source) };
}

async function saveFile(db: Db, upload: Upload, plan: SavePlan): Promise<string> {
  const id = await createImport(db, upload.name, null);
  try {
    await stageImport(db, id, parcelsOf(upload, plan.answerStyle));
    const { refusal } = await findImport(db, id);
    if (refusal) throw new Error(refusal.message);
    await beginSave(db, id, plan);
  } catch (error) {
    await discardImport(db, id);
    const [field, message] =
      Object.entries((error instanceof Problem && error.errors) || {})[0] ?? [];
    throw field ? new Error(`${FLAGS[field]}: ${message}`) : error;
  }
  await continueSave(db, id);
  return id;
}

/** Saves a file as the import screen does, so it is listed there and can be undone there. */
export async function importFile(file: string, options: ImportOptions): Promise<void> {
  const plan = planOf(options);
  const upload = await uploadFrom(file);
  const { db, close } = await openWithStarterBank(settingsFromEnvironment());
  try {
    const id = await saveFile(db, upload, plan);
    for (const paper of options.publish ? await papersOfImport(db, id) : []) {
      if (paper.draftCount === 0 && paper.questionCount > 0) await publishPaper(db, id, paper.id);
    }
    const { total, papers } = await describeImport(db, id);
    const counts = await countRows(db, id, plan);
    if (options.json) return console.log(JSON.stringify({ id, total, counts, papers }, null, 2));

    console.log(
      `${total} rows: ${counts.ready} complete, ${counts.draft} drafts, ${counts.known} already in the bank, ${counts['left-out']} left out.`,
    );
    for (const {
      institution,
      unit,
      year,
      questionCount,
      draftCount,
      withheld,
      published,
    } of papers) {
      const name = [institution, unit, year ? sessionOf(year) : 'model'].filter(Boolean).join(' ');
      const state = published ? 'published' : `not published, ${draftCount} drafts`;
      console.log(
        `${name}: ${questionCount} questions, ${state}${withheld > 0 ? `; ${withheld} not added` : ''}.`,
      );
    }
  } finally {
    await close();
  }
}
