import type { Track } from '@medha/core/bank/exams';
import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { bytes, instant } from '../db/columns';

export const books = pgTable('books', {
  id: text().primaryKey(),
  title: text().notNull(),
  titleEn: text().notNull(),
  track: text().$type<Track>(),
  fileId: text().notNull(),
  sizeBytes: integer().notNull(),
  fileHash: text().notNull(),
  version: integer().notNull(),
  revision: integer().notNull(),
  /** A deleted book keeps its row, so that a starter book does not come back. */
  deleted: boolean().notNull().default(false),
  /** A starter book that no editor has changed. */
  fromStarter: boolean().notNull(),
});

/** A file in pieces, so that a download holds one piece in memory and not the book. */
export const bookPieces = pgTable(
  'book_pieces',
  {
    fileId: text().notNull(),
    start: integer().notNull(),
    data: bytes().notNull(),
    storedAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.fileId, table.start] })],
);
