import { expect, test } from 'vitest';

import { seededRandom } from '../../random';
import { cleanText } from '../../text/normalise';
import { mayShuffleOptions, optionOrderFor } from '../optionOrder';

const worded = (option = '৪', explanation = 'সূত্র থেকে পাই।') => ({
  options: ['১', '২', '৩', cleanText(option)],
  explanation: cleanText(explanation),
});

test.each([
  'উপরের সবগুলো',
  'ক ও খ',
  'কোনোটিই নয়',
  'কোনটিই না',
  'উভয়ই',
  'সবকটি',
  'All of the above',
  'None of these',
  'Both',
  'A and B',
  '(a) + (c)',
])('the option "%s" keeps the printed order', (option) =>
  expect(mayShuffleOptions(worded(option))).toBe(false),
);

test.each([
  'তাই উত্তর খ।',
  '(গ) ভুল',
  'অপশন B সঠিক',
  'দ্বিতীয় বিকল্পটি ভুল',
  'The answer is (c).',
  'Option 2 fails',
  'So B is correct',
  'The last option fits',
])('the solution "%s" keeps the printed order', (explanation) =>
  expect(mayShuffleOptions(worded('৪', explanation))).toBe(false),
);

test.each([
  ['কলকাতা', 'খনিজ লবণ ঘনত্ব বাড়ায়।'],
  ['Vitamin A', 'The answer depends on $f(a)$.'],
  ['i ও ii', 'তাই উত্তর ৪ মিটার।'],
])('"%s" with "%s" may be shuffled', (option, explanation) =>
  expect(mayShuffleOptions(worded(option, explanation))).toBe(true),
);

test('the English version counts too', () => {
  expect(mayShuffleOptions({ ...worded(), en: worded('None of the above') })).toBe(false);
});

test('an order holds each option once, and a paper keeps its own', () => {
  const random = seededRandom(3);
  const orders = Array.from({ length: 300 }, () => optionOrderFor(worded(), false, random));
  expect(new Set(orders.map(String)).size).toBe(24);
  expect(orders.every((order) => String(order.toSorted()) === '0,1,2,3')).toBe(true);
  expect(optionOrderFor(worded(), true, random)).toEqual([0, 1, 2, 3]);
});
