import { mergeEdits } from '../mergeEdits';
import { typedNumber } from '../typedNumber';

test('two edits of a record are joined, and only a field changed differently clashes', () => {
  const base = { mine: 'a', theirs: 'a', alike: 'a', both: ['a'], neither: null };
  const mine = { ...base, mine: 'm', alike: 'x', both: ['m'] };
  const theirs = { ...base, theirs: 't', alike: 'x', both: ['t'] };
  expect(mergeEdits(base, mine, theirs)).toEqual({
    merged: { mine: 'm', theirs: 't', alike: 'x', both: ['m'], neither: null },
    clashes: ['both'],
  });
});

test('a number is read in either script, and nothing else is taken for one', () => {
  expect(['২০১৯', ' ০.২৫ ', '.5', ''].map(typedNumber)).toEqual([2019, 0.25, 0.5, null]);
  for (const text of ['1e3', '0x10', '1,5', '2019-20', 'ক']) expect(typedNumber(text)).toBeNaN();
});
