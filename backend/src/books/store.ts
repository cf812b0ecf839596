import type { GuideBook } from '@medha/core/books/book';
import type { BookForm } from '@medha/core/books/form';
import { eq, not } from 'drizzle-orm';

import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import type { StoredFile } from './files';
import { books } from './tables';

export type BookRow = typeof books.$inferSelect;

function toBook({ id, title, titleEn, track, sizeBytes, version, revision }: BookRow): GuideBook {
  const fileUrl = `/books/${id}/versions/${version}`;
  return { id, title, titleEn, track, fileUrl, sizeBytes, version, revision };
}

export async function listBooks(db: Db): Promise<GuideBook[]> {
  return (await db.select().from(books).where(not(books.deleted)).orderBy(books.title)).map(toBook);
}

/** A deleted book too. */
export async function bookRow(db: Db, id: string): Promise<BookRow | undefined> {
  return (await db.select().from(books).where(eq(books.id, id)))[0];
}

interface BookChange extends BookForm {
  id: string;
  /** Without one, or with the same bytes, the book keeps its version. */
  file?: StoredFile;
  fromStarter: boolean;
}

/** Call inside `editingBank`. */
export async function saveBook(
  tx: Db,
  { file, ...change }: BookChange,
  before?: BookRow,
): Promise<GuideBook> {
  const stored = file && file.fileHash !== before?.fileHash ? file : before;
  if (!stored) throw Problem.invalid({ file: 'Choose a PDF' });
  const row = {
    ...stored,
    ...change,
    deleted: false,
    version: (before?.version ?? 0) + Number(stored === file),
    revision: (before?.revision ?? 0) + 1,
  };
  await tx.insert(books).values(row).onConflictDoUpdate({ target: books.id, set: row });
  return toBook(row);
}

export async function deleteBook(tx: Db, id: string): Promise<void> {
  await tx.update(books).set({ deleted: true, fromStarter: false }).where(eq(books.id, id));
}
