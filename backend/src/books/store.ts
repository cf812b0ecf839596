import { hash } from 'node:crypto';

import type { GuideBook } from '@medha/core/books/book';
import type { BookForm } from '@medha/core/books/form';
import { and, eq, not } from 'drizzle-orm';

import { letRequestsIn } from '../db/bulk';
import type { Db } from '../db/database';
import { atRevision } from '../editor/checks';
import { Problem } from '../http/problem';
import { bookPieces, books } from './tables';

const PIECE_BYTES = 256 * 1024;
/** Readers allow some bytes before a PDF's first line and after its last. */
const SLACK_BYTES = 4096;

type BookRow = typeof books.$inferSelect;

function toBook({ id, title, titleEn, track, sizeBytes, version, revision }: BookRow): GuideBook {
  const fileUrl = `/books/${id}/versions/${version}`;
  return { id, title, titleEn, track, fileUrl, sizeBytes, version, revision };
}

export async function listBooks(db: Db): Promise<GuideBook[]> {
  return (await db.select().from(books).where(not(books.deleted)).orderBy(books.title)).map(toBook);
}

export const hashOfFile = (file: Buffer): string => hash('sha1', file, 'base64url');

function checkPdf(file: Buffer): void {
  if (!file.subarray(0, SLACK_BYTES).includes('%PDF-')) {
    throw Problem.invalid({ file: 'This file is not a PDF' });
  }
  if (!file.subarray(-SLACK_BYTES).includes('%%EOF')) {
    throw Problem.invalid({ file: 'This PDF is cut short. Save or download it again' });
  }
}

/** The book for an editor's change, locked until commit. */
export async function lockBook(tx: Db, id: string, revision: number): Promise<BookRow> {
  const [row] = await tx.select().from(books).where(eq(books.id, id)).for('update');
  return atRevision(row?.deleted ? undefined : row, revision, 'book');
}

interface BookChange extends BookForm {
  id: string;
  /** Without one, or with the same bytes, the book keeps its version. */
  file?: Buffer;
  fromStarter: boolean;
}

export async function saveBook(
  tx: Db,
  { file, ...change }: BookChange,
  before?: BookRow,
): Promise<GuideBook> {
  if (file) checkPdf(file);
  const stored = file ? { fileHash: hashOfFile(file), sizeBytes: file.length } : before;
  if (!stored) throw Problem.invalid({ file: 'Choose a PDF' });
  const isNewFile = stored.fileHash !== before?.fileHash;
  const row = {
    ...stored,
    ...change,
    deleted: false,
    version: (before?.version ?? 0) + Number(isNewFile),
    revision: (before?.revision ?? 0) + 1,
  };
  await tx.insert(books).values(row).onConflictDoUpdate({ target: books.id, set: row });
  if (file && isNewFile) {
    await tx.delete(bookPieces).where(eq(bookPieces.bookId, row.id));
    for (let start = 0; start < file.length; start += PIECE_BYTES) {
      const data = file.subarray(start, start + PIECE_BYTES);
      await tx.insert(bookPieces).values({ bookId: row.id, version: row.version, start, data });
    }
  }
  return toBook(row);
}

export async function deleteBook(tx: Db, id: string): Promise<void> {
  await tx.update(books).set({ deleted: true, fromStarter: false }).where(eq(books.id, id));
  await tx.delete(bookPieces).where(eq(bookPieces.bookId, id));
}

export async function openBookFile(
  db: Db,
  id: string,
  version: number,
): Promise<{ sizeBytes: number; pieces: AsyncIterable<Buffer> }> {
  const [book] = await db.select().from(books).where(eq(books.id, id));
  if (!book || book.deleted || book.version !== version) throw Problem.notFound('book');
  const { sizeBytes } = book;
  async function* read(): AsyncGenerator<Buffer> {
    for (let start = 0; start < sizeBytes;) {
      const [piece] = await db
        .select({ data: bookPieces.data })
        .from(bookPieces)
        .where(
          and(
            eq(bookPieces.bookId, id),
            eq(bookPieces.version, version),
            eq(bookPieces.start, start),
          ),
        );
      // Replaced meanwhile: the download breaks off, and never joins two versions.
      if (!piece) throw Problem.notFound('book');
      yield piece.data;
      start += piece.data.length;
      await letRequestsIn();
    }
  }
  return { sizeBytes, pieces: read() };
}
