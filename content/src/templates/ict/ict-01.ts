import { calculation } from '../kit/calculation';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';

const chapterId = 'ict-01';

const toDecimal = numeric({
  id: 'ict-01-to-decimal',
  chapterId,
  difficulty: 'easy',
  pick: (random) => ({ value: random.int(18, 250), base: random.oneOf([2, 8, 16]) }),
  answer: ({ value }) => value,
  slips: ({ value, base }) => [
    parseInt([...value.toString(base)].reverse().join(''), base),
    value + base,
    value - 1,
    value * 2,
    value - base,
    value + 1,
  ],
  holds: ({ value, base }, decimal) =>
    [...value.toString(base)].reduce((sum, digit) => sum * base + parseInt(digit, 16), 0) ===
    decimal,
  show: (value) => `${value}`,
  write({ value, base }) {
    const digits = value.toString(base).toUpperCase();
    const parts = [...digits].map(
      (digit, at) => parseInt(digit, 16) * base ** (digits.length - 1 - at),
    );
    return {
      text: [
        `$(\\mathrm{${digits}})_{${base}}$-এর দশমিক মান কত?`,
        `What is $(\\mathrm{${digits}})_{${base}}$ in decimal?`,
      ],
      explanation: [
        `ডান দিক থেকে স্থানীয় মান 1, ${base}, ${base ** 2}, …। প্রতিটি অঙ্ককে তার স্থানীয় মান দিয়ে গুণ করে যোগ করতে হয়।`,
        `From the right the places are worth 1, ${base}, ${base ** 2}, …. Multiply each digit by its place and add.`,
      ],
      detail: `${parts.join(' + ')} = ${value}`,
    };
  },
});

const byte = (value: number): string => (value & 255).toString(2).padStart(8, '0');

const twosComplement = calculation({
  id: 'ict-01-twos-complement',
  chapterId,
  difficulty: 'medium',
  pick: (random) => ({ size: random.int(5, 120) }),
  answer: ({ size }) => byte(~size + 1),
  slips: ({ size }) => [byte(~size), byte(128 + size), byte(size), byte(~size + 2)],
  holds: ({ size }, bits) => parseInt(bits, 2) + size === 256,
  show: (bits) => bits,
  write: ({ size }, bits) => ({
    text: [
      `8 বিটের 2-এর পরিপূরক পদ্ধতিতে −${size} কোনটি?`,
      `What is −${size} in 8-bit two’s complement?`,
    ],
    explanation: [
      `ধনাত্মক সংখ্যাটির সব বিট উল্টে 1 যোগ করতে হয়।`,
      `Invert every bit of the positive number, then add 1.`,
    ],
    detail: [
      `${size} = ${byte(size)}\nউল্টালে ${byte(~size)}\n1 যোগ করলে ${bits}`,
      `${size} = ${byte(size)}\nInverted: ${byte(~size)}\nPlus 1: ${bits}`,
    ],
  }),
});

export const templates: Template[] = [toDecimal, twosComplement];
