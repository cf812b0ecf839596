import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sourcesIn } from '../reading/cleaning/sources';
import { Refusal } from '../reading/refusal';
import { codesOf, essentials, questionsOf, read } from './files';

const paste = (...lines) => questionsOf(lines.join('\n'));
const OPTIONS = 'a) w  b) x  c) y  d) z';
const WXYZ = ['w', 'x', 'y', 'z'];

describe('numbered text', () => {
  it.each([
    '1. Which? (a) w (b) x (c) y (d) z Ans: c Explanation: Why',
    'Q1: Which?\n[A] w\n[B] x\n[C] y\n[D] z\nCorrect Answer: (C) y\nSolution: Why',
    'প্রশ্ন-১। Which?\n(ক) w\t(গ) y\n(খ) x\t(ঘ) z\n✅ সঠিক উত্তর: গ\nব্যাখ্যা:\nWhy',
    '০১। Which?\nক) w\nখ) x\nগ) y ✔️\nঘ) z\nব্যাখ্যাঃ Why',
    '1. Which?\n(1) w (2) x (3) y (4) z\nAns. 3\nExp: Why',
    '1. Which?\n(i) w\n(ii) x\n(iii) y\n(iv) z\nAnswer: (iii)\nExplanation: Why',
    '[06/01/2027, 10:15] Rafi: *1. Which?*\nⓐ w ⓑ x ⓒ y ⓓ z\n*Answer:* y\n*Explanation:* Why',
    'Which?\nA. w\nB. x\nC. y\nD. z\nANSWER: C\nExplanation: Why',
    '1. Which?\na.w b.x c.y d.z [Ans: c]\nExplanation: Why',
    `1. Which?\n${OPTIONS}\n\nAnswers\n1. (c) Why`,
    `১. Which?\n${OPTIONS}\nব্যাখ্যা: Why\nউত্তরমালা: ১-গ`,
  ])('reads %j', async (text) => {
    const questions = await paste(text);
    expect(questions.map(essentials)).toEqual([
      { text: 'Which?', options: WXYZ, correctIndex: 2, explanation: 'Why' },
    ]);
    expect(codesOf(questions[0])).toEqual([]);
  });

  it('tells questions from numbered statements, steps and decimals', async () => {
    const questions = await paste(
      ...[
        '1. First',
        '2.5 kg is moved.',
        OPTIONS,
        'Ans: a',
        'Explanation:',
        '1. One step',
        '2. Another',
      ],
      ...['2. Second', '1. A claim', '2. B claim', '3. C claim', OPTIONS, 'Ans: b'],
      ...['3. Has no options', '4. Fourth', OPTIONS, '9. After a gap', OPTIONS],
    );
    expect(questions.map(({ number, text }) => [number, text])).toEqual([
      [1, 'First\n2.5 kg is moved.'],
      [2, 'Second\n1. A claim\n2. B claim\n3. C claim'],
      [3, 'Has no options'],
      [4, 'Fourth'],
      [9, 'After a gap'],
    ]);
    expect(questions[0].explanation).toBe('1. One step\n2. Another');
  });

  it('keeps letters that only look like labels', async () => {
    const [vitamins, both] = await paste(
      ...[
        '1. A. K. Roy lacks',
        'A. Vitamin C.',
        'B. Vitamin D.',
        'C. E. coli',
        'D. Iron',
        'Ans: C',
      ],
      ...[
        '2. উত্তর আমেরিকা?',
        '(a) w (b) x (c) both (a) and (b) (d) z',
        'Ans: c',
        'Explanation: why',
        '(a) is half',
        '(b) is half',
      ],
    );
    expect(vitamins).toMatchObject({
      text: 'A. K. Roy lacks',
      options: ['Vitamin C.', 'Vitamin D.', 'E. coli', 'Iron'],
    });
    expect(both).toMatchObject({
      options: ['w', 'x', 'both (a) and (b)', 'z'],
      explanation: 'why\n(a) is half\n(b) is half',
    });
  });

  it('flags a question that swallowed an unnumbered one', async () => {
    const questions = await paste(
      '1. One',
      OPTIONS,
      'Two',
      OPTIONS,
      'Ans: a',
      '3. Three',
      OPTIONS,
      'Ans: a',
      'Four',
      OPTIONS,
      'Ans: b',
    );
    expect(questions.map((question) => codesOf(question).includes('unclear-split'))).toEqual([
      true,
      true,
    ]);
  });

  it('gives a passage to each of its questions and to no other', async () => {
    const questions = await paste(
      ...[
        '১. এক',
        OPTIONS,
        'ব্যাখ্যা: কারণ',
        'নিচের উদ্দীপকটি পড়ে ২ ও ৩ নং প্রশ্নের উত্তর দাও:',
        'একটি বল চলছে।',
      ],
      ...['২. দুই', OPTIONS, '৩. তিন', OPTIONS, '৪. চার', OPTIONS],
      ...[
        'Read the passage and answer questions 5-6. It rains.',
        '5. Five',
        OPTIONS,
        '6. Six',
        OPTIONS,
      ],
    );
    expect(questions.map(({ text }) => text)).toEqual([
      'এক',
      'একটি বল চলছে।\nদুই',
      'একটি বল চলছে।\nতিন',
      'চার',
      'It rains.\nFive',
      'It rains.\nSix',
    ]);
    expect(questions[0].explanation).toBe('কারণ');
  });

  it('follows titles, tags, restarts and a key list for each paper', async () => {
    const { questions, unused } = await read(
      [
        ...[
          'ঢাকা বিশ্ববিদ্যালয়',
          'ক ইউনিট ভর্তি পরীক্ষা ২০১৯-২০',
          'Physics',
          '1. One',
          OPTIONS,
          '2. Two',
          OPTIONS,
        ],
        ...[
          'Chemistry',
          "1. Three [BUET'22-23]",
          OPTIONS,
          '',
          'Page 1',
          'Answer key',
          '1. a 2. b',
          '1. c',
        ],
        ...[
          'DU A 2020-21',
          '1. Four',
          OPTIONS,
          '2. Five',
          OPTIONS,
          '[RU 15-16, 17-18]',
          '1\t2',
          'd\ta',
        ],
      ].join('\n'),
    );
    expect(
      questions.map(({ text, subject, correctIndex, sources }) => [
        text,
        subject,
        correctIndex,
        sources.map(({ year }) => year),
      ]),
    ).toEqual([
      ['One', 'Physics', 0, [2019]],
      ['Two', 'Physics', 1, [2019]],
      ['Three', 'Chemistry', 2, [2022]],
      ['Four', undefined, 3, [2020]],
      ['Five', undefined, 0, [2015, 2017]],
    ]);
    expect(questions.map(({ options }) => options)).toEqual(Array(5).fill(WXYZ));
    expect(unused.map(({ text }) => text)).toContain('Page 1');
  });

  it('gives no key where the list and the question disagree', async () => {
    const [question] = await paste('1. One', OPTIONS, 'Ans: a', 'Answers', '1. b');
    expect([question.correctIndex, codesOf(question)[0]]).toEqual([null, 'several-keys']);
  });

  it.each([
    ["[BUET'22-23]", 'BUET', null, 2022],
    ['ঢাবি (খ ইউনিট) ২০১৪-১৫', 'DU', 'B', 2014],
    ['DU-Ka 1999-2000', 'DU', 'A', 1999],
    ['কৃষি গুচ্ছ ২০২১', 'Agriculture', null, 2021],
    ['Medical 05-06', 'MBBS', null, 2005],
  ])('knows the source %s', (text, institution, unit, year) =>
    expect(sourcesIn(text)).toEqual([{ institution, unit, year }]),
  );
});

describe('any text', () => {
  const word = fc.constantFrom(
    'বল',
    'mass',
    '৫',
    '2.5',
    '$x^{2}$',
    'i ও ii',
    'কত?',
    '(SI)',
    'উত্তর দিকে',
  );
  const phrase = fc
    .array(word, { minLength: 1, maxLength: 4 })
    .map((words) => words.join(' ').normalize());
  const question = fc.record({
    text: phrase,
    options: fc.array(phrase, { minLength: 4, maxLength: 4 }),
    correctIndex: fc.nat(3),
    explanation: phrase,
  });

  it('reads back what was written in any common layout', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(question, { minLength: 1, maxLength: 6 }),
        fc.constantFrom('abcd', 'ABCD', 'কখগঘ'),
        fc.constantFrom('#.', '#)', '(#)'),
        fc.constantFrom('#.', '#)', '#।', 'Q#.'),
        fc.constantFrom('\n', '  ', '\t', ' '),
        fc.constantFrom('\n', '\n\n'),
        async (written, letters, label, number, between, gap) => {
          const text = written.map(({ text, options, correctIndex, explanation }, at) =>
            [
              `${number.replace('#', `${at + 1}`)} ${text}`,
              options
                .map((option, index) => `${label.replace('#', letters[index])} ${option}`)
                .join(between),
              `Ans: ${letters[correctIndex]}`,
              `Explanation: ${explanation}`,
            ].join('\n'),
          );
          expect((await paste(text.join(gap))).map(essentials)).toEqual(written);
        },
      ),
      { seed: 5, numRuns: 200 },
    ));

  it('is read or refused with its own cause, never with a crash', () => {
    const piece = fc.constantFrom(
      ...[
        '1.',
        '2)',
        '১।',
        'a)',
        'b)',
        'c)',
        'd)',
        'ক.',
        '(খ)',
        'Ans:',
        'ব্যাখ্যা:',
        'উত্তরমালা',
        'উদ্দীপক:',
        'উপরের উদ্দীপকের আলোকে প্রশ্নের উত্তর দাও',
        '[DU 19-20]',
        '\\frac{',
        '}',
        '$',
        '✔',
        'x',
        ' ',
        ' ',
        '\n',
        '\n',
        '\n\n',
        '\t',
      ],
    );
    return fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 60, size: 'max' }), async (pieces) => {
        const outcome = await read(pieces.join('')).catch((error) => error);
        if (outcome instanceof Refusal)
          expect(['empty', 'no-questions']).toContain(outcome.problem.code);
        else expect(outcome.questions.length).toBeGreaterThan(0);
      }),
      { seed: 5, numRuns: 1000 },
    );
  });
});
