import type { Track } from '@medha/core/bank/exams';
import type { TournamentType } from '@medha/core/tournaments/rules';
import type { Tournament, TournamentNotice } from '@medha/core/tournaments/wire';
import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../db/columns';
import { questions } from '../questions/tables';

export const tournaments = pgTable(
  'tournaments',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    titleEn: text(),
    type: text().$type<TournamentType>().notNull(),
    tracks: jsonb().$type<Track[]>().notNull(),
    startAt: instant().notNull(),
    durationMin: integer().notNull(),
    markHundredths: integer().notNull(),
    negativeHundredths: integer().notNull(),
    split: jsonb().$type<Tournament['split']>().notNull(),
    usesPublished: boolean().notNull(),
    cancelled: boolean().notNull().default(false),
    notices: jsonb().$type<TournamentNotice[]>().notNull().default([]),
    revision: integer().notNull().default(1),
  },
  (table) => [index().on(table.startAt)],
);

export type TournamentRow = typeof tournaments.$inferSelect;

export const tournamentQuestions = pgTable(
  'tournament_questions',
  {
    tournamentId: text()
      .notNull()
      .references(() => tournaments.id),
    position: integer().notNull(),
    questionId: text()
      .notNull()
      .references(() => questions.id),
  },
  (table) => [
    primaryKey({ columns: [table.tournamentId, table.position] }),
    index().on(table.questionId),
  ],
);

/** A tournament's counter row. Joins, submits, corrections and the release all lock it. */
export const boards = pgTable('boards', {
  tournamentId: text()
    .primaryKey()
    .references(() => tournaments.id),
  /** One character a question: see `sheets.ts`. */
  keys: text().notNull(),
  lastSeq: integer().notNull().default(0),
  /** Bumped by any change to the paper or to stored entries, so that every process reloads. */
  epoch: integer().notNull().default(0),
  releasedAt: instant(),
});

const epochMs = { mode: 'number' } as const;

export const seats = pgTable(
  'seats',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tournamentId: text().notNull(),
    joinedAt: bigint(epochMs).notNull(),
    deviceId: text(),
    name: text().notNull(),
    district: text(),
    ranked: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tournamentId, table.userId] }),
    index().on(table.userId),
  ],
);

/** No foreign keys: checking them row by row would be most of the cost of a batch. */
export const entries = pgTable(
  'entries',
  {
    tournamentId: text().notNull(),
    seq: integer().notNull(),
    /** Null, with the name and district, once the account is deleted. */
    userId: text(),
    name: text(),
    district: text(),
    /** One character a question: see `sheets.ts`. */
    choices: text().notNull(),
    /** The time on each question: see `sheets.ts`. */
    times: text().notNull(),
    scoreHundredths: integer().notNull(),
    timeTakenMs: integer().notNull(),
    submittedAt: bigint(epochMs).notNull(),
    ranked: boolean().notNull(),
    disqualifiedFor: text(),
    /** Whether the entrant's history has its attempt yet. */
    delivered: boolean().notNull().default(false),
  },
  (table) => [
    // Partial, so that only `inBoard` can use it. A new tournament looks empty to the planner, which
    // would otherwise find one user's entry by scanning this index, once for every request.
    uniqueIndex()
      .on(table.tournamentId, table.seq)
      .where(sql`${table.seq} > 0`),
    uniqueIndex().on(table.userId, table.tournamentId),
  ],
);

export const inBoard = (tournamentId: string): SQL =>
  sql`${entries.tournamentId} = ${tournamentId} and ${entries.seq} > 0`;

/** Scheduled tournaments that lack fresh questions, for editors to see. */
export const unfilledTournaments = pgTable('unfilled_tournaments', {
  id: text().primaryKey(),
  title: text().notNull(),
  titleEn: text().notNull(),
  startAt: instant().notNull(),
  missing: jsonb().$type<Tournament['split']>().notNull(),
});
