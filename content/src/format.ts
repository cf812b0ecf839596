import { DIFFICULTIES } from '@medha/core/questions/question';
import * as z from 'zod';

const id = z.string().regex(/^[a-z0-9-]+$/);
const text = z.string().min(1);

export const KEY_LETTERS = ['A', 'B', 'C', 'D'] as const;

export const subjectsFile = z.array(
  z.strictObject({
    id,
    name: text,
    nameEn: text,
    chapters: z.array(z.strictObject({ id, part: z.int().optional(), name: text, nameEn: text })),
  }),
);

const wording = {
  text,
  options: z.array(text),
  explanation: text,
  detail: text.optional(),
  shortcut: text.optional(),
};

export const questionsFile = z.array(
  z.strictObject({
    id,
    difficulty: z.enum(DIFFICULTIES),
    ...wording,
    answer: z.enum(KEY_LETTERS),
    figure: text.optional(),
    en: z.strictObject(wording).partial({ options: true }).optional(),
  }),
);

const tipWording = { title: text, trick: text, example: text, failsWhen: text };

export const tipsFile = z.array(
  z.strictObject({ id, chapter: id, ...tipWording, en: z.strictObject(tipWording) }),
);
