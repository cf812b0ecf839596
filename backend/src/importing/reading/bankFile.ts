import { PAPER_KINDS } from '@medha/core/bank/catalog';
import { TRACKS } from '@medha/core/bank/exams';
import { SLOT_STATES } from '@medha/core/bank/pack';
import { EDITING_LIMITS } from '@medha/core/editing/wire';
import { problemOf } from '@medha/core/importing/problems';
import { DIFFICULTIES, QUESTION_STATUSES } from '@medha/core/questions/question';
import { cleanText } from '@medha/core/text/normalise';
import * as z from 'zod';

import { figureIdOf } from '../../questions/figures';
import { usablePicture } from './picture';
import type { Reading, ReadQuestion } from './reading';
import { limitRows, Refusal } from './refusal';
import { review } from './review';

export const BANK_FORMAT = 'medha-bank-1';
const MAX_EXPORTED_QUESTIONS = 250_000;

const id = z.string().regex(/^[\w-]{1,100}$/);
const text = z.string().overwrite(cleanText);
const whole = z.int().min(0).max(1_000_000);
const maybe = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullish().transform((value) => value ?? undefined);
/** Unchanged since the starter bank gave it, so another server's own copy is as good or newer. */
const isStarter = z.boolean().default(false);
const named = { id, name: text, nameEn: text, position: whole, isStarter };
const wording = {
  text,
  options: z.array(text).max(6),
  explanation: text.default(''),
  detail: maybe(text),
  shortcut: maybe(text),
};
const state = z.object({
  status: z.enum(QUESTION_STATUSES),
  templateId: maybe(id),
  voided: z.boolean().default(false),
  problems: z.array(text).default([]),
  updatedAt: z.iso.datetime(),
  isStarter,
});
const marks = z.number().min(0).max(100);

const extras = z.object({
  subjects: z.array(z.object(named)).max(1000).default([]),
  chapters: z
    .array(z.object({ ...named, subjectId: id, part: whole.nullable() }))
    .max(5000)
    .default([]),
  tips: z
    .array(
      z.object({
        ...{ id, subjectId: id, chapterId: id.nullable(), title: text, body: text },
        ...{ titleEn: text.nullable(), bodyEn: text.nullable(), removed: z.boolean(), isStarter },
      }),
    )
    .default([]),
  papers: z
    .array(
      z.object({
        ...{ id, kind: z.enum(PAPER_KINDS), track: z.enum(TRACKS), institution: text },
        ...{ unit: text.nullable(), year: whole.nullable(), durationMin: whole.min(1) },
        ...{ markPerQ: marks, negativeMark: marks, followsExam: z.boolean() },
        ...{ published: z.boolean(), isStarter },
        slots: z
          .array(z.object({ number: whole, questionId: id.nullable(), state: z.enum(SLOT_STATES) }))
          .max(EDITING_LIMITS.paperSlots),
      }),
    )
    .default([]),
});

const bankFile = extras.extend({
  format: z.literal(BANK_FORMAT).optional(),
  questions: z.array(
    z.object({
      ...wording,
      id: maybe(id),
      correctIndex: z.int().nullish(),
      en: maybe(z.object(wording)),
      chapterId: maybe(id),
      difficulty: maybe(z.enum(DIFFICULTIES)),
      credit: maybe(text),
      figureId: maybe(id),
      state: maybe(state),
    }),
  ),
  figures: z
    .record(id, z.string().regex(/^data:image\/(?:png|jpeg|webp|svg\+xml);base64,/))
    .default({}),
});

export type BankFile = z.input<typeof bankFile>;
export type BankExtras = z.output<typeof extras>;
export type ExportedState = z.output<typeof state>;

/** Reads what `medha export` writes. Of a question, only its text and options are required. */
export function readBankFile(json: string): Reading {
  const parsed = bankFile.safeParse(JSON.parse(json));
  if (!parsed.success) {
    const { path, message } = parsed.error.issues[0]!;
    throw new Refusal('damaged', `${path.join('.')}: ${message}`);
  }
  const { format, questions, figures, ...rest } = parsed.data;
  limitRows(questions.length, MAX_EXPORTED_QUESTIONS);
  const pictures = new Map(
    Object.entries(figures).flatMap(([name, uri]) => {
      const picture = usablePicture(Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64'));
      return picture ? [[name, [figureIdOf(picture.bytes), picture]] as const] : [];
    }),
  );

  const read = questions.map(
    ({ id: ownId, chapterId, state: exported, ...question }, at): ReadQuestion => {
      const figureId = pictures.get(question.figureId ?? '')?.[0];
      const hasKey = question.options[question.correctIndex ?? -1] !== undefined;
      // Words about a figure, or odd characters, were already judged by the editor who published it.
      const isJudged = exported && exported.status !== 'draft';
      const problems = review(question, Boolean(figureId)).filter(
        ({ code }) =>
          !(isJudged && ['needs-figure', 'garbled-text', 'lost-picture'].includes(code)),
      );
      if (question.figureId && !figureId) problems.push(problemOf('lost-picture'));
      return {
        ...question,
        ...(ownId && exported && { id: ownId, exported }),
        row: at + 1,
        chapter: chapterId,
        correctIndex: hasKey ? question.correctIndex! : null,
        figureId,
        sources: [],
        problems: hasKey ? problems : [problemOf('no-key'), ...problems],
      };
    },
  );
  return {
    questions: read,
    unused: [],
    figures: new Map(pictures.values()),
    extras: format && rest,
  };
}
