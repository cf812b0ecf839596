import { and, between, eq } from 'drizzle-orm';

import type { Db } from '../db/database';
import { gzipJson } from '../http/gzipped';
import { ENTRIES_PER_READ, type BoardState } from './boardSql';
import { joinedPaper, questionsOfTournament } from './paper';
import { Ranking } from './ranking';
import type { Layout } from './sheets';
import { entries, inBoard, tournaments, type TournamentRow } from './tables';

/** What a process knows of a tournament under one epoch. */
export interface Edition extends Layout {
  epoch: number;
  keys: string;
  released: boolean;
  /** Every entry up to this sequence number is in `ranking`. */
  cursor: number;
  ranking: Ranking;
  tournament: TournamentRow;
  /** Compressed once for everyone who joins. */
  gzippedPaper(): Promise<Buffer>;
  /** Only after release, when no entry can still come. */
  correctShares(): Promise<Record<string, number>>;
}

/** Keeps the first result, but not a failure. */
function remembered<Value>(make: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () =>
    (result ??= make().catch((error) => {
      result = undefined;
      throw error;
    }));
}

async function countCorrect(db: Db, edition: Edition): Promise<Record<string, number>> {
  const { keys, cursor, questionIds, ranking, tournament } = edition;
  const counts = new Uint32Array(keys.length);
  for (let from = 1; from <= cursor; from += ENTRIES_PER_READ) {
    const inPage = between(entries.seq, from, from + ENTRIES_PER_READ - 1);
    const sheets = await db
      .select({ choices: entries.choices })
      .from(entries)
      .where(and(inBoard(tournament.id), inPage, entries.ranked));
    for (const { choices } of sheets) {
      for (let at = 0; at < keys.length; at++) if (choices[at] === keys[at]) counts[at]!++;
    }
  }
  const entrants = Math.max(1, ranking.entrants(null));
  return Object.fromEntries(
    questionIds.map((id, at) => [id, Math.round((counts[at]! / entrants) * 1000) / 1000]),
  );
}

export async function blankEdition(
  db: Db,
  id: string,
  { epoch, keys }: BoardState,
): Promise<Edition> {
  const tournament = (await db.select().from(tournaments).where(eq(tournaments.id, id)))[0]!;
  const questions = await questionsOfTournament(db, id);
  const edition: Edition = {
    ...{ epoch, keys, tournament, released: false, cursor: 0, ranking: new Ranking() },
    questionIds: questions.map((question) => question.id),
    positions: new Map(questions.map((question, at) => [question.id, at])),
    gzippedPaper: remembered(async () => gzipJson(await joinedPaper(db, tournament, questions))),
    correctShares: remembered(() => countCorrect(db, edition)),
  };
  return edition;
}
