import * as z from 'zod/mini';

import { requiredText, TEXT_LIMITS } from '../questions/rules';
import { PAPER_KINDS } from './catalog';
import { TRACKS } from './exams';

export const EARLIEST_PAPER_YEAR = 1990;

const YEAR = 'Give a year from 1990 to this year';
const MINUTES = 'Give 1 to 600 minutes';
const MARK = 'Give a mark up to 100, with at most two decimals';

const mark = (least: number): z.ZodMiniNumber<number> =>
  z.number(MARK).check(z.gte(least, MARK), z.lte(100, MARK), z.multipleOf(0.01, MARK));

/** What an editor says about a paper, apart from its questions. */
export const paperDetailsSchema = z
  .object({
    kind: z._default(z.enum(PAPER_KINDS), 'past'),
    track: z.enum(TRACKS, 'Fill this in'),
    institution: requiredText(TEXT_LIMITS.name),
    unit: z._default(z.nullable(requiredText(TEXT_LIMITS.name)), null),
    year: z._default(z.nullable(z.int(YEAR)), null),
    durationMin: z.int(MINUTES).check(z.gte(1, MINUTES), z.lte(600, MINUTES)),
    markPerQ: z._default(mark(0.01), 1),
    negativeMark: z._default(mark(0), 0.25),
  })
  .check(
    z.refine(
      ({ kind, year }) =>
        kind === 'model' ||
        (year !== null && year >= EARLIEST_PAPER_YEAR && year <= new Date().getFullYear()),
      { error: YEAR, path: ['year'] },
    ),
    z.refine(({ kind, year }) => kind === 'past' || year === null, {
      error: 'A model paper has no year',
      path: ['year'],
    }),
  );
export type PaperDetails = z.output<typeof paperDetailsSchema>;
