import { hash } from 'node:crypto';

import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { figures } from './tables';

export const figureIdOf = (data: Buffer): string => hash('sha256', data, 'base64url').slice(0, 22);

export async function saveFigure(db: Db, mediaType: string, data: Buffer): Promise<string> {
  const id = figureIdOf(data);
  await db.insert(figures).values({ id, mediaType, data }).onConflictDoNothing();
  return id;
}

/** Data URIs by id. Drawn as images, where a script in an SVG cannot run. */
export async function figureUris(db: Db, ids: string[]): Promise<Record<string, string>> {
  if (ids.length === 0) return {};
  const rows = await db.select().from(figures).where(isAnyOf(figures.id, ids));
  return Object.fromEntries(
    rows.map(({ id, mediaType, data }) => [
      id,
      `data:${mediaType};base64,${data.toString('base64')}`,
    ]),
  );
}
