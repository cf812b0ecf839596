import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { MAX_BOOK_BYTES } from '@medha/core/books/book';
import { bookFormSchema } from '@medha/core/books/form';
import * as z from 'zod';

import { type Api, idParams } from '../http/api';
import type { Services } from '../services';
import { deleteBook, listBooks, lockBook, openBookFile, saveBook } from './store';

const counter = z.coerce.number().pipe(z.int32());
const fileOf = (body: unknown): Buffer | undefined =>
  Buffer.isBuffer(body) && body.length > 0 ? body : undefined;

function editingRoutes(api: Api, { db }: Services): void {
  const config = { access: 'editor' } as const;
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: MAX_BOOK_BYTES },
    (_request, body, done) => done(null, body),
  );

  api.post(
    '/editor/books',
    {
      config,
      schema: {
        summary: 'Adds a guide book. The body is its PDF, of at most 50 MB.',
        querystring: z.object(bookFormSchema.shape),
      },
    },
    async ({ query, body }, reply) => {
      const change = { ...query, id: randomUUID(), file: fileOf(body), fromStarter: false };
      return reply.code(201).send(await db.transaction((tx) => saveBook(tx, change)));
    },
  );

  api.put(
    '/editor/books/:id',
    {
      config,
      schema: {
        summary: 'Changes a guide book. A PDF in the body becomes its next version.',
        params: idParams,
        querystring: z.object({ ...bookFormSchema.shape, revision: counter }),
      },
    },
    ({ params: { id }, query: { revision, ...form }, body }) =>
      db.transaction(async (tx) => {
        const before = await lockBook(tx, id, revision);
        return saveBook(tx, { ...form, id, file: fileOf(body), fromStarter: false }, before);
      }),
  );

  api.delete(
    '/editor/books/:id',
    {
      config,
      schema: {
        summary: 'Deletes a guide book. Phones keep the copies that they have.',
        params: idParams,
        querystring: z.object({ revision: counter }),
      },
    },
    async ({ params: { id }, query }, reply) => {
      await db.transaction(async (tx) => {
        await lockBook(tx, id, query.revision);
        await deleteBook(tx, id);
      });
      return reply.code(204).send();
    },
  );
}

export async function bookRoutes(api: Api, services: Services): Promise<void> {
  const { db } = services;
  const config = { access: 'public' } as const;

  api.get('/books', { config, schema: { summary: 'The guide books.' } }, async () => ({
    books: await listBooks(db),
  }));

  api.get(
    '/books/:id/versions/:version',
    {
      config,
      schema: {
        summary: "A guide book's PDF. Only its current version is kept.",
        params: idParams.extend({ version: counter }),
      },
    },
    async ({ params: { id, version } }, reply) => {
      const { sizeBytes, pieces } = await openBookFile(db, id, version);
      return reply
        .headers({
          'content-type': 'application/pdf',
          'content-length': sizeBytes,
          'content-disposition': `attachment; filename="${id}.pdf"`,
          // The app keeps its own copy, and a browser's cache would hold a second one.
          'cache-control': 'no-store',
        })
        .send(Readable.from(pieces, { objectMode: false }));
    },
  );

  // A scope of its own, so that only these routes take any body as bytes.
  await api.register(async (uploads: Api) => editingRoutes(uploads, services));
}
