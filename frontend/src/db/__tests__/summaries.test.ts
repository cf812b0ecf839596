import { outcomeOf } from '@medha/core/quiz/attempt';
import { replayAnswers } from '@medha/core/quiz/mistakes';
import { DAY_MS, dhakaDay } from '@medha/core/time/dhaka';
import fc from 'fast-check';

import { installPack } from '../bank/packs';
import { listMistakes, markMastered, mistakeTotals } from '../history/mistakes';
import { chapterTotals, dayTotals, paperBests } from '../history/totals';
import { emptyDatabase, NOW, pack, questions, sit } from './fixtures';

const CHAPTERS = ['vector', 'waves'];
const questionId = fc.constantFrom('q0', 'q1', 'q2', 'q3');
const option = fc.nat(2);

const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      chosen: fc.dictionary(questionId, fc.option(option), { minKeys: 1 }),
      kind: fc.constantFrom('practice', 'revision', 'paper'),
      mode: fc.constantFrom('study', 'test'),
      at: fc.nat(12).map((half) => NOW + (half * DAY_MS) / 2),
      finish: fc.boolean(),
    }),
  },
  fc.record({
    id: questionId,
    correctIndex: option,
    voided: fc.boolean(),
    chapterId: fc.constantFrom(...CHAPTERS),
  }),
  fc.record({ mastered: questionId }),
);

/** Plays the steps on a phone, and on a plain list of answers. */
async function play(steps) {
  const db = await emptyDatabase();
  const bank = Object.fromEntries(questions(4).map((each) => [each.id, each]));
  const installAll = () =>
    db.write(async (tx) => {
      for (const refId of CHAPTERS) {
        const held = Object.values(bank).filter((each) => each.chapterId === refId);
        await installPack(tx, pack(held, { refId }), NOW);
      }
    });
  await installAll();
  const answers = [];
  const outcome = (answer) => outcomeOf(answer.chosen, bank[answer.questionId]);
  for (const [index, next] of steps.entries()) {
    if (next.chosen) {
      const attemptId = await sit(db, next.chosen, { ...next, refId: 'du' });
      for (const [id, chosen] of Object.entries(next.chosen)) {
        const counts = chosen !== null && (next.finish || next.mode === 'study');
        if (counts) answers.push({ ...next, attemptId, questionId: id, chosen, covered: false });
      }
    } else if (next.mastered) {
      await db.write((tx) =>
        markMastered(tx, 'guest', { id: `m${index}`, questionId: next.mastered }),
      );
      for (const answer of answers) {
        answer.covered ||= answer.questionId === next.mastered && outcome(answer) === 'wrong';
      }
    } else {
      bank[next.id] = { ...bank[next.id], ...next, revision: index + 2 };
      await installAll();
    }
  }
  const graded = answers.map((answer) => ({
    ...answer,
    void: outcome(answer) === 'void',
    correct: outcome(answer) === 'correct',
    inRevision: answer.kind === 'revision',
    chapterId: bank[answer.questionId].chapterId,
  }));
  return { db, seen: graded, counted: graded.filter((answer) => !answer.void) };
}

const groupBy = (items, keyOf) =>
  [...new Set(items.map(keyOf))].sort().map((key) => items.filter((item) => keyOf(item) === key));
const totalOf = (group) => ({
  answered: group.length,
  correct: group.filter((a) => a.correct).length,
});

test('the summaries equal a replay of the whole history', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 14, size: 'max' }), async (steps) => {
      const { db, seen, counted } = await play(steps);
      const today = NOW + 4 * DAY_MS;

      const open = groupBy(counted, (a) => a.questionId)
        .map((group) => ({ questionId: group[0].questionId, ...replayAnswers(group) }))
        .filter((state) => state.open)
        .map(({ questionId, wrongCount, lastChosen, dueDay, streak }) => {
          return {
            questionId,
            wrongCount,
            lastChosen,
            due: dueDay <= dhakaDay(today),
            offerMastery: streak > 1,
          };
        });
      const listed = await listMistakes(db, 'guest', {}, today);
      expect(listed.sort((a, b) => a.questionId.localeCompare(b.questionId))).toMatchObject(open);
      expect(await mistakeTotals(db, 'guest', today)).toEqual({
        total: open.length,
        due: open.filter((mistake) => mistake.due).length,
      });

      expect(await chapterTotals(db, 'guest')).toEqual(
        groupBy(seen, (a) => a.chapterId).map((group) => ({
          chapterId: group[0].chapterId,
          seen: new Set(group.map((a) => a.questionId)).size,
          ...totalOf(group.filter((a) => !a.void)),
        })),
      );
      expect(await dayTotals(db, 'guest', { firstDay: 0, lastDay: 99_999 })).toEqual(
        groupBy(counted, (a) => `${dhakaDay(a.at)} ${a.chapterId}`).map((group) => ({
          day: dhakaDay(group[0].at),
          chapterId: group[0].chapterId,
          ...totalOf(group),
        })),
      );

      const isTimed = (a) => a.kind === 'paper' && a.mode === 'test' && a.finish;
      const scores = groupBy(counted.filter(isTimed), (a) => a.attemptId).map((group) =>
        group.reduce((sum, a) => sum + (a.correct ? 100 : -25), 0),
      );
      if (steps.filter(isTimed).length > scores.length) scores.push(0);
      expect(await paperBests(db, 'guest')).toEqual(
        scores.length ? { du: Math.max(...scores) } : {},
      );
    }),
    { seed: 2027, numRuns: 80 },
  ));
