import { formulaPaths, glyphIdsOf } from '@medha/core/text/formula';
import { expect, test } from 'vitest';

import { typeset } from '../index';

test('a fraction is two glyphs and a bar, above and below the baseline', () => {
  const { formula, glyphs } = typeset('\\frac{1}{2}');
  const [width, ascent, depth, , rules] = formula;
  expect(glyphIdsOf(formula).sort()).toEqual(Object.keys(glyphs).sort());
  expect(glyphIdsOf(formula)).toHaveLength(2);
  expect(rules).toHaveLength(4);
  expect(Math.min(width, ascent, depth)).toBeGreaterThan(500);
  expect(formulaPaths(formula, glyphs)).toHaveLength(2);
});

test('Bangla forms its conjuncts, with or without \\text', () => {
  expect(glyphIdsOf(typeset('\\text{ক্ষ}').formula)).toHaveLength(1);
  expect(typeset('ক্ষ').glyphs).toEqual(typeset('\\text{ক্ষ}').glyphs);
});

test.each([
  '\\ce{CaCO3 ->[\\Delta] CaO + CO2 ^}',
  '\\ce{N2 + 3H2 <=>[Fe][500 K] 2NH3}',
  '\\ce{A <-[x] B <->[y] C}',
  'x \\in \\mathbb{R}',
  '\\begin{vmatrix}1&2\\\\3&4\\end{vmatrix}',
])('draws %s', (tex) => {
  expect(typeset(tex).problem).toBeUndefined();
});

test.each([
  ['\\frac{8}{2', /brace/],
  ['\\href{https://example.org}{x}', /Undefined/],
  ['\\DeclareMathOperator{\\sin}{cos}', /Definitions/],
  [`${'{'.repeat(30)}x${'}'.repeat(30)}`, /Nested/],
  ['x'.repeat(2000), /Longer/],
])('names what is wrong with a bad formula (%#)', (tex, cause) => {
  expect(typeset(tex).problem).toMatch(cause);
});
