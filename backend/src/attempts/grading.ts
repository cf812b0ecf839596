import { outcomeOf, tallyOutcomes, type AnswerKey } from '@medha/core/quiz/attempt';
import { coverageOf, replayAnswers, type GradedAnswer } from '@medha/core/quiz/mistakes';
import { scoreOf } from '@medha/core/quiz/score';
import type { Attempt, GradedAttempt } from '@medha/core/sync/records';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Db } from '../db/database';
import { keysOf } from '../sync/changes';
import { questionIdsOf, toAttempt } from './store';
import { attempts, masteries } from './tables';

type Keys = ReadonlyMap<string, AnswerKey>;

export function gradeAttempt(attempt: Attempt, keys: Keys): GradedAttempt {
  const tally = tallyOutcomes(
    attempt.answers.map(({ questionId, chosen }) => {
      const key = keys.get(questionId);
      return key ? outcomeOf(chosen, key) : 'void';
    }),
  );
  return { ...attempt, ...tally, score: scoreOf(tally, attempt) };
}

/** A right or wrong answer, by the current key. */
export interface JudgedAnswer extends Omit<GradedAnswer, 'covered'> {
  questionId: string;
  chapterId: string;
}

/** The account's right and wrong answers, from the attempts that match. */
export async function judgedAnswers(db: Db, userId: string, which?: SQL): Promise<JudgedAnswer[]> {
  const rows = await db
    .select()
    .from(attempts)
    .where(and(eq(attempts.userId, userId), which));
  const keys = await keysOf(db, userId, rows.flatMap(questionIdsOf));
  return rows.map(toAttempt).flatMap(({ id, kind, submittedAt, answers }) =>
    answers.flatMap(({ questionId, chosen, answeredAt = submittedAt }) => {
      const key = keys.get(questionId);
      if (!key || chosen === null || key.voided) return [];
      return {
        ...{ attemptId: id, questionId, chosen, chapterId: key.chapterId },
        at: Date.parse(answeredAt),
        correct: outcomeOf(chosen, key) === 'correct',
        inRevision: kind === 'revision',
      };
    }),
  );
}

export interface MistakeItem {
  questionId: string;
  wrongCount: number;
  lastWrongAt: string;
}

/** Derived from the answers and the mastered events, by the same rule as on the phone. */
export async function mistakesOf(db: Db, userId: string): Promise<MistakeItem[]> {
  const isCovered = coverageOf(
    await db.select().from(masteries).where(eq(masteries.userId, userId)),
  );
  const wrongByQuestion = new Map<string, GradedAnswer[]>();
  for (const answer of await judgedAnswers(db, userId)) {
    // Right answers move only the due day, which this list does not give.
    if (answer.correct) continue;
    const wrong = wrongByQuestion.get(answer.questionId) ?? [];
    wrong.push({ ...answer, covered: isCovered(answer.questionId, answer.attemptId) });
    wrongByQuestion.set(answer.questionId, wrong);
  }
  return [...wrongByQuestion].flatMap(([questionId, wrong]) => {
    const { open, wrongCount, lastWrongAt } = replayAnswers(wrong)!;
    return open ? { questionId, wrongCount, lastWrongAt: new Date(lastWrongAt).toISOString() } : [];
  });
}
