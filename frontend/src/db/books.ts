import type { GuideBook } from '@medha/core/books/book';

import type { Reader, Transaction } from './database';

/** A book whose whole file is on this device. */
export interface SavedBook extends GuideBook {
  /** Where reading stopped, from 1. */
  page: number;
}

export async function savedBooks(db: Reader): Promise<SavedBook[]> {
  const rows = await db.all<{ record: string; page: number }>('SELECT record, page FROM books');
  return rows.map(({ record, page }) => ({ ...(JSON.parse(record) as GuideBook), page }));
}

/** A new version keeps the page. */
export async function recordBook(tx: Transaction, book: GuideBook): Promise<void> {
  await tx.run(
    'INSERT INTO books (id, record) VALUES (?, ?) ON CONFLICT DO UPDATE SET record = excluded.record',
    book.id,
    book,
  );
  tx.changed('books');
}

export async function recordPage(tx: Transaction, id: string, page: number): Promise<void> {
  await tx.run('UPDATE books SET page = ? WHERE id = ?', page, id);
  tx.changed('books');
}

export async function forgetBook(tx: Transaction, id: string): Promise<void> {
  await tx.run('DELETE FROM books WHERE id = ?', id);
  tx.changed('books');
}
