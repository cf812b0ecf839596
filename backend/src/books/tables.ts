import type { Track } from '@medha/core/bank/exams';
import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { bytes } from '../db/columns';

export const books = pgTable('books', {
  id: text().primaryKey(),
  title: text().notNull(),
  titleEn: text().notNull(),
  track: text().$type<Track>(),
  sizeBytes: integer().notNull(),
  fileHash: text().notNull(),
  version: integer().notNull(),
  revision: integer().notNull(),
  /** A deleted book keeps its row, so that a starter book does not come back. */
  deleted: boolean().notNull().default(false),
  /** A starter book that no editor has changed. */
  fromStarter: boolean().notNull(),
});

/** The current file in pieces, so that a download holds one piece in memory and not the book. */
export const bookPieces = pgTable(
  'book_pieces',
  {
    bookId: text()
      .notNull()
      .references(() => books.id),
    version: integer().notNull(),
    start: integer().notNull(),
    data: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookId, table.version, table.start] })],
);
