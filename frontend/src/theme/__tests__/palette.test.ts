import { DARK, LIGHT } from '../palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('%s text reads at 4.5:1 on every ground', (_name, colors) => {
  const hues = Object.values(colors).filter((value) => typeof value === 'object');
  const inks = [colors.text, colors.secondary, colors.muted, ...hues.map((hue) => hue.text)];
  const grounds = [colors.page, colors.card, colors.raised, ...hues.map((hue) => hue.soft)];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...[colors.brand.fill, ...inks].map((ground) => [colors.onFill, ground]),
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
