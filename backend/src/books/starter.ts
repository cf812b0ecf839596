import type { StarterBook } from '@medha/content/books';
import { eq } from 'drizzle-orm';

import type { Db } from '../db/database';
import { editingBank } from '../editor/checks';
import { hashOfFile, saveBook } from './store';
import { books } from './tables';

/** Adds or updates the starter books, but none that an editor has changed or deleted. */
export async function loadStarterBooks(db: Db, starters: StarterBook[]): Promise<void> {
  await editingBank(db, async (tx) => {
    for (const { id, title, titleEn, file } of starters) {
      const [before] = await tx.select().from(books).where(eq(books.id, id)).for('update');
      // The titles are printed in the file, so its hash covers them.
      if (before && (!before.fromStarter || before.fileHash === hashOfFile(file))) continue;
      await saveBook(tx, { id, title, titleEn, track: null, file, fromStarter: true }, before);
    }
  });
}
