import * as z from 'zod/mini';

import { TRACKS } from '../bank/exams';
import { markingFields } from '../quiz/markingSchema';
import { requiredText, TEXT_LIMITS } from '../questions/rules';
import { TOURNAMENT_TYPES } from './rules';

export const MIN_TOURNAMENT_QUESTIONS = 10;
export const MAX_TOURNAMENT_QUESTIONS = 200;

/** The editor's form, on the phone and on the server. `now` gives the server's time. */
export const tournamentFormSchema = (now: () => number) =>
  z.object({
    title: requiredText(TEXT_LIMITS.name),
    type: z.enum(TOURNAMENT_TYPES, 'Choose one'),
    tracks: z._default(z.array(z.enum(TRACKS)).check(z.maxLength(TRACKS.length)), []),
    startAt: z.iso.datetime({ offset: true, error: 'Give a date and time', abort: true }).check(
      z.refine((startAt) => Date.parse(startAt) > now(), 'The start must be in the future'),
      z.refine(
        (startAt) => Date.parse(startAt) < now() + 366 * 86_400_000,
        'The start must be within a year',
      ),
    ),
    ...markingFields,
    questionIds: z
      .array(z.string().check(z.regex(/^[\w-]{1,100}$/)), 'Pick at least 10 questions')
      .check(
        z.minLength(MIN_TOURNAMENT_QUESTIONS, 'Pick at least 10 questions'),
        z.maxLength(MAX_TOURNAMENT_QUESTIONS, 'Pick at most 200 questions'),
        z.refine((ids) => new Set(ids).size === ids.length, 'A question is picked twice'),
      ),
  });

export type TournamentForm = z.infer<ReturnType<typeof tournamentFormSchema>>;

export const reasonSchema = requiredText(500);
