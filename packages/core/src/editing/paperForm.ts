import * as z from 'zod/mini';

import { SLOT_STATES } from '../bank/pack';
import { paperDetailsSchema } from '../bank/paperRules';
import { idField } from './fields';
import { EDITING_LIMITS } from './wire';

const PRINTED_NUMBER = 'Give a number from 1 to 999';

export const printedNumberSchema = z
  .int(PRINTED_NUMBER)
  .check(z.gte(1, PRINTED_NUMBER), z.lte(999, PRINTED_NUMBER));

const slotSchema = z.object({
  number: printedNumberSchema,
  questionId: z.nullable(idField),
  state: z._default(z.enum(SLOT_STATES), 'scored'),
});

const slotsSchema = z.array(slotSchema).check(
  z.maxLength(EDITING_LIMITS.paperSlots, 'A paper holds at most 500 questions'),
  z.refine(
    (slots) => slots.every(({ state, questionId }) => questionId || state !== 'scored'),
    'A scored number needs a question',
  ),
  z.refine((slots) => {
    const ids = slots.flatMap(({ questionId }) => questionId ?? []);
    return new Set(ids).size === ids.length;
  }, 'A question is picked twice'),
);

/** The editor's paper form, on the phone and on the server. */
export const paperFormSchema = z.safeExtend(paperDetailsSchema, {
  followsExam: z._default(z.boolean(), true),
  published: z._default(z.boolean(), false),
  slots: z._default(slotsSchema, []),
});
