import { Readable } from 'node:stream';

import { IMPORT_LIMITS } from '@medha/core/importing/limits';
import { ROW_GROUPS } from '@medha/core/importing/preview';
import { rowChoicesSchema, savePlanSchema } from '@medha/core/importing/schemas';
import { requiredText, TEXT_LIMITS } from '@medha/core/questions/rules';
import * as z from 'zod';

import { type Api, idParams, idSchema } from '../http/api';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { bankJson } from './exporting/bankJson';
import { draftRows } from './exporting/draftSheet';
import { SHEET_TYPES, spreadsheetOf } from './exporting/spreadsheet';
import { describeImport, listImports, previewPage } from './preview';
import { createImportRunner, discardImport } from './runner';
import { publishPaper } from './saving/publish';
import { beginSave } from './saving/save';
import { beginUndo } from './saving/undo';

const config = { access: 'editor' } as const;

function exportRoutes(api: Api, { db }: Services): void {
  const attachment = (name: string, type: string): Record<string, string> => ({
    'content-type': type,
    'content-disposition': `attachment; filename="${name}"`,
    'cache-control': 'no-store',
  });

  api.get(
    '/editor/exports/bank',
    {
      config,
      schema: { summary: 'The whole bank with its figures, as JSON that can be imported.' },
    },
    (_request, reply) =>
      reply
        .headers(attachment('medha-bank.json', 'application/json'))
        .send(Readable.from(bankJson(db))),
  );

  api.get(
    '/editor/exports/drafts',
    {
      config,
      schema: {
        summary: 'Drafts as a spreadsheet. Importing it again updates them by id.',
        querystring: z.object({
          format: z.enum(['xlsx', 'csv']).default('xlsx'),
          paperId: idSchema.optional(),
        }),
      },
    },
    async ({ query: { format, paperId } }, reply) => {
      const sheet = await spreadsheetOf(await draftRows(db, paperId), format);
      return reply.headers(attachment(`medha-drafts.${format}`, SHEET_TYPES[format])).send(sheet);
    },
  );
}

export async function importRoutes(api: Api, services: Services): Promise<void> {
  const { db } = services;
  const runner = createImportRunner(services);
  api.addHook('onClose', runner.stop);
  exportRoutes(api, services);

  // A scope of its own, so that only this route takes any body as bytes.
  await api.register(async (uploads: Api) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    uploads.post(
      '/editor/imports',
      {
        config,
        bodyLimit: IMPORT_LIMITS.fileBytes,
        schema: {
          summary:
            'Starts reading the body, a file or pasted text, for a preview. Nothing is saved yet.',
          querystring: z.object({ name: requiredText(TEXT_LIMITS.name) }),
        },
      },
      async ({ body, query, user }, reply) => {
        if (!Buffer.isBuffer(body) || body.length === 0)
          throw Problem.invalid({ file: 'Fill this in' });
        const id = await runner.read({ name: query.name, bytes: body }, user.id);
        return reply.code(202).send({ id });
      },
    );
  });

  api.get('/editor/imports', { config, schema: { summary: 'The latest imports.' } }, async () => ({
    imports: await listImports(db),
  }));

  api.get(
    '/editor/imports/:id',
    { config, schema: { summary: "An import's state, progress and papers.", params: idParams } },
    ({ params }) => describeImport(db, params.id),
  );

  api.get(
    '/editor/imports/:id/rows',
    {
      config,
      schema: {
        summary: 'A page of the preview, after the given position, for the given choices.',
        params: idParams,
        querystring: z.object({
          ...rowChoicesSchema.shape,
          after: z.coerce.number().pipe(z.int32()).default(-1),
          group: z.enum(ROW_GROUPS).optional(),
        }),
      },
    },
    ({ params, query }) => previewPage(db, params.id, query),
  );

  api.post(
    '/editor/imports/:id/save',
    {
      config,
      schema: {
        summary: 'Starts saving a previewed import.',
        params: idParams,
        body: savePlanSchema,
      },
    },
    async ({ params: { id }, body }, reply) => {
      await beginSave(db, id, body);
      runner.resume(id);
      return reply.code(202).send({ id });
    },
  );

  api.post(
    '/editor/imports/:id/papers/:paperId/publish',
    {
      config,
      schema: {
        summary: "Publishes an import's paper that has no drafts.",
        params: idParams.extend({ paperId: idSchema }),
      },
    },
    async ({ params }, reply) => {
      await publishPaper(db, params.id, params.paperId);
      return reply.code(204).send();
    },
  );

  api.post(
    '/editor/imports/:id/undo',
    { config, schema: { summary: 'Starts undoing a saved import.', params: idParams } },
    async ({ params: { id } }, reply) => {
      await beginUndo(db, id);
      runner.resume(id);
      return reply.code(202).send({ id });
    },
  );

  api.delete(
    '/editor/imports/:id',
    { config, schema: { summary: 'Discards an import that was not saved.', params: idParams } },
    async ({ params }, reply) => {
      await discardImport(db, params.id);
      return reply.code(204).send();
    },
  );
}
