import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formulasIn, hasBareLatex, splitMarkup } from '../markup';
import { cleanText, comparableText, searchableText } from '../normalise';

const marked = fc.string({
  unit: fc.constantFrom(
    '$',
    '$$',
    '\\',
    '\\$',
    '*',
    '**',
    '{',
    '}',
    '\\ce{',
    ' ',
    '\n',
    '5',
    'x',
    'ক',
  ),
  maxLength: 40,
});

test('splits text, bold and formulas', () => {
  expect(splitMarkup('**বেগ** $v = at$ আর \\ce{H2O}')).toEqual([
    { kind: 'text', text: 'বেগ', bold: true },
    { kind: 'text', text: ' ', bold: false },
    { kind: 'formula', tex: 'v = at' },
    { kind: 'text', text: ' আর ', bold: false },
    { kind: 'formula', tex: '\\ce{H2O}' },
  ]);
});

test.each(['It costs $5 and $10.', 'Only $5', '2 ** 3', '<script> 1 < 2', '$ $'])(
  '%s stays text',
  (text) => expect(splitMarkup(text)).toEqual([{ kind: 'text', text, bold: false }]),
);

test('finds LaTeX only outside formulas', () => {
  expect(hasBareLatex('\\frac{1}{2}')).toBe(true);
  expect(hasBareLatex('$\\frac{1}{2}$ and ___')).toBe(false);
  expect(formulasIn('$$x$$ costs \\$5')).toEqual(['x']);
});

test('splitting loses nothing but marks', () => {
  const unmarked = (text) => text.replace(/[$*\\\s]/g, '');
  fc.assert(
    fc.property(marked, (source) => {
      const kept = splitMarkup(source).map((span) => span.text ?? span.tex);
      expect(kept).not.toContain('');
      expect(unmarked(kept.join(''))).toBe(unmarked(source));
    }),
    { seed: 3, numRuns: 5000 },
  );
});

test('Bangla compares equal however it was typed', () => {
  expect(comparableText('সম\u09df')).toBe(comparableText('সম\u09af\u09bc'));
  expect(cleanText('ক\u09be\u09c7ন')).toBe('ক\u09cbন');
  expect(searchableText('DNA  ১২')).toBe('dna 12');
  expect(cleanText('x²')).toBe('x²');
});

test('cleaning twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(cleanText(cleanText(text))).toBe(cleanText(text));
      expect(cleanText(text)).not.toContain('\0');
    }),
    { seed: 4 },
  );
});
