import { randomBytes } from 'node:crypto';
import { request } from 'node:http';

import { readStarterBooks } from '@medha/content/books';
import { MAX_BOOK_BYTES } from '@medha/core/books/book';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { paths } from '../../paths';
import { startTestServer, type TestServer, type TestUser } from '../../testing/testServer';
import { dropUnusedFiles } from '../files';
import { loadStarterBooks } from '../starter';
import { bookPieces } from '../tables';

let server: TestServer;
let editor: TestUser;
beforeEach(async () => {
  server = await startTestServer();
  editor = await server.signUp({ isEditor: true });
});
afterEach(() => server.close());

const pdf = (size = 100) =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size), Buffer.from('\n%%EOF\n')]);
const listed = async () => (await server.call('GET', '/books')).body.books;
const download = async (path: string) =>
  Buffer.from(await (await fetch(server.url + path)).arrayBuffer());

async function send(method: string, path: string, body?: Buffer) {
  const response = await fetch(`${server.url}/editor/books${path}`, {
    method,
    body: body && new Uint8Array(body),
    headers: { authorization: `Bearer ${editor.token}`, 'content-type': 'application/pdf' },
  });
  return { status: response.status, body: JSON.parse(await response.text()) };
}

test('a book comes back byte for byte, and only a different file makes a new version', async () => {
  const [first, second] = [pdf(700_000), pdf()];
  const { body: book } = await send('POST', '?title=সূত্র&track=medical', first);
  expect(await listed()).toMatchObject([{ title: 'সূত্র', track: 'medical', version: 1 }]);
  expect((await download(book.fileUrl)).equals(first)).toBe(true);

  expect((await send('PUT', `/${book.id}?title=A&revision=1`)).body).toMatchObject({
    title: 'A',
    track: null,
    version: 1,
  });
  expect((await send('PUT', `/${book.id}?title=A&revision=2`, first)).body.version).toBe(1);
  expect((await send('PUT', `/${book.id}?title=A&revision=2`, second)).status).toBe(409);
  const { body: newer } = await send('PUT', `/${book.id}?title=A&revision=3`, second);
  expect(newer).toMatchObject({ version: 2, sizeBytes: second.length });
  await dropUnusedFiles(server.db, Date.now() - 3_600_000);
  expect(await server.db.$count(bookPieces)).toBeGreaterThan(1);
  await dropUnusedFiles(server.db, Date.now() + 60_000);
  expect(await server.db.$count(bookPieces)).toBe(1);
  expect((await download(newer.fileUrl)).equals(second)).toBe(true);
  expect((await server.call('GET', book.fileUrl)).status).toBe(404);
});

test('a missing, foreign, cut or oversized file is refused with its cause', async () => {
  const fault = async (file?: Buffer) => (await send('POST', '?title=A', file)).body.errors.file;
  expect(await fault()).toBe('Choose a PDF');
  expect(await fault(Buffer.from('PK a Word file'))).toBe('This file is not a PDF');
  expect(await fault(pdf().subarray(0, 50))).toMatch(/cut short/);
  const oversized = await new Promise((resolve, reject) =>
    request(`${server.url}/editor/books?title=A`, {
      method: 'POST',
      agent: false,
      headers: {
        authorization: `Bearer ${editor.token}`,
        'content-type': 'application/pdf',
        'content-length': MAX_BOOK_BYTES + 1,
      },
    })
      .on('response', (response) => resolve(response.destroy().statusCode))
      .on('error', reject)
      .flushHeaders(),
  );
  expect(oversized).toBe(413);
  expect(await listed()).toEqual([]);
});

test('starter books load once, follow a new file, and leave an editor’s change alone', async () => {
  const starters = readStarterBooks(paths.content);
  const [renamed, deleted] = starters.map(({ id }) => id);
  await loadStarterBooks(server.db, starters);
  await loadStarterBooks(server.db, starters);
  expect(await listed()).toMatchObject(starters.map(() => ({ version: 1, revision: 1 })));
  const reprint = () =>
    loadStarterBooks(
      server.db,
      starters.map((book) => ({ ...book, file: pdf() })),
    );
  await reprint();

  await send('PUT', `/${renamed}?title=Ours&revision=2`);
  await editor.call('DELETE', `/editor/books/${deleted}?revision=2`);
  await reprint();
  expect(await listed()).toMatchObject([{ id: renamed, title: 'Ours', version: 2 }]);
});
