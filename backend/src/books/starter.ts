import type { StarterBook } from '@medha/content/books';

import type { Db } from '../db/database';
import { editingBank } from '../editor/checks';
import { hashOfFile, storePdf } from './files';
import { bookRow, saveBook, type BookRow } from './store';

/** Adds or updates the starter books, but none that an editor has changed or deleted. */
export async function loadStarterBooks(db: Db, starters: StarterBook[]): Promise<void> {
  for (const { id, title, titleEn, file: bytes } of starters) {
    // The titles are printed in the file, so its hash covers them.
    const isDue = (row?: BookRow): boolean =>
      !row || (row.fromStarter && row.fileHash !== hashOfFile(bytes));
    if (!isDue(await bookRow(db, id))) continue;
    const change = {
      id,
      title,
      titleEn,
      track: null,
      file: await storePdf(db, bytes),
      fromStarter: true,
    };
    await editingBank(db, async (tx) => {
      const before = await bookRow(tx, id);
      if (isDue(before)) await saveBook(tx, change, before);
    });
  }
}
