import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import { MathJaxNewcmFont } from '@mathjax/mathjax-newcm-font/js/svg.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/accents.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/arrows.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/calligraphic.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/double-struck.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/fraktur.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/latin.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/latin-i.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/marrows.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/math.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/script.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/shapes.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/symbols.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/variants.js';
import type { LiteDocument } from '@mathjax/src/js/adaptors/lite/Document.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { LiteText } from '@mathjax/src/js/adaptors/lite/Text.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

import { shapeBangla } from './bangla';

type Box = { w: number; h: number; d: number };

/** Stock MathJax leaves Bangla to the viewer's fonts; this shapes it and emits outlines. */
class OutlinedSvg extends SVG<LiteElement, LiteText, LiteDocument> {
  override unknownText(text: string): LiteElement {
    const outlines = shapeBangla(text).glyphs.map(({ path, x, y }) =>
      this.svg('path', { d: path, transform: `translate(${x},${y})` }),
    );
    return this.svg('g', {}, outlines);
  }

  override measureTextNodeWithCache(_node: LiteElement, text: string): Box {
    return { w: shapeBangla(text).width / 1000, h: 0.85, d: 0.25 };
  }
}

// The alphabets that exams use are imported above, so there is nothing left to load on demand.
mathjax.asyncLoad = (): void => {};
mathjax.asyncIsSynchronous = true;

RegisterHTMLHandler(liteAdaptor());

const input = new TeX({
  packages: ['base', 'ams', 'mhchem'],
  formatError: (_jax: unknown, error: { message: string }) => {
    throw new Error(error.message);
  },
});

const output = new OutlinedSvg({
  fontData: MathJaxNewcmFont,
  fontCache: 'none',
  linebreaks: { inline: false },
});
output.addExtension(MathJaxMhchemFontExtension);
// A labelled arrow, as in ->[heat], is looked up in the normal font and not in the extension's.
output.font.defineChars('normal', MathJaxMhchemFontExtension.chars!['-mhchem']!);

const page = mathjax.document('', { InputJax: input, OutputJax: output });

/** The `<svg>` of a formula. Throws with the cause when it does not parse. */
export function renderSvg(tex: string): LiteElement {
  input.reset();
  // A Bangla word is one run of text even where its author left out \text{}.
  const source = tex.replace(
    /\\(?:text\w*|mbox)\s*\{[^{}]*\}|([\u0980-\u09ff](?:[\u0980-\u09ff\u200c\u200d ]*[\u0980-\u09ff])?)/g,
    (whole, bare?: string) => (bare ? `{\\text{${bare}}}` : whole),
  );
  return (page.convert(source, { display: true }) as LiteElement).children[0] as LiteElement;
}
