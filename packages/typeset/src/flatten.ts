import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { Formula, Typeset } from '@medha/core/text/formula';

import { glyphOf } from './glyphs';

/** MathJax only moves and scales. */
interface Placement {
  scaleX: number;
  scaleY: number;
  x: number;
  y: number;
}

type Edges = [left: number, bottom: number, right: number, top: number];

const LINE_WIDTH = 60;

const numbersIn = (text: unknown): number[] =>
  (String(text).match(/-?[\d.]+(e-?\d+)?/g) ?? []).map(Number);

const moved = (at: Placement, x: number, y: number): Placement => ({
  ...at,
  x: at.x + x * at.scaleX,
  y: at.y + y * at.scaleY,
});

function transformed(outer: Placement, transform: string): Placement {
  let at = outer;
  for (const [, kind, values] of transform.matchAll(/(\w+)\(([^)]*)\)/g)) {
    const [first = 0, second] = numbersIn(values);
    if (kind === 'translate') at = moved(at, first, second ?? 0);
    else if (kind !== 'scale') throw new Error('This formula cannot be drawn');
    else at = { ...at, scaleX: at.scaleX * first, scaleY: at.scaleY * (second ?? first) };
  }
  return at;
}

function onPage(at: Placement, [left, bottom, right, top]: Edges): Edges {
  const [from, to] = [moved(at, left, bottom), moved(at, right, top)];
  const [xs, ys] = [
    [from.x, to.x],
    [from.y, to.y],
  ];
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

/** Reduces MathJax's SVG tree to placed glyphs and rules. */
export function flatten(svg: LiteElement): { formula: Formula; glyphs: Typeset['glyphs'] } {
  const layers = new Map<string, Formula[3][number]>();
  const rules: number[] = [];
  const glyphs: Typeset['glyphs'] = {};
  const addRule = ([left, bottom, right, top]: Edges): void => {
    rules.push(...[left, bottom, right - left, top - bottom].map(Math.round));
  };
  const addLine = (at: Placement, x1: number, y1: number, x2: number, y2: number): void => {
    const half = LINE_WIDTH / 2;
    addRule(onPage(at, [x1 - half, y1 - half, x2 + half, y2 + half]));
  };

  const addGlyph = (path: string, at: Placement, clip?: Edges): void => {
    const { id, outline, box } = glyphOf(path);
    if (clip) {
      // The clipped middle of a stretched bracket or arrow is a plain bar.
      const bar = onPage(at, [box.left, box.bottom, box.right, box.top]);
      addRule(bar.map((edge, side) => Math[side < 2 ? 'max' : 'min'](edge, clip[side]!)) as Edges);
      return;
    }
    const [scaleX, scaleY] = [Number(at.scaleX.toFixed(3)), Number(at.scaleY.toFixed(3))];
    const layer = layers.get(`${scaleX} ${scaleY}`) ?? [scaleX, scaleY];
    layers.set(`${scaleX} ${scaleY}`, layer);
    layer.push(id, Math.round(at.x / scaleX), Math.round(at.y / scaleY));
    glyphs[id] = outline;
  };

  const visit = (node: LiteElement, outer: Placement, outerClip?: Edges): void => {
    const { attributes = {}, kind } = node;
    const read = (name: string): number => Number(attributes[name] ?? 0);
    let at = transformed(outer, attributes.transform ?? '');
    let clip = outerClip;
    const [x, y] = [read('x'), read('y')];
    const [right, top] = [x + read('width'), y + read('height')];
    if (kind === 'path' && attributes.d) addGlyph(attributes.d, at, clip);
    else if (kind === 'line') addLine(at, read('x1'), read('y1'), read('x2'), read('y2'));
    else if (kind === 'rect' && (attributes.fill === 'none' || attributes['data-frame'])) {
      for (const edge of [y, top]) addLine(at, x, edge, right, edge);
      for (const edge of [x, right]) addLine(at, edge, y, edge, top);
    } else if (kind === 'rect') addRule(onPage(at, [x, y, right, top]));
    else if (kind === 'svg') {
      const [viewX = 0, viewY = 0] = numbersIn(attributes.viewBox);
      clip = onPage(at, [x, y, right, top]);
      at = moved(at, x - viewX, y - viewY);
    }
    for (const child of node.children ?? []) visit(child as LiteElement, at, clip);
  };

  const [, top = 0, width, height = 0] = numbersIn(svg.attributes.viewBox);
  if (width === undefined) throw new Error('Numbered or multi-line equations are not supported');
  for (const child of svg.children) {
    visit(child as LiteElement, { scaleX: 1, scaleY: -1, x: 0, y: 0 });
  }
  const size = [width, -top, height + top].map(Math.round) as [number, number, number];
  return { formula: [...size, [...layers.values()], rules], glyphs };
}
