import { existsSync } from 'node:fs';
import path from 'node:path';

import { formulasOf, questionIdentity } from '@medha/core/questions/question';
import { formulasIn, hasBareLatex } from '@medha/core/text/markup';
import { typeset } from '@medha/typeset';
import { describe, expect, test } from 'vitest';

import { readBank } from '../bank';
import { instanceIdentity } from '../templates/kit/template';
import { readingLength } from './readingLength';

const folder = path.join(import.meta.dirname, '../..');
const bank = readBank(folder);
const SCIENCES = ['physics', 'chemistry', 'math', 'biology'];

const ids = (items) => items.map((item) => item.id);
const repeats = (items, keyOf) => {
  const seen = new Set();
  return ids(items.filter((item) => seen.has(keyOf(item)) || !seen.add(keyOf(item))));
};
const undrawable = (formulas) =>
  [...new Set(formulas)].flatMap((tex) => {
    const { problem } = typeset(tex);
    return problem ? [`${tex}: ${problem}`] : [];
  });
const keyIsLongest = ({ options, correctIndex }) =>
  options.every(
    (option, at) =>
      at === correctIndex || readingLength(option) < readingLength(options[correctIndex]),
  );

describe.each(bank.subjects)('subject $id', (subject) => {
  const chapterIds = ids(subject.chapters);
  const questions = bank.questions.filter(({ chapterId }) => chapterIds.includes(chapterId));
  const written = questions.filter(({ templateId }) => !templateId);
  const tips = bank.tips.filter(({ chapterId }) => chapterIds.includes(chapterId));
  const share = (matches) => questions.filter(matches).length / questions.length;

  test('every chapter has 20 questions, 10 of them written, of every difficulty', () => {
    const thin = chapterIds.filter((id) => {
      const own = questions.filter(({ chapterId }) => chapterId === id);
      return (
        own.length < 20 ||
        written.filter(({ chapterId }) => chapterId === id).length < 10 ||
        new Set(own.map(({ difficulty }) => difficulty)).size < 3
      );
    });
    expect(thin).toEqual([]);
  });

  test('every formula typesets', () => {
    const tipTexts = tips.flatMap((tip) => [tip.title, tip.body, tip.titleEn, tip.bodyEn]);
    expect(tipTexts.filter(hasBareLatex)).toEqual([]);
    expect(undrawable([...questions.flatMap(formulasOf), ...tipTexts.flatMap(formulasIn)])).toEqual(
      [],
    );
  });

  test('each key position holds between 20% and 30% of the keys', () => {
    const shares = [0, 1, 2, 3].map((at) => share(({ correctIndex }) => correctIndex === at));
    expect(Math.min(...shares), shares.join(' ')).toBeGreaterThanOrEqual(0.2);
    expect(Math.max(...shares), shares.join(' ')).toBeLessThanOrEqual(0.3);
  });

  test('the key is the single longest option in at most 35%', () => {
    expect(share(keyIsLongest)).toBeLessThanOrEqual(0.35);
  });

  test('hard written questions have a step-by-step solution', () => {
    expect(ids(written.filter((it) => it.difficulty === 'hard' && !it.detail))).toEqual([]);
  });

  test('figures exist', () => {
    const missing = ({ figure }) => figure && !existsSync(path.join(folder, 'figures', figure));
    expect(ids(questions.filter(missing))).toEqual([]);
  });

  test('no question stands twice', () => {
    expect(repeats(questions, (it) => questionIdentity(it) + it.figure)).toEqual([]);
    expect(repeats(questions, (it) => instanceIdentity(it) + it.figure)).toEqual([]);
  });

  if (SCIENCES.includes(subject.id)) {
    test('every question has a whole English version, with no Bangla left in it', () => {
      const lacking = ({ en, detail, shortcut }) =>
        !en ||
        !detail !== !en.detail ||
        !shortcut !== !en.shortcut ||
        /[\u0964\u0980-\u09ff]/.test(JSON.stringify(en));
      expect(ids(questions.filter(lacking))).toEqual([]);
    });
  }
});

describe('the whole bank', () => {
  const chapters = bank.subjects.flatMap((subject) => subject.chapters);

  test('ids are unique and every item is in a known chapter', () => {
    expect(repeats([...bank.questions, ...bank.tips, ...chapters], ({ id }) => id)).toEqual([]);
    const stray = ({ chapterId }) => !ids(chapters).includes(chapterId);
    expect(ids([...bank.questions, ...bank.tips].filter(stray))).toEqual([]);
    expect(repeats(bank.questions, (it) => questionIdentity(it) + it.figure)).toEqual([]);
  });

  test('has over 2,000 questions in 105 chapters, 30 figures and 60 tips', () => {
    expect(chapters.length).toBeGreaterThanOrEqual(105);
    expect(bank.questions.length).toBeGreaterThan(2000);
    expect(bank.questions.filter(({ figure }) => figure).length).toBeGreaterThanOrEqual(30);
    expect(bank.tips.length).toBeGreaterThanOrEqual(60);
  });
});
