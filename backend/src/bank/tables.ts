import type { PaperHeading } from '@medha/core/bank/catalog';
import type { Track } from '@medha/core/bank/exams';
import type { PackKind, PaperSlot } from '@medha/core/bank/pack';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { bytes } from '../db/columns';

const editable = {
  /** An edit names the revision that it started from, so two editors cannot overwrite each other. */
  revision: integer().notNull().default(1),
  /** Set while the row is as the starter bank gave it. An editor's change clears it for good. */
  starterHash: text(),
};

const named = {
  id: text().primaryKey(),
  name: text().notNull(),
  nameEn: text().notNull(),
  position: integer().notNull(),
};

export const subjects = pgTable('subjects', { ...named, ...editable });

export const chapters = pgTable('chapters', {
  ...named,
  subjectId: text()
    .notNull()
    .references(() => subjects.id),
  part: integer(),
  ...editable,
});

export const tips = pgTable('tips', {
  id: text().primaryKey(),
  subjectId: text()
    .notNull()
    .references(() => subjects.id),
  chapterId: text().references(() => chapters.id),
  title: text().notNull(),
  body: text().notNull(),
  titleEn: text(),
  bodyEn: text(),
  /** A removed tip keeps its row, or the starter bank would bring it back. */
  removed: boolean().notNull().default(false),
  ...editable,
});

export const papers = pgTable('papers', {
  id: text().primaryKey(),
  kind: text().$type<PaperHeading['kind']>().notNull(),
  track: text().$type<Track>().notNull(),
  institution: text().notNull(),
  unit: text(),
  year: integer(),
  durationMin: integer().notNull(),
  markHundredths: integer().notNull(),
  negativeHundredths: integer().notNull(),
  followsExam: boolean().notNull().default(true),
  published: boolean().notNull().default(false),
  ...editable,
});

export type PaperRow = typeof papers.$inferSelect;

export const paperSlots = pgTable(
  'paper_slots',
  {
    paperId: text()
      .notNull()
      .references(() => papers.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    /** As printed. A paper may start again at 1 for each subject. */
    number: integer().notNull(),
    questionId: text(),
    state: text().$type<PaperSlot['state']>().notNull().default('scored'),
  },
  (table) => [
    primaryKey({ columns: [table.paperId, table.position] }),
    index().on(table.questionId),
  ],
);

/** A change gives a pack a new version and empties its body, which is then built again. */
export const packs = pgTable('packs', {
  id: text().primaryKey(),
  kind: text().$type<PackKind>().notNull(),
  refId: text().notNull(),
  version: text().notNull(),
  gzipped: bytes(),
});
