const ring = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

const bubble = (x: number, y: number): string => ring(x, y, 22) + ring(x, y, 15.5);

const TICK = 'M62.5 25.5l4.2-4.2 5.3 5.3 11.3-11.3 4.2 4.2-15.5 15.5z';

/** An answer sheet's four bubbles, one of them ticked: an even-odd path in a 100 by 100 box. */
export const MARK_PATH = bubble(25, 25) + bubble(25, 75) + bubble(75, 75) + ring(75, 25, 22) + TICK;
