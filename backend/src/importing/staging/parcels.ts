import { hash } from 'node:crypto';

import type { Source } from '@medha/core/importing/preview';
import {
  ANSWER_STYLES,
  type AnswerStyle,
  type RowProblemCode,
} from '@medha/core/importing/problems';
import type { Typeset } from '@medha/core/text/formula';

import { inChunks } from '../../db/bulk';
import { identityHash } from '../../questions/save';
import type { BankExtras } from '../reading/bankFile';
import { formulaChecker } from '../reading/formulaCheck';
import type { Picture } from '../reading/found';
import { readFile, type Upload } from '../reading/readFile';
import type { Reading, ReadQuestion } from '../reading/reading';
import type { Overview } from '../tables';

const PARCEL_ROWS = 50;
const UNUSED_SHOWN = 200;
/** Such rows lack the part that would tell them apart, so equal text does not make them copies. */
const PARTLY_READ: RowProblemCode[] = [
  'needs-figure',
  'lost-picture',
  'lost-equation',
  'garbled-text',
  'no-text',
];

/** A file is handed over in small pieces: its overview, and then its figures and rows. */
export type Parcel =
  | { kind: 'overview'; total: number; overview: Overview; extras?: BankExtras }
  | { kind: 'figure'; figure: Picture }
  | { kind: 'rows'; rows: { question: ReadQuestion; identity: string }[]; typeset: Typeset };

export const sourceKey = ({
  institution,
  unit,
  year,
}: Omit<Source, 'year'> & { year: number | null }): string =>
  JSON.stringify([institution, unit, year]);

function overviewOf({ questions, unused, extras }: Reading): Overview {
  const sources = new Map<string, Overview['sources'][number]>();
  for (const source of questions.flatMap((question) => question.sources)) {
    sources.set(sourceKey(source), {
      ...source,
      count: (sources.get(sourceKey(source))?.count ?? 0) + 1,
    });
  }
  return {
    answerStyles: ANSWER_STYLES.filter((style) =>
      questions.some(({ keyByStyle }) => keyByStyle?.[style]),
    ),
    sources: [...sources.values()],
    unused: unused.slice(0, UNUSED_SHOWN),
    unusedCount: unused.length,
    isExport: extras !== undefined,
  };
}

/** All the work on a file that needs no database. */
export async function* parcelsOf(upload: Upload, style?: AnswerStyle): AsyncGenerator<Parcel> {
  const reading = await readFile(upload, style);
  const fileHash = hash('sha1', upload.bytes, 'base64url');
  yield {
    kind: 'overview',
    total: reading.questions.length,
    overview: overviewOf(reading),
    extras: reading.extras,
  };
  for (const figure of reading.figures.values()) yield { kind: 'figure', figure };

  const checkFormulas = formulaChecker();
  let position = 0;
  for (const questions of inChunks(reading.questions, PARCEL_ROWS)) {
    const typeset = await checkFormulas(questions);
    const rows = questions.map((question) => {
      position += 1;
      const isPartial = question.problems.some(({ code }) => PARTLY_READ.includes(code));
      return { question, identity: isPartial ? `${fileHash}:${position}` : identityHash(question) };
    });
    yield { kind: 'rows', rows, typeset };
  }
}
