import { AppFailure } from '@/lib/failure';

import { LOCALES } from '..';
import * as areas from '../areas';

const { bn, en } = LOCALES;

test('both languages of a phrase take the same values', () => {
  const valuesOf = (text) => [...new Set(text.match(/{{\w+}}/g))].sort().join();
  const differing = Object.values(areas)
    .flatMap(Object.values)
    .filter(([bangla, english]) => valuesOf(bangla) !== valuesOf(english));
  expect(differing).toEqual([]);
});

test('counts take the digits and the plural of the language', () => {
  expect(bn.t('common.questions', { count: 1 })).toBe('১টি প্রশ্ন');
  expect(en.t('common.questions', { count: 1 })).toBe('1 question');
  expect(en.t('common.questions', { count: 0 })).toBe('0 questions');
});

test("a user's text stays as it was typed", () => {
  const credit = '<b>5 {{credit}} $t(common.home) $&';
  expect(bn.t('question.credit', { credit })).toBe(`সূত্র: ${credit}`);
});

test('numbers are grouped in lakhs and keep two decimals', () => {
  expect(bn.format.number(160000)).toBe('১,৬০,০০০');
  expect([999, 1000, -0.25, 0.1 + 0.2, -0.001].map(en.format.number)).toEqual([
    '999',
    '1,000',
    '−0.25',
    '0.3',
    '0',
  ]);
});

test('dates are in Dhaka', () => {
  const moment = '2026-12-31T18:05:00Z';
  expect(en.format.dateTime(moment)).toBe('1 Jan, 12:05 am');
  expect(bn.format.date(moment, { year: true })).toBe('১ জানুয়ারি ২০২৭');
  expect(en.format.weekday(moment)).toBe('Fri');
  expect(bn.format.time('2027-01-01T15:00:00Z')).toBe('রাত ৯:০০');
});

test('a countdown rounds up and stops at zero; a duration gives its two largest units', () => {
  expect([1, -5000, 3_661_000].map(en.format.clock)).toEqual(['00:01', '00:00', '1:01:01']);
  expect([0, 59_600, 7_530_000, 90_000_000].map(en.format.duration)).toEqual([
    '0 s',
    '1 min',
    '2 h 5 min',
    '1 day 1 h',
  ]);
});

test("core's messages and failures are translated", () => {
  expect(bn.message('Fill this in')).toBe('এটি পূরণ করুন');
  expect(bn.failure(new AppFailure('conflict', 'An unknown sentence'))).toBe(
    bn.t('failure.conflict'),
  );
  expect(en.failure(new AppFailure('conflict', 'An unknown sentence'))).toBe('An unknown sentence');
  expect(en.failure(new Error('SQLITE_BUSY'))).toBe(en.t('failure.unknown'));
});
