import { XMLSerializer } from '@xmldom/xmldom';
import type { Unzipped } from 'fflate';

import { LOST_EQUATION, LOST_PICTURE } from '../cleaning/pictures';
import { elementsIn, parseXml, partText } from '../zip';
import { automaticLabels } from './numbering';

export const WORD_DOCUMENT = 'word/document.xml';

/** Writes into the document, as plain runs, what mammoth would drop without a trace. */
export function spellOut(parts: Unzipped): Buffer<ArrayBuffer> {
  const read = (name: string): Document => parseXml(partText(parts, name));
  const tree = read(WORD_DOCUMENT);
  const textOf = (text: string): Element => {
    const element = tree.createElement('w:t');
    element.textContent = text;
    return element;
  };
  const runOf = (text: string): Element => {
    const run = tree.createElement('w:r');
    run.appendChild(textOf(text));
    return run;
  };
  const replace = (old: Element, by: Element): unknown => old.parentNode?.replaceChild(by, old);

  // An equation's characters help the editor to type it again, though its layout is gone.
  for (const tag of ['m:oMathPara', 'm:oMath']) {
    for (const equation of elementsIn(tree, tag)) {
      const characters = elementsIn(equation, 'm:t').map((text) => text.textContent);
      replace(equation, runOf(`${LOST_EQUATION}: ${characters.join(' ')}]`));
    }
  }
  for (const embedded of elementsIn(tree, 'w:object'))
    replace(embedded, textOf(`${LOST_EQUATION}]`));
  for (const drawing of [...elementsIn(tree, 'w:drawing'), ...elementsIn(tree, 'w:pict')]) {
    const isRead = ['a:blip', 'v:imagedata', 'w:txbxContent'].some(
      (tag) => elementsIn(drawing, tag).length > 0,
    );
    if (!isRead) replace(drawing, textOf(LOST_PICTURE));
  }

  const labelOf = automaticLabels(read('word/numbering.xml'), read('word/styles.xml'));
  for (const paragraph of elementsIn(tree, 'w:p')) {
    const [properties] = elementsIn(paragraph, 'w:pPr');
    const label = properties?.parentNode === paragraph && labelOf(properties);
    if (label) paragraph.insertBefore(runOf(`${label} `), properties.nextSibling);
  }
  return Buffer.from(new XMLSerializer().serializeToString(tree));
}
