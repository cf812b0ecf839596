import { describe, expect, it } from 'vitest';

import { codesOf, essentials, questionsOf, read, sample } from './files';

const expected = JSON.parse(sample('expected.json').toString()).questions.map((question) =>
  JSON.parse(JSON.stringify(question).normalize()),
);

async function expectClean(content, name) {
  const questions = await questionsOf(content, name);
  expect(questions.map(essentials)).toEqual(expected);
  expect(questions.flatMap(codesOf)).toEqual([]);
}

describe('the samples', () => {
  const names = [
    'clean.csv',
    'bangla-headers.csv',
    'quiz-bot.csv',
    'answer-as-text.csv',
    'pasted.txt',
    'keys-at-the-end.txt',
  ];
  const resaved = {
    'as it is': (text) => text,
    'with Windows line ends': (text) => text.replace(/\r?\n/g, '\r\n'),
    'with old Mac line ends': (text) => text.replace(/\r?\n/g, '\r'),
    'as UTF-16': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
    'as big-endian UTF-16': (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
    decomposed: (text) => text.normalize('NFD'),
    'under a title': (text) => `Model test, "final"\n\n${text}\n\n`,
  };
  it.each(names.flatMap((name) => Object.keys(resaved).map((way) => [name, way])))(
    '%s %s',
    (name, way) => expectClean(resaved[way](new TextDecoder().decode(sample(name))), name),
  );

  it('keeps every row of problems.csv, and names what is wrong with each', async () => {
    const questions = await questionsOf(sample('problems.csv'), 'problems.csv');
    expect(questions.map(codesOf)).toEqual([
      [],
      ['no-key'],
      ['several-keys'],
      ['too-many-options'],
      ['no-explanation'],
      [],
      ['bad-formula'],
      ['equal-options'],
      ['needs-figure'],
      [],
    ]);
    expect(questions.map(({ correctIndex }) => correctIndex)).toEqual([
      1,
      null,
      null,
      4,
      1,
      0,
      1,
      0,
      1,
      1,
    ]);
    expect(questions[3].options[4]).toBe('None');
    expect(questions[5].options[0]).toBe('$\\frac{1}{2}$');
    expect(questions[9]).toMatchObject({
      row: 11,
      text: '=1+1 typed in a spreadsheet shows what?',
      options: ['1', '2', '11', '<script>'],
      explanation: 'It is a formula, and 1 < 2.',
    });
  });

  it('refuses Bijoy, saying to convert it', () =>
    expect(read(sample('bijoy.txt'))).rejects.toThrow(/Bijoy.*Unicode/));
});
