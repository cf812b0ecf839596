import * as z from 'zod/mini';

import { DIFFICULTIES, QUESTION_STATUSES } from '../questions/question';
import { optionalText, questionContentSchema, TEXT_LIMITS } from '../questions/rules';
import { idField } from './fields';

/** An import keeps a row's surplus options in its draft, for an editor to remove. */
const MAX_DRAFT_OPTIONS = 12;

const anyText = z._default(optionalText(TEXT_LIMITS.text), '');

const anyWording = z.object({
  text: anyText,
  options: z._default(
    z
      .array(optionalText(TEXT_LIMITS.option), 'Give exactly four options')
      .check(z.maxLength(MAX_DRAFT_OPTIONS, 'Give exactly four options')),
    [],
  ),
  explanation: anyText,
  detail: anyText,
  shortcut: anyText,
});

const questionFields = z.extend(anyWording, {
  status: z._default(z.enum(QUESTION_STATUSES, 'Choose one'), 'published'),
  chapterId: z.nullish(idField),
  correctIndex: z.nullish(z.int('Choose the right option')),
  difficulty: z._default(z.enum(DIFFICULTIES, 'Choose one'), 'medium'),
  en: z.nullish(anyWording),
  figureId: z.nullish(idField),
  credit: z._default(optionalText(TEXT_LIMITS.name), ''),
  /** Adds the question to the end of this paper, unless it is there already. */
  paperId: z.nullish(idField),
});

export type QuestionFields = z.output<typeof questionFields>;

type Checkable = Pick<QuestionFields, 'status' | 'chapterId' | 'correctIndex' | 'paperId'> & {
  text: string;
  options: string[];
  en?: object | null;
  detail?: string | null;
  shortcut?: string | null;
};

export const SEALED_IN_PAPER = 'A sealed question cannot be in a paper';

/** Messages by field. A draft needs only its text; any other status needs a whole question. */
export function questionErrors(question: Checkable): Record<string, string> {
  const { status, text, options, correctIndex } = question;
  const errors: Record<string, string> = {};
  if (status === 'draft') {
    if (!text) errors.text = 'Fill this in';
    if (correctIndex != null && options[correctIndex] === undefined) {
      errors.correctIndex = 'Choose the right option';
    }
    return errors;
  }
  const { error } = questionContentSchema.safeParse({
    ...question,
    en: question.en ?? undefined,
    detail: question.detail ?? undefined,
    shortcut: question.shortcut ?? undefined,
  });
  for (const { path, message } of error?.issues ?? []) errors[path.join('.')] ??= message;
  // Empty options are equal too, but saying that they are empty is enough.
  for (const list of ['options', 'en.options']) {
    if (Object.keys(errors).some((field) => field.startsWith(`${list}.`))) delete errors[list];
  }
  if (!question.chapterId) errors.chapterId = 'Choose one';
  if (status === 'sealed' && question.paperId) errors.paperId = SEALED_IN_PAPER;
  return errors;
}

const isBlank = ({ text, options, explanation, detail, shortcut }: z.output<typeof anyWording>) =>
  [text, ...options, explanation, detail, shortcut].every((part) => !part);

/** The editor's question form, on the phone and on the server. */
export const questionFormSchema = questionFields.check(
  z.overwrite<QuestionFields>((question) =>
    question.en && isBlank(question.en) ? { ...question, en: null } : question,
  ),
  z.superRefine<QuestionFields>((question, context) => {
    for (const [field, message] of Object.entries(questionErrors(question))) {
      context.addIssue({ code: 'custom', path: field.split('.'), message });
    }
  }),
);
