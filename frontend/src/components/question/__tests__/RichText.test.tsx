import { splitMarkup } from '@medha/core/text/markup';
import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { ScrollView } from 'react-native';

import { linesOf, wordsOf } from '../lines';
import { RichText } from '../RichText';

const formula = (width) => [width, 700, 200, [[1, 1, 'x', 0, 0]], []];
const typeset = { formulas: { x: formula(500), long: formula(30_000) }, glyphs: { x: 'h9v9z' } };

test('text without a formula is one node', () => {
  render(<RichText text={'এক **দুই**\nতিন'} />);
  expect(screen.toJSON().type).toBe('Text');
  expect(screen.root).toHaveTextContent('এক দুই তিন');
});

test('only a wide formula scrolls, and one that was not typeset shows its source', () => {
  render(<RichText text="$x$ ও $long$, $constructor$" typeset={typeset} />);
  expect(screen.UNSAFE_getAllByType(ScrollView)).toHaveLength(1);
  expect(screen.getByText('constructor')).toBeTruthy();
  expect(screen.getByLabelText('x ও long, constructor')).toBeTruthy();
});

test('punctuation stays with its formula', () => {
  expect(wordsOf(splitMarkup('মান ($x$)। তাই')).map((word) => word.length)).toEqual([1, 3, 1]);
});

test('cutting into lines and words loses only repeated spaces', () => {
  const source = (spans) => spans.map((span) => span.text ?? `[${span.tex}]`).join('');
  const piece = fc.constantFrom('ক', 'a', ' ', '\n', '$x$', '**', '$', '।');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      const spans = splitMarkup(pieces.join(''));
      const lines = linesOf(spans).map((line) => source(wordsOf(line).flat()));
      const tidy = (text) => text.replace(/[ \u00a0]+/g, ' ');
      expect(tidy(lines.join('\n'))).toBe(tidy(source(spans)));
    }),
    { seed: 7 },
  );
});
