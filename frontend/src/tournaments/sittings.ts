import { SEAT_HEADER } from '@medha/core/tournaments/wire';
import type { JoinedPaper, Tournament } from '@medha/core/tournaments/wire';

import { http } from '@/api/client';
import { selectAttempts } from '@/db/attempts/read';
import type { AttemptSummary } from '@/db/attempts/types';
import { storeBundle } from '@/db/bank/questions';
import type { Database, Reader } from '@/db/database';
import { patchSetting, readSetting, writeSetting } from '@/db/settings';
import { freshRandom, startQuiz } from '@/hooks/useQuizStart';
import { newId } from '@/lib/newId';

import { askList } from './api';

interface SittingFacts {
  /** The seat was taken on another phone, which holds the earlier answers. */
  otherDevice?: boolean;
  /** The window closed with no entry on the server. */
  refused?: boolean;
}

export type Sitting = AttemptSummary & SittingFacts;

const factsName = (owner: string, id: string): string => `tournaments:${owner}:${id}:sitting`;

export const noteFacts = (
  db: Database,
  owner: string,
  id: string,
  facts: SittingFacts,
): Promise<void> =>
  db.write(async (tx) => {
    await patchSetting(tx, factsName(owner, id), facts);
    tx.changed('history');
  });

/** This phone's attempt at a tournament; after release, the server's copy of it. */
export async function readSitting(db: Reader, owner: string, id: string): Promise<Sitting | null> {
  const [attempt] = await selectAttempts(
    db,
    "owner = ? AND kind = 'tournament' AND ref_id = ?",
    owner,
    id,
  );
  if (!attempt) return null;
  return { ...attempt, ...(await readSetting<SittingFacts>(db, factsName(owner, id))) };
}

const deviceIdOf = (db: Database): Promise<string> =>
  db.write(async (tx) => {
    const id = (await readSetting<string>(tx, 'device-id')) ?? newId();
    await writeSetting(tx, 'device-id', id);
    return id;
  });

/** Takes a seat and stores the paper, in an order of this entrant's own. */
export async function join(db: Database, owner: string, tournament: Tournament): Promise<void> {
  const { id, markPerQ, negativeMark } = tournament;
  if (await readSitting(db, owner, id)) return;
  const deviceId = await deviceIdOf(db);
  const [{ data: paper, headers }] = await Promise.all([
    http.post<JoinedPaper>(`/tournaments/${id}/join`, { deviceId }),
    askList().catch(() => undefined),
  ]);
  const questions = paper.questions.map(({ en, fixedOrder: _fixed, ...asked }) => ({
    ...asked,
    en: en && { ...en, explanation: '' },
    revision: 0,
    correctIndex: null,
    explanation: '',
    source: 'bank' as const,
    difficulty: 'medium' as const,
  }));
  await db.write((tx) => storeBundle(tx, { ...paper, questions }));
  await noteFacts(db, owner, id, { otherDevice: headers[SEAT_HEADER] === 'other-device' });
  await startQuiz(db, owner, {
    kind: 'tournament',
    mode: 'test',
    refId: id,
    deadline: Date.parse(paper.deadline),
    marks: { markPerQ, negativeMark },
    questionIds: freshRandom().shuffle(questions.map((question) => question.id)),
    keepOptionOrder: paper.questions.filter((each) => each.fixedOrder).map((each) => each.id),
  });
}
