import { SEAT_HEADER } from '@medha/core/tournaments/wire';
import type { JoinedPaper, Standing, Tournament } from '@medha/core/tournaments/wire';

import { http } from '@/api/client';
import { answersOf, selectAttempts } from '@/db/attempts/read';
import type { AttemptSummary } from '@/db/attempts/types';
import { storeBundle } from '@/db/bank/questions';
import type { Database, Reader } from '@/db/database';
import { readSetting, writeSetting } from '@/db/settings';
import { freshRandom, startQuiz } from '@/hooks/useQuizStart';
import { newId } from '@/lib/newId';

interface SittingFacts {
  /** The seat was taken on another phone, which holds the earlier answers. */
  otherDevice?: boolean;
  /** The window closed with no entry on the server. */
  refused?: boolean;
  /** As the server acknowledged it. */
  standing?: Standing;
}

export interface Sitting extends AttemptSummary, SittingFacts {
  /** A second phone with no answer sends nothing: it would displace the first phone's answers. */
  yields: boolean;
}

const factsName = (owner: string, id: string): string => `tournaments:${owner}:${id}:sitting`;

export const noteOutcome = (
  db: Database,
  owner: string,
  { id, refId }: Sitting,
  outcome: SittingFacts,
): Promise<void> =>
  db.write(async (tx) => {
    await writeSetting(tx, factsName(owner, refId!), outcome);
    await tx.run('UPDATE attempts SET synced = ? WHERE id = ?', Boolean(outcome.standing), id);
    tx.changed('history');
  });

async function withFacts(db: Reader, owner: string, attempt: AttemptSummary): Promise<Sitting> {
  const facts = await readSetting<SittingFacts>(db, factsName(owner, attempt.refId!));
  const answers = facts?.otherDevice && (await answersOf(db, owner, attempt.id));
  return {
    ...attempt,
    ...facts,
    yields: !!answers && answers.every(({ chosen }) => chosen === null),
  };
}

export async function undeliveredSittings(db: Reader, owner: string): Promise<Sitting[]> {
  const attempts = await selectAttempts(
    db,
    "owner = ? AND kind = 'tournament' AND withheld AND NOT synced",
    owner,
  );
  const sittings = await Promise.all(attempts.map((attempt) => withFacts(db, owner, attempt)));
  return sittings.filter(({ refused }) => !refused);
}

/** This phone's attempt at a tournament; after release, the server's copy of it. */
export async function readSitting(db: Reader, owner: string, id: string): Promise<Sitting | null> {
  const [attempt] = await selectAttempts(
    db,
    "owner = ? AND kind = 'tournament' AND ref_id = ?",
    owner,
    id,
  );
  return attempt ? withFacts(db, owner, attempt) : null;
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
  const { data: paper, headers } = await http.post<JoinedPaper>(`/tournaments/${id}/join`, {
    deviceId,
  });
  const questions = paper.questions.map(({ en, fixedOrder: _fixed, ...asked }) => ({
    ...asked,
    en: en && { ...en, explanation: '' },
    revision: 0,
    correctIndex: null,
    explanation: '',
    source: 'bank' as const,
    difficulty: 'medium' as const,
  }));
  await db.write(async (tx) => {
    await storeBundle(tx, { ...paper, questions });
    const otherDevice = headers[SEAT_HEADER] === 'other-device';
    await writeSetting(tx, factsName(owner, id), { otherDevice });
  });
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
