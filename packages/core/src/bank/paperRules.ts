import * as z from 'zod/mini';

import { requiredText, TEXT_LIMITS } from '../questions/rules';
import { markingFields } from '../quiz/markingSchema';
import { PAPER_KINDS } from './catalog';
import { TRACKS } from './exams';

export const EARLIEST_PAPER_YEAR = 1990;

const YEAR = 'Give a year from 1990 to this year';

/** What an editor says about a paper, apart from its questions. */
export const paperDetailsSchema = z
  .object({
    kind: z._default(z.enum(PAPER_KINDS), 'past'),
    track: z.enum(TRACKS, 'Fill this in'),
    institution: requiredText(TEXT_LIMITS.name),
    unit: z._default(z.nullable(requiredText(TEXT_LIMITS.name)), null),
    year: z._default(z.nullable(z.int(YEAR)), null),
    ...markingFields,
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
