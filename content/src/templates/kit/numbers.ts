/** Equal but for rounding error, at any magnitude. */
export const near = (a: number, b: number, tolerance = 1e-6): boolean =>
  Math.abs(a - b) <= tolerance * Math.max(Math.abs(a), Math.abs(b)) ||
  (a * b === 0 && Math.abs(a - b) < 1e-9);

/** Four significant figures, without float noise. */
export const num = (value: number): string =>
  String(Number.isInteger(value) ? value : Number(value.toPrecision(4)));

/** LaTeX in powers of ten. */
export function sci(value: number): string {
  const [mantissa, power] = value.toExponential(3).split('e').map(Number);
  return power === 0 ? `${mantissa}` : `${mantissa} \\times 10^{${power}}`;
}

export const gcd = (a: number, b: number): number => (b === 0 ? Math.abs(a) : gcd(b, a % b));

/** LaTeX for a ratio of whole numbers, in lowest terms. */
export function frac(top: number, bottom: number): string {
  const divisor = gcd(top, bottom);
  const [p, q] = [Math.abs(top / divisor), Math.abs(bottom / divisor)];
  return `${top * bottom < 0 ? '-' : ''}${q === 1 ? p : `\\frac{${p}}{${q}}`}`;
}

/** LaTeX for a sum such as `[2, 'x^2'], [-1, 'x'], [0, '']`, without 1x, 0x or + -. */
export function terms(...parts: (readonly [coefficient: number, symbol: string])[]): string {
  const written = parts
    .filter(([coefficient]) => coefficient !== 0)
    .map(([coefficient, symbol], at) => {
      const size = Math.abs(coefficient) === 1 && symbol ? '' : num(Math.abs(coefficient));
      const sign = coefficient < 0 ? '-' : at > 0 ? '+' : '';
      return `${sign}${at > 0 ? ' ' : ''}${size}${symbol}`;
    });
  return written.join(' ') || '0';
}

/** Simpson's rule, for checking a key by another route. */
export function integrate(f: (x: number) => number, from: number, to: number): number {
  const steps = 200;
  const width = (to - from) / steps;
  let sum = f(from) + f(to);
  for (let step = 1; step < steps; step++) sum += f(from + step * width) * (step % 2 ? 4 : 2);
  return (sum * width) / 3;
}

export const slopeAt = (f: (x: number) => number, x: number): number =>
  (f(x + 1e-5) - f(x - 1e-5)) / 2e-5;
