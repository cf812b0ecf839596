import { hash } from 'node:crypto';
import { setImmediate as yieldToRequests } from 'node:timers/promises';

import { glyphIdsOf, type Formula, type Typeset } from '@medha/core/text/formula';

import { inChunks, letRequestsIn, ROWS_PER_READ } from '../db/bulk';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { formulas, glyphs } from './tables';

const FORMULAS_PER_WRITE = 200;

const hashOf = (tex: string): string => hash('sha1', tex, 'base64url');
const byKey = <T extends [string, unknown]>([a]: T, [b]: T): number => (a < b ? -1 : 1);

export interface Typesetting extends Typeset {
  /** Why a formula cannot be drawn, by its LaTeX. */
  problems: Map<string, string>;
}

export async function storeTypeset(db: Db, made: Typeset): Promise<void> {
  // Glyphs first, so that a stored formula is always whole; sorted, so that writers cannot deadlock.
  const glyphRows = Object.entries(made.glyphs)
    .sort(byKey)
    .map(([id, outline]) => ({ id, outline }));
  const rows = Object.entries(made.formulas)
    .map(([tex, formula]): [string, Formula] => [hashOf(tex), formula])
    .sort(byKey)
    .map(([texHash, formula]) => ({ texHash, formula }));
  if (glyphRows.length > 0) await db.insert(glyphs).values(glyphRows).onConflictDoNothing();
  for (const chunk of inChunks(rows, FORMULAS_PER_WRITE)) {
    await db.insert(formulas).values(chunk).onConflictDoNothing();
  }
}

async function typesetAndStore(
  db: Db,
  texts: string[],
  into: Map<string, Formula>,
  problems: Map<string, string>,
): Promise<void> {
  // MathJax takes half a second and 60 MB to load, which a server with built packs never needs.
  const { typeset } = await import('@medha/typeset');
  const outlines: Typeset['glyphs'] = {};
  const made: [string, Formula][] = [];
  for (const tex of texts) {
    const result = typeset(tex);
    if (result.problem !== undefined) problems.set(tex, result.problem);
    else {
      made.push([tex, result.formula]);
      Object.assign(outlines, result.glyphs);
    }
    await yieldToRequests();
  }
  await storeTypeset(db, { formulas: Object.fromEntries(made), glyphs: outlines });
  for (const [tex, formula] of made) into.set(hashOf(tex), formula);
}

/** Call outside a transaction: new formulas take about a millisecond each. */
export async function typesetAll(
  db: Db,
  texts: Iterable<string>,
  { storedOnly = false } = {},
): Promise<Typesetting> {
  const wanted = [...new Set(texts)].map((tex) => [tex, hashOf(tex)] as const);
  const problems = new Map<string, string>();
  if (wanted.length === 0) return { formulas: {}, glyphs: {}, problems };

  const known = new Map<string, Formula>();
  for (const chunk of inChunks(
    wanted.map(([, texHash]) => texHash),
    ROWS_PER_READ,
  )) {
    const stored = await db.select().from(formulas).where(isAnyOf(formulas.texHash, chunk));
    for (const { texHash, formula } of stored) known.set(texHash, formula);
    if (wanted.length > ROWS_PER_READ) await letRequestsIn();
  }
  const missing = wanted.filter(([, texHash]) => !known.has(texHash)).map(([tex]) => tex);
  for (const chunk of inChunks(storedOnly ? [] : missing, FORMULAS_PER_WRITE)) {
    await typesetAndStore(db, chunk, known, problems);
  }

  const glyphIds = [...new Set([...known.values()].flatMap(glyphIdsOf))];
  const outlines = await db.select().from(glyphs).where(isAnyOf(glyphs.id, glyphIds));
  return {
    formulas: Object.fromEntries(
      wanted
        .filter(([, texHash]) => known.has(texHash))
        .map(([tex, texHash]) => [tex, known.get(texHash)!]),
    ),
    glyphs: Object.fromEntries(outlines.map(({ id, outline }) => [id, outline])),
    problems,
  };
}
