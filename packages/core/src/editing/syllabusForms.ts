import * as z from 'zod/mini';

import { markupText, optionalText, requiredText, TEXT_LIMITS } from '../questions/rules';
import { hasBareLatex } from '../text/markup';
import { idField } from './fields';

const ORDER = 'Give a number from 1 to 999';

const named = {
  name: requiredText(TEXT_LIMITS.name),
  nameEn: requiredText(TEXT_LIMITS.name),
  /** Its place in its list, from 1. Last when left out. */
  order: z.nullish(z.int(ORDER).check(z.gte(1, ORDER), z.lte(999, ORDER))),
};

export const subjectFormSchema = z.object({
  /** Exam formats name their subjects by it: `ict`, `accounting`, `business`. */
  id: z
    .string('Fill this in')
    .check(
      z.trim(),
      z.toLowerCase(),
      z.regex(/^[a-z][a-z0-9-]{1,29}$/, 'Use 2 to 30 English letters, digits or hyphens'),
    ),
  ...named,
});

export const chapterFormSchema = z.object({
  subjectId: idField,
  part: z._default(z.nullable(z.literal([1, 2], 'Choose one')), null),
  ...named,
});

const translation = (limit: number) =>
  z._default(
    optionalText(limit).check(
      z.refine((text) => !hasBareLatex(text), 'Put formulas between $ signs'),
    ),
    '',
  );

export const tipFormSchema = z.object({
  subjectId: idField,
  chapterId: z._default(z.nullable(idField), null),
  title: markupText(TEXT_LIMITS.name),
  body: markupText(TEXT_LIMITS.text),
  titleEn: translation(TEXT_LIMITS.name),
  bodyEn: translation(TEXT_LIMITS.text),
});

export type SubjectForm = z.output<typeof subjectFormSchema>;
export type ChapterForm = z.output<typeof chapterFormSchema>;
export type TipForm = z.output<typeof tipFormSchema>;
