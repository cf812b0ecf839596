import { calculation } from '../kit/calculation';
import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, radians, ratio, rightTriangle, showRatio, steps, surd, tex } from './notation';

const sumFormula = calculation({
  id: 'math1-07-sum-formula',
  chapterId: 'math1-07',
  difficulty: 'medium',
  pick(random) {
    const [[p, q, r], [s, t, u]] = [rightTriangle(random, 13), rightTriangle(random, 29)];
    if (r === u || r * u > 225) return null;
    return {
      sinA: p / r,
      cosA: q / r,
      sinB: s / u,
      cosB: t / u,
      sine: random.oneOf([true, false]),
      sign: random.oneOf([1, -1]),
    };
  },
  answer: ({ sinA, cosA, sinB, cosB, sine, sign }) =>
    sine ? sinA * cosB + sign * cosA * sinB : cosA * cosB - sign * sinA * sinB,
  slips: ({ sinA, cosA, sinB, cosB }) => [
    sinA * cosB + cosA * sinB,
    sinA * cosB - cosA * sinB,
    cosA * cosB + sinA * sinB,
    cosA * cosB - sinA * sinB,
  ],
  holds: ({ sinA, cosB, sine, sign }, value) =>
    near((sine ? Math.sin : Math.cos)(Math.asin(sinA) + sign * Math.acos(cosB)), value),
  show: showRatio,
  write({ sinA, cosA, sinB, cosB, sine, sign }, answer) {
    const [same, opposite] = sign > 0 ? ['+', '-'] : ['-', '+'];
    const asked = f`${sine ? tex`\sin` : tex`\cos`}(A ${same} B)`;
    const rule = sine
      ? f`\sin A\cos B ${same} \cos A\sin B`
      : f`\cos A\cos B ${opposite} \sin A\sin B`;
    const [first, second] = [f`\sin A = ${ratio(sinA)}`, f`\cos B = ${ratio(cosB)}`];
    const products = sine
      ? `${ratio(sinA * cosB)} ${same} ${ratio(cosA * sinB)}`
      : `${ratio(cosA * cosB)} ${opposite} ${ratio(sinA * sinB)}`;
    return {
      text: [
        `A ও B সূক্ষ্মকোণ, ${first} এবং ${second} হলে ${asked} কত?`,
        `A and B are acute, ${first} and ${second}. What is ${asked}?`,
      ],
      explanation: [
        `${asked} = ${rule}। সূক্ষ্মকোণ বলে A ও B-এর সব অনুপাত ধনাত্মক।`,
        `${asked} = ${rule}. A and B are acute, so all their ratios are positive.`,
      ],
      detail: steps(
        f`\cos A = ${ratio(cosA)},\ \sin B = ${ratio(sinB)}`,
        rule,
        f`= ${products} = ${ratio(answer)}`,
      ),
    };
  },
});

const cosineRule = numeric({
  id: 'math1-07-cosine-rule',
  chapterId: 'math1-07',
  difficulty: 'medium',
  pick(random) {
    const [b, c] = [random.int(2, 10), random.int(2, 10)];
    return b === c ? null : { b, c, degrees: random.oneOf([60, 120]) };
  },
  // Values are the squares of the side.
  answer: ({ b, c, degrees }) => b * b + c * c + (degrees === 60 ? -b * c : b * c),
  slips: ({ b, c, degrees }, square) => [
    2 * (b * b + c * c) - square,
    b * b + c * c,
    (degrees === 60 ? b - c : b + c) ** 2,
    (degrees === 60 ? b + c : b - c) ** 2,
    Math.abs(b * b - c * c),
    b * c,
    2 * (b * b + c * c),
    2 * square,
  ],
  holds: ({ b, c, degrees }, square) =>
    near(
      Math.hypot(b * Math.cos(radians(degrees)) - c, b * Math.sin(radians(degrees))) ** 2,
      square,
    ),
  show: (square) => f`${surd(square)}`,
  write({ b, c, degrees }, square) {
    const rule = f`a^2 = b^2 + c^2 - 2bc\cos A`;
    return {
      text: [
        `ABC ত্রিভুজে b = ${b}, c = ${c} এবং A = ${degrees}° হলে a কত?`,
        `In triangle ABC, b = ${b}, c = ${c} and A = ${degrees}°. What is a?`,
      ],
      explanation: [
        `দুই বাহু ও অন্তর্ভুক্ত কোণ জানা থাকলে কোসাইন সূত্র খাটে: ${rule}।`,
        `Two sides and the angle between them call for the cosine rule: ${rule}.`,
      ],
      detail: steps(
        f`\cos ${degrees}^\circ = ${ratio(degrees === 60 ? 0.5 : -0.5)}`,
        f`a^2 = ${b * b} + ${c * c} ${degrees === 60 ? '-' : '+'} ${b * c} = ${square}`,
        f`a = ${surd(square)}`,
      ),
    };
  },
});

export const compoundAngles: Template[] = [sumFormula, cosineRule];
