import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** A whole number from `min` to `max`, both included. */
  int(min: number, max: number): number;
  oneOf<T>(items: readonly T[]): T;
  shuffle<T>(items: readonly T[]): T[];
  /** `count` items without repeats, or all of them if there are fewer. */
  sample<T>(items: readonly T[], count: number): T[];
}

export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds give alike first outputs until the generator has jumped.
  generator.jump();
  const int = (min: number, max: number): number => uniformInt(generator, min, max);
  const sample = <T>(items: readonly T[], count: number): T[] => {
    const pool = [...items];
    const size = Math.min(count, pool.length);
    for (let at = 0; at < size; at++) {
      const other = int(at, pool.length - 1);
      [pool[at], pool[other]] = [pool[other]!, pool[at]!];
    }
    return pool.slice(0, size);
  };
  return {
    int,
    sample,
    oneOf: (items) => items[int(0, items.length - 1)]!,
    shuffle: (items) => sample(items, items.length),
  };
}
