import { revisionField } from '@medha/core/editing/fields';
import { questionFormSchema } from '@medha/core/editing/questionForm';
import { EDITING_LIMITS, type Preview } from '@medha/core/editing/wire';
import { QUESTION_STATUSES } from '@medha/core/questions/question';
import { optionalText, TEXT_LIMITS } from '@medha/core/questions/rules';
import * as z from 'zod';
import { safeExtend } from 'zod/mini';

import { idParams, idSchema, type Api } from '../http/api';
import { Problem } from '../http/problem';
import { figureUris, saveFigure } from '../questions/figures';
import { typesetAll } from '../questions/typesetting';
import type { Services } from '../services';
import { changeMany } from './bulk';
import { figureTypeOf } from './figureFile';
import { CURSOR, listQuestions, lookUpQuestions } from './questionList';
import { createQuestion, deleteDraft, readQuestion, updateQuestion } from './questions';
import { config, revisionQuery, STALE } from './routeParts';

const { questionsAtOnce, previewFormulas, figureBytes } = EDITING_LIMITS;

export async function questionRoutes(api: Api, { db }: Services): Promise<void> {
  api.get(
    '/editor/questions',
    {
      config,
      schema: {
        summary: 'A page of questions, last edited first.',
        querystring: z.object({
          status: z.enum(QUESTION_STATUSES).optional(),
          subjectId: idSchema.optional(),
          chapterId: idSchema.optional().describe('`none` for drafts without a chapter.'),
          paperId: idSchema.optional(),
          freeFor: idSchema.optional().describe('Only what this tournament may take.'),
          search: z.optional(optionalText(TEXT_LIMITS.name)),
          after: z.string().regex(CURSOR, 'This is not a cursor').optional(),
          limit: z.coerce.number().int().min(1).max(questionsAtOnce).default(30),
        }),
      },
    },
    ({ query }) => listQuestions(db, query),
  );

  api.post(
    '/editor/questions/lookup',
    {
      config,
      schema: {
        summary: 'The list rows of these questions.',
        body: z.object({ ids: z.array(idSchema).max(questionsAtOnce) }),
      },
    },
    ({ body }) => lookUpQuestions(db, body.ids),
  );

  api.get(
    '/editor/questions/:id',
    { config, schema: { summary: 'A question, with its revision and papers.', params: idParams } },
    ({ params }) => readQuestion(db, params.id),
  );

  api.post(
    '/editor/questions',
    {
      config,
      schema: {
        summary: 'Adds a question. Only a draft may be incomplete.',
        body: safeExtend(questionFormSchema, {
          id: idSchema
            .optional()
            .describe('Makes a repeat fail with 409 instead of adding a copy.'),
          source: z.literal('bank', 'Generated questions cannot enter the bank').optional(),
        }),
      },
    },
    async ({ body: { source: _, ...question }, user }, reply) =>
      reply.code(201).send(await createQuestion(db, question, user.id)),
  );

  api.put(
    '/editor/questions/:id',
    {
      config,
      schema: {
        summary: `Replaces a question. ${STALE}`,
        params: idParams,
        body: safeExtend(questionFormSchema, { revision: revisionField }),
      },
    },
    ({ params, body }) => updateQuestion(db, params.id, body),
  );

  api.delete(
    '/editor/questions/:id',
    {
      config,
      schema: {
        summary: `Deletes a draft. ${STALE}`,
        params: idParams,
        querystring: revisionQuery,
      },
    },
    async ({ params, query }) => {
      await deleteDraft(db, params.id, query.revision);
      return {};
    },
  );

  api.post(
    '/editor/questions/bulk',
    {
      config,
      schema: {
        summary: 'Sets the chapter or status of many questions, and lists those that were left.',
        body: z
          .object({
            questions: z
              .array(z.object({ id: idSchema, revision: revisionField }))
              .max(questionsAtOnce, `Change at most ${questionsAtOnce} at a time`),
            chapterId: idSchema.optional(),
            status: z.enum(QUESTION_STATUSES).optional(),
          })
          .refine(({ chapterId, status }) => chapterId ?? status, 'Give a chapter or a status'),
      },
    },
    ({ body }) => changeMany(db, body),
  );

  api.post(
    '/editor/typeset',
    {
      config,
      schema: {
        summary: 'Typesets formulas for a preview, and says why any cannot be drawn.',
        body: z.object({
          formulas: z.array(z.string().max(TEXT_LIMITS.text)).max(previewFormulas),
        }),
      },
    },
    async ({ body }): Promise<Preview> => {
      const { problems, ...typeset } = await typesetAll(db, body.formulas);
      return { ...typeset, problems: [...problems].map(([tex, cause]) => ({ tex, cause })) };
    },
  );

  api.get(
    '/editor/figures/:id',
    { config, schema: { summary: 'A figure, as a data URI.', params: idParams } },
    async ({ params }) => {
      const [uri] = Object.values(await figureUris(db, [params.id]));
      if (!uri) throw Problem.notFound('figure');
      return { uri };
    },
  );

  await api.register(async (uploads: Api) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_, data, done) => done(null, data));
    uploads.post(
      '/editor/figures',
      {
        config,
        bodyLimit: figureBytes,
        schema: {
          summary: 'Stores the body, a PNG, JPEG, WebP or SVG of at most 1 MB, as a figure.',
        },
      },
      async ({ body }, reply) => {
        if (!Buffer.isBuffer(body)) throw Problem.invalid({ figure: 'Fill this in' });
        const mediaType = figureTypeOf(body);
        const id = await saveFigure(db, mediaType, body);
        return reply.code(201).send({ id, mediaType });
      },
    );
  });
}
