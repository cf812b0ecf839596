import { EDITING_LIMITS, FIGURE_TYPES } from '@medha/core/editing/wire';
import { DOMParser } from '@xmldom/xmldom';
import { imageDimensionsFromData } from 'image-dimensions';

import { Problem } from '../http/problem';

const refusal = (figure: string): Problem => Problem.invalid({ figure });
const NOT_A_PICTURE = 'Use a PNG, JPEG, WebP or SVG picture';

const ACTIVE_ELEMENTS = ['script', 'foreignObject'];
const OUTSIDE_STYLE = /@import|url\(\s*(?!['"]?#|\s)/i;

/** A figure is drawn offline, so it must be whole in itself and do nothing but be drawn. */
function reachesOut(element: Element): boolean {
  if (ACTIVE_ELEMENTS.includes(element.localName)) return true;
  if (element.localName === 'style' && OUTSIDE_STYLE.test(element.textContent ?? '')) return true;
  return Array.from(element.attributes).some(
    ({ localName, value }) =>
      /^on/i.test(localName) ||
      OUTSIDE_STYLE.test(value) ||
      (localName === 'href' && !value.startsWith('#')),
  );
}

function checkSvg(source: string): void {
  const errorHandler = (): never => {
    throw refusal(NOT_A_PICTURE);
  };
  if (/<!ENTITY/.test(source)) errorHandler();
  const svg = new DOMParser({ errorHandler }).parseFromString(source, 'image/svg+xml');
  const root = svg.documentElement;
  if (root?.localName !== 'svg' || root.namespaceURI !== 'http://www.w3.org/2000/svg')
    errorHandler();
  if (Array.from(svg.getElementsByTagName('*')).some(reachesOut)) {
    throw refusal('An SVG may not hold scripts, links or other files');
  }
}

/** The media type that the bytes really have, whatever the sender called them. */
export function figureTypeOf(data: Buffer): string {
  // A copy: the library reads from the start of the underlying memory, which Node pools.
  const picture = imageDimensionsFromData(new Uint8Array(data));
  if (!picture) {
    checkSvg(new TextDecoder().decode(data));
    return 'image/svg+xml';
  }
  const mediaType = `image/${picture.type}`;
  if (!FIGURE_TYPES.includes(mediaType)) throw refusal(NOT_A_PICTURE);
  if (Math.max(picture.width, picture.height) > EDITING_LIMITS.figureSide) {
    throw refusal('A picture may be at most 4096 pixels a side');
  }
  return mediaType;
}
