import { formulasOf, textsOf } from '@medha/core/questions/question';
import { hasBareLatex } from '@medha/core/text/markup';
import { typeset } from '@medha/typeset';
import { expect, test } from 'vitest';

import { templates } from '../templates';
import { instanceIdentity } from '../templates/kit/template';

const SEEDS = 1000;
const NONSENSE =
  /NaN|Infinity(?! )|\$undefined|\[object|\d\.\d{7}|\de[+-]\d\d|[+-] -\d|\{(term|fact|filled)\}/;

// Numbers do not change whether a formula parses, so each shape is typeset once.
const shapes = new Set();
const newShapes = (instance) =>
  formulasOf(instance).filter((tex) => {
    const shape = tex.replace(/-?\d+(\.\d+)?/g, '1');
    return !shapes.has(shape) && shapes.add(shape);
  });

function faultsOf(instance) {
  const faults = [];
  for (const { options } of [instance, instance.en ?? instance]) {
    if (new Set(options).size !== 4 || options.length !== 4) faults.push(options.join(' | '));
  }
  if (!instance.options[instance.correctIndex]) faults.push('no key');
  if (instance.en && /[\u0964\u0980-\u09ff]/.test(JSON.stringify(instance.en))) {
    faults.push('Bangla in the English version');
  }
  faults.push(...textsOf(instance).filter((text) => NONSENSE.test(text) || hasBareLatex(text)));
  faults.push(...newShapes(instance).filter((tex) => typeset(tex).problem));
  return faults;
}

// A calculation throws unless `holds`, its second route, accepts the key, and keeps only slips
// that `holds` rejects. So a draw that returns has exactly one right option.
test.each(templates)('template $id draws sound questions from 1,000 seeds', (template) => {
  const identities = new Set();
  for (let seed = 1; seed <= SEEDS; seed++) {
    const instance = template.draw(seed);
    const faults = faultsOf(instance);
    if (faults.length > 0) expect(faults, `seed ${seed}`).toEqual([]);
    identities.add(instanceIdentity(instance));
  }
  expect(identities.size, 'distinct questions').toBeGreaterThanOrEqual(25);
  expect(template.draw(7)).toEqual(template.draw(7));
  expect(template.id.startsWith(template.chapterId)).toBe(true);
});

test('the bank has at least 100 templates, each with an id of its own', () => {
  expect(new Set(templates.map(({ id }) => id)).size).toBe(templates.length);
  expect(templates.length).toBeGreaterThanOrEqual(100);
});
