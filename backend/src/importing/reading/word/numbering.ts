import { toBanglaDigits } from '@medha/core/text/normalise';

import { elementsIn } from '../zip';

const valueIn = (parent: Element | undefined, tag: string): string | undefined =>
  elementsIn(parent, tag)[0]?.getAttribute('w:val') ?? undefined;

const byAttribute = (elements: Element[], name: string): Map<string | undefined, Element> =>
  new Map(elements.map((element) => [element.getAttribute(name) ?? '', element]));

const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];
const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const BANGLA = 'কখগঘঙচছজঝঞ';

function numeral(count: number, level: Element | undefined): string | undefined {
  const formats = elementsIn(level, 'w:numFmt');
  const custom = formats.map((format) => format.getAttribute('w:format')).join('');
  if (custom.includes('ক')) return BANGLA[count - 1];
  if (custom.includes('১')) return toBanglaDigits(String(count));
  switch (formats[0]?.getAttribute('w:val')) {
    case 'lowerLetter':
      return LATIN[count - 1];
    case 'upperLetter':
      return LATIN[count - 1]?.toUpperCase();
    case 'lowerRoman':
    case 'upperRoman':
      return ROMAN[count - 1];
    case 'hindiVowels':
    case 'hindiConsonants':
      return BANGLA[count - 1];
    default:
      return undefined;
  }
}

/**
 * Word stores no automatic number, and mammoth reports only that a paragraph has one. The function
 * returned gives each paragraph's label as Word shows it, when called in the document's order.
 */
export function automaticLabels(
  numbering: Document,
  styles: Document,
): (properties?: Element) => string {
  const definitions = byAttribute(elementsIn(numbering, 'w:abstractNum'), 'w:abstractNumId');
  const lists = byAttribute(elementsIn(numbering, 'w:num'), 'w:numId');
  const styleById = byAttribute(elementsIn(styles, 'w:style'), 'w:styleId');
  const counters = new Map<Element, number[]>();
  const restarted = new Set<Element>();

  return (properties) => {
    const style = styleById.get(valueIn(properties, 'w:pStyle'));
    const list = lists.get(valueIn(properties, 'w:numId') ?? valueIn(style, 'w:numId'));
    const definition = definitions.get(valueIn(list, 'w:abstractNumId'));
    if (!list || !definition) return '';
    const depth = Math.min(
      8,
      Number(valueIn(properties, 'w:ilvl') ?? valueIn(style, 'w:ilvl')) || 0,
    );
    const levels = byAttribute(
      [...elementsIn(definition, 'w:lvl'), ...elementsIn(list, 'w:lvl')],
      'w:ilvl',
    );
    const level = levels.get(String(depth));
    if (valueIn(level, 'w:numFmt') === 'bullet') return '';

    // Lists of one definition share their count, unless one asks to start again.
    const counts = (counters.get(definition) ?? []).slice(0, depth + 1);
    const override = byAttribute(elementsIn(list, 'w:lvlOverride'), 'w:ilvl').get(String(depth));
    const restart = override && !restarted.has(override) && valueIn(override, 'w:startOverride');
    if (override) restarted.add(override);
    const previous = counts[depth];
    counts[depth] = restart
      ? Number(restart)
      : previous === undefined
        ? Number(valueIn(level, 'w:start') ?? 1)
        : previous + 1;
    counters.set(definition, counts);

    return (valueIn(level, 'w:lvlText') ?? '').replace(/%(\d)/g, (_, place: string) => {
      const count = counts[Number(place) - 1] ?? 1;
      return numeral(count, levels.get(String(Number(place) - 1))) ?? String(count);
    });
  };
}
