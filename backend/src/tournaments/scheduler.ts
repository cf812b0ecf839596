import { EXAM_MARKING } from '@medha/core/quiz/score';
import type { Tournament } from '@medha/core/tournaments/wire';
import { and, eq, isNull, lte, not, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { lockBank } from '../bank/expiry';
import { chapters } from '../bank/tables';
import { incomingRow } from '../db/bulk';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { saveQuestions } from '../questions/save';
import { questions } from '../questions/tables';
import { drawFromTemplates, type DrawnQuestion } from '../questions/templateDraws';
import { isHeld, saveTournament } from './create';
import { nextFixtures, type Fixture } from './series';
import { tournaments, unfilledTournaments } from './tables';

/** Editors' sealed questions that no tournament holds and no candidate has seen a copy of. */
async function sealedStock(tx: Db, chapterIds: string[], count: number): Promise<string[]> {
  const twin = alias(questions, 'twin');
  const seenTwin = tx
    .select({ id: twin.id })
    .from(twin)
    .where(
      and(eq(twin.identity, questions.identity), isAnyOf(twin.status, ['published', 'retired'])),
    );
  const rows = await tx
    .select({ id: questions.id })
    .from(questions)
    .where(
      and(
        eq(questions.status, 'sealed'),
        isAnyOf(questions.chapterId, chapterIds),
        isNull(questions.ownerId),
        not(questions.voided),
        not(isHeld(tx)),
        notExists(seenTwin),
      ),
    )
    .orderBy(questions.updatedAt)
    .limit(count);
  return rows.map(({ id }) => id);
}

async function storedGists(tx: Db, gists: string[]): Promise<Set<string>> {
  const rows = await tx
    .select({ gist: questions.gist })
    .from(questions)
    .where(isAnyOf(questions.gist, gists));
  return new Set(rows.map(({ gist }) => gist));
}

async function schedule(tx: Db, { counts, startAt, ...fixture }: Fixture): Promise<void> {
  await lockBank(tx);
  // Under the lock, so that two processes cannot both find it missing. A cancelled one counts.
  if (await tx.$count(tournaments, eq(tournaments.id, fixture.id))) return;

  const allChapters = await tx.select().from(chapters);
  const questionIds: string[] = [];
  const drawn: DrawnQuestion[] = [];
  const missing: Tournament['split'] = [];
  for (const [subjectId, wanted] of Object.entries(counts)) {
    const chapterIds = allChapters.filter((it) => it.subjectId === subjectId).map(({ id }) => id);
    const stock = await sealedStock(tx, chapterIds, wanted);
    const count = wanted - stock.length;
    const instances = await drawFromTemplates({
      use: 'tournament',
      chapterIds,
      count,
      taken: (gists) => storedGists(tx, gists),
    });
    if (instances.length < count) missing.push({ subjectId, count: count - instances.length });
    drawn.push(...instances);
    questionIds.push(...stock, ...instances.map(({ id }) => id));
  }

  if (missing.length > 0) {
    const { id, title, titleEn } = fixture;
    await tx
      .insert(unfilledTournaments)
      .values({ id, title, titleEn, startAt: new Date(startAt), missing })
      .onConflictDoUpdate({
        target: unfilledTournaments.id,
        set: incomingRow(unfilledTournaments),
      });
    return;
  }
  await saveQuestions(
    tx,
    drawn.map((question) => ({ ...question, status: 'sealed' })),
  );
  await saveTournament(tx, {
    ...fixture,
    ...EXAM_MARKING,
    startAt: new Date(startAt).toISOString(),
    questionIds,
  });
  await tx.delete(unfilledTournaments).where(eq(unfilledTournaments.id, fixture.id));
}

export const scheduleFixture = (db: Db, fixture: Fixture): Promise<void> =>
  db.transaction((tx) => schedule(tx, fixture));

export async function scheduleNext(db: Db, now: number): Promise<void> {
  await db.delete(unfilledTournaments).where(lte(unfilledTournaments.startAt, new Date(now)));
  for (const fixture of nextFixtures(now)) await scheduleFixture(db, fixture);
}
