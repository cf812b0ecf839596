import { expect, it } from 'vitest';

import { codesOf, docxOf, paragraph, PICTURE, PNG, read, run } from './files';

const raised = (text) => run(text, '<w:vertAlign w:val="superscript"/>');
const lowered = (text) => run(text, '<w:vertAlign w:val="subscript"/>');
const ending = (...options) =>
  [
    ...options.map((option) => paragraph(option, 1)),
    paragraph('Ans: b'),
    paragraph('Explanation: Why'),
  ].join('');

it('keeps automatic numbers, scripts and a picture, and flags what is lost', async () => {
  const equation =
    '<m:oMath><m:f><m:num><m:r><m:t>1</m:t></m:r></m:num><m:den><m:r><m:t>2</m:t></m:r></m:den></m:f></m:oMath>';
  const { questions, figures } = await read(
    docxOf(
      paragraph(
        run('In the figure, what is ') + run('this', '<w:u w:val="single"/>') + run('?'),
        0,
      ),
      paragraph(PICTURE),
      ending(
        run('10') + raised('-') + raised('3'),
        run('H') + lowered('2') + run('O'),
        run('e') + raised('kx'),
        'z',
      ),
      paragraph(run('What is ') + equation + run('?'), 0),
      ending('w', 'x', 'y', 'z'),
      paragraph('Which shape?', 0),
      ending(PICTURE, 'x', 'y', 'z'),
    ),
    'paper.docx',
  );
  expect(questions.map(({ number }) => number)).toEqual([7, 8, 9]);
  expect(questions[0]).toMatchObject({
    text: 'In the figure, what is **this**?',
    options: ['10⁻³', 'H₂O', 'e${}^{kx}$', 'z'],
    correctIndex: 1,
  });
  expect(figures.get(questions[0].figureId).bytes).toEqual(PNG);
  expect(questions[1].text).toBe('What is [equation: 1 2]?');
  expect(questions.map(codesOf)).toEqual([[], ['lost-equation'], ['lost-picture']]);
});

it('reads a table with a header as a sheet, and options set out in a table', async () => {
  const table = (...rows) =>
    `<w:tbl>${rows.map((cells) => `<w:tr>${cells.map((cell) => `<w:tc>${paragraph(cell)}</w:tc>`).join('')}</w:tr>`).join('')}</w:tbl>`;
  const { questions } = await read(
    docxOf(
      paragraph('1. One?'),
      table(['(a) w', '(b) x'], ['(c) y', '(d) z']),
      table(['Question', 'A', 'B', 'C', 'D', 'Answer'], ['Two?', 'w', 'x', 'y', 'z', 'D']),
    ),
    'paper.docx',
  );
  expect(
    questions.map(({ text, options, correctIndex }) => [text, options.join(''), correctIndex]),
  ).toEqual([
    ['One?', 'wxyz', null],
    ['Two?', 'wxyz', 3],
  ]);
});
