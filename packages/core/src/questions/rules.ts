import * as z from 'zod/mini';

import { hasBareLatex } from '../text/markup';
import { cleanText, comparableText } from '../text/normalise';
import { DIFFICULTIES, OPTION_COUNT } from './question';

export const TEXT_LIMITS = { name: 200, option: 1000, text: 8000 } as const;

// Messages are English sentences; the app translates them by exact match.
export const optionalText = (limit: number): z.ZodMiniString<string> =>
  z
    .string('Fill this in')
    .check(z.maxLength(limit, { error: 'This is too long', abort: true }), z.overwrite(cleanText));

export const requiredText = (limit: number): z.ZodMiniString<string> =>
  optionalText(limit).check(z.minLength(1, 'Fill this in'));

const noBareLatex = z.refine<string>((text) => !hasBareLatex(text), 'Put formulas between $ signs');

export const markupText = (limit: number): z.ZodMiniString<string> =>
  requiredText(limit).check(noBareLatex);

const extraText = z.optional(optionalText(TEXT_LIMITS.text).check(noBareLatex));

export const areDistinct = (options: readonly string[]): boolean =>
  new Set(options.map(comparableText)).size === options.length;

export const wordingSchema = z.object({
  text: markupText(TEXT_LIMITS.text),
  options: z
    .array(markupText(TEXT_LIMITS.option), 'Give exactly four options')
    .check(
      z.length(OPTION_COUNT, { error: 'Give exactly four options', abort: true }),
      z.refine(areDistinct, 'Two options are the same'),
    ),
  explanation: markupText(TEXT_LIMITS.text),
  detail: extraText,
  shortcut: extraText,
});

const CHOOSE_KEY = 'Choose the right option';

/** What a complete question must satisfy, whoever or whatever wrote it. */
export const questionContentSchema = z.extend(wordingSchema, {
  correctIndex: z.int(CHOOSE_KEY).check(z.gte(0, CHOOSE_KEY), z.lt(OPTION_COUNT, CHOOSE_KEY)),
  difficulty: z._default(z.enum(DIFFICULTIES), 'medium'),
  // An imported English version often comes without an explanation of its own.
  en: z.optional(z.extend(wordingSchema, { explanation: z._default(extraText, '') })),
});
