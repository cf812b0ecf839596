import * as z from 'zod/mini';

import { paperDetailsSchema } from '../bank/paperRules';
import { ANSWER_STYLES } from './problems';

/** What the editor decides in the preview about the rows. */
export const rowChoicesSchema = z.object({
  /** For rows that name no chapter. */
  chapterId: z.optional(z.string().check(z.maxLength(100))),
  answerStyle: z.optional(z.enum(ANSWER_STYLES)),
});
export type RowChoices = z.output<typeof rowChoicesSchema>;

export const SAVE_STATUSES = ['published', 'draft', 'sealed'] as const;

/** `POST /editor/imports/:id/save`. */
export const savePlanSchema = z
  .extend(rowChoicesSchema, {
    /** What rows without a problem become. */
    status: z._default(z.enum(SAVE_STATUSES), 'published'),
    /** One paper that holds every row. */
    paper: z.optional(paperDetailsSchema),
    /** Puts each question in the past papers that its source names. */
    bySource: z._default(z.boolean(), true),
  })
  .check(
    z.refine(({ status, paper }) => !(paper && status === 'sealed'), {
      error: 'Sealed questions cannot be in a paper',
      path: ['status'],
    }),
  );
export type SavePlan = z.output<typeof savePlanSchema>;
