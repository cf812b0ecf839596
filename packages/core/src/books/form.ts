import * as z from 'zod/mini';

import { TRACKS } from '../bank/exams';
import { optionalText, requiredText, TEXT_LIMITS } from '../questions/rules';

export const bookFormSchema = z.object({
  title: requiredText(TEXT_LIMITS.name),
  titleEn: z._default(optionalText(TEXT_LIMITS.name), ''),
  track: z._default(z.nullable(z.enum(TRACKS)), null),
});

export type BookForm = z.infer<typeof bookFormSchema>;
