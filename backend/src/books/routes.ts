import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { MAX_BOOK_BYTES } from '@medha/core/books/book';
import { bookFormSchema } from '@medha/core/books/form';
import * as z from 'zod';

import type { Db } from '../db/database';
import { atRevision, editingBank } from '../editor/checks';
import { type Api, idParams } from '../http/api';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { dropUnusedFiles, readPieces, storePdf, type StoredFile } from './files';
import { bookRow, deleteBook, listBooks, saveBook, type BookRow } from './store';

const HOUR_MS = 60 * 60 * 1000;
const counter = z.coerce.number().pipe(z.int32());

const fileOf = async (db: Db, body: unknown): Promise<StoredFile | undefined> =>
  Buffer.isBuffer(body) && body.length > 0 ? storePdf(db, body) : undefined;

async function listedBook(db: Db, id: string): Promise<BookRow | undefined> {
  const row = await bookRow(db, id);
  return row?.deleted ? undefined : row;
}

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
      const change = {
        ...query,
        id: randomUUID(),
        file: await fileOf(db, body),
        fromStarter: false,
      };
      return reply.code(201).send(await editingBank(db, (tx) => saveBook(tx, change)));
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
    async ({ params: { id }, query: { revision, ...form }, body }) => {
      const change = { ...form, id, file: await fileOf(db, body), fromStarter: false };
      return editingBank(db, async (tx) =>
        saveBook(tx, change, atRevision(await listedBook(tx, id), revision, 'book')),
      );
    },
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
      await editingBank(db, async (tx) => {
        atRevision(await listedBook(tx, id), query.revision, 'book');
        await deleteBook(tx, id);
      });
      return reply.code(204).send();
    },
  );
}

export async function bookRoutes(api: Api, services: Services): Promise<void> {
  const { db, chores, clock } = services;
  chores.every(HOUR_MS, () => dropUnusedFiles(db, clock.now() - HOUR_MS));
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
      const book = await listedBook(db, id);
      if (book?.version !== version) throw Problem.notFound('book');
      return reply
        .headers({
          'content-type': 'application/pdf',
          'content-length': book.sizeBytes,
          'content-disposition': `attachment; filename="${id}.pdf"`,
          // The app keeps its own copy, and a browser's cache would hold a second one.
          'cache-control': 'no-store',
        })
        .send(Readable.from(readPieces(db, book), { objectMode: false }));
    },
  );

  // A scope of its own, so that only these routes take any body as bytes.
  await api.register(async (uploads: Api) => editingRoutes(uploads, services));
}
