import * as z from 'zod/mini';

import { EXAM_MARKING, fromHundredths, toHundredths } from './score';

const MINUTES = 'Give whole minutes, from 1 to 300';

const marks = (least: number, message: string): z.ZodMiniNumber<number> =>
  z.number(message).check(
    z.gte(least, message),
    z.lte(100, message),
    z.refine((value) => fromHundredths(toHundredths(value)) === value, 'Use at most two decimals'),
  );

/** The fields that a paper and a tournament share. */
export const markingFields = {
  durationMin: z.int(MINUTES).check(z.gte(1, MINUTES), z.lte(300, MINUTES)),
  markPerQ: z._default(marks(0.01, 'Give a mark above 0, up to 100'), EXAM_MARKING.markPerQ),
  negativeMark: z._default(marks(0, 'Give a number from 0 to 100'), EXAM_MARKING.negativeMark),
};
