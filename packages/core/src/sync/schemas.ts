import * as z from 'zod/mini';

import { OPTION_COUNT } from '../questions/question';
import { ATTEMPT_KINDS, QUIZ_MODES } from '../quiz/attempt';
import { SYNC_LIMITS } from './records';

const MAX_MARK = 100;
const LAST_MOMENT = Date.parse('9999-01-01T00:00:00Z');

const id = z.string('This is not an id').check(z.regex(/^[\w-]{1,100}$/, 'This is not an id'));

const BAD_TIME = 'This is not an ISO date and time';
const moment = z.iso
  .datetime({ offset: true, error: BAD_TIME, abort: true })
  .check(z.refine((text) => Date.parse(text) >= 0 && Date.parse(text) < LAST_MOMENT, BAD_TIME));

const mark = z.optional(z.number().check(z.gte(0), z.lte(MAX_MARK)));

const answerSchema = z.object({
  questionId: id,
  chosen: z._default(z.nullable(z.int().check(z.gte(0), z.lt(OPTION_COUNT))), null),
  timeMs: z
    ._default(z.number(), 0)
    .check(z.overwrite((ms) => Math.round(Math.min(Math.max(ms, 0), SYNC_LIMITS.answerMs)))),
  answeredAt: z.optional(moment),
});

/** Scores and counts that a client sends are ignored: the server grades. */
export const attemptSchema = z.object({
  id,
  kind: z.enum(
    ATTEMPT_KINDS.filter((kind) => kind !== 'tournament'),
    'Upload a practice, paper, ai or revision attempt',
  ),
  mode: z.optional(z.enum(QUIZ_MODES)),
  refId: z.nullish(id),
  startedAt: moment,
  submittedAt: moment,
  markPerQ: mark,
  negativeMark: mark,
  answers: z.array(answerSchema).check(
    z.maxLength(SYNC_LIMITS.answersPerAttempt, {
      error: `An attempt holds at most ${SYNC_LIMITS.answersPerAttempt} answers`,
      abort: true,
    }),
    z.refine(
      (answers) => new Set(answers.map((answer) => answer.questionId)).size === answers.length,
      'A question is answered twice',
    ),
  ),
});

export type AttemptUpload = z.infer<typeof attemptSchema>;

export const bookmarkChangeSchema = z.object({
  questionId: id,
  starred: z.boolean(),
  changedAt: moment,
});

export const masterySchema = z.object({
  id,
  questionId: id,
  covers: z.array(id).check(z.maxLength(SYNC_LIMITS.coversPerMastery)),
  undone: z._default(z.boolean(), false),
});
