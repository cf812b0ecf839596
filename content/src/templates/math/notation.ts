import type { Random } from '@medha/core/random';

import { frac } from '../kit/numbers';

export type Point = readonly [x: number, y: number];

export const tex = String.raw;

/** A tag for a formula with its dollar signs. Backslashes need no doubling. */
export const f = (source: TemplateStringsArray, ...values: (string | number)[]): string =>
  `$${String.raw(source, ...values)}$`;

export const steps = (...lines: string[]): string => lines.join('\n');

/** LaTeX for a rational number held as a float, found by continued fractions. */
export function ratio(value: number): string {
  let [top, bottom, lastTop, lastBottom] = [Math.floor(value), 1, 1, 0];
  let rest = value - top;
  while (Math.abs(value - top / bottom) > 1e-11 * Math.max(1, Math.abs(value))) {
    const whole = Math.floor(1 / rest + 1e-7);
    rest = 1 / rest - whole;
    [top, lastTop] = [whole * top + lastTop, top];
    [bottom, lastBottom] = [whole * bottom + lastBottom, bottom];
  }
  return frac(top, bottom);
}

export const showRatio = (value: number): string => f`${ratio(value)}`;

/** LaTeX for the square root of a whole number, with its square factors taken out. */
export function surd(square: number): string {
  let outside = Math.floor(Math.sqrt(square));
  while (outside > 1 && square % outside ** 2 !== 0) outside--;
  if (outside ** 2 === square) return `${outside}`;
  return tex`${outside > 1 ? outside : ''}\sqrt{${square / outside ** 2}}`;
}

/** A number that follows an operator or takes a power: in brackets if it is negative. */
export const operand = (value: number): string => (value < 0 ? `(${value})` : `${value}`);

export const point = ([x, y]: Point): string => `(${x}, ${y})`;

export const nonZero = (random: Random, size: number): number =>
  random.int(1, size) * random.oneOf([1, -1]);

/** The whole numbers from `from` to `to`, both included. */
export const range = (from: number, to: number): number[] =>
  Array.from({ length: to - from + 1 }, (_, at) => from + at);

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

export const factorial = (n: number): number => (n < 2 ? 1 : n * factorial(n - 1));

export const choose = (n: number, r: number): number =>
  r < 0 || r > n ? 0 : Math.round(factorial(n) / factorial(r) / factorial(n - r));

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The legs and hypotenuse of a right triangle with whole sides, the legs in either order. */
export function rightTriangle(random: Random, longest: number): [number, number, number] {
  const triangles = [
    [3, 4, 5],
    [5, 12, 13],
    [8, 15, 17],
    [7, 24, 25],
    [20, 21, 29],
    [9, 40, 41],
  ] as const;
  const [a, b, c] = random.oneOf(triangles.filter((sides) => sides[2] <= longest));
  return random.oneOf([true, false]) ? [a, b, c] : [b, a, c];
}
