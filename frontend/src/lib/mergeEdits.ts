export const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/**
 * Joins two edits of one record, field by field. Where both changed a field, and differently, mine
 * is kept and the field is named.
 */
export function mergeEdits<Values extends object>(
  base: Values,
  mine: Values,
  theirs: Values,
): { merged: Values; clashes: (keyof Values)[] } {
  const merged = { ...theirs };
  const clashes: (keyof Values)[] = [];
  for (const field of Object.keys(theirs) as (keyof Values)[]) {
    if (isSame(mine[field], base[field])) continue;
    merged[field] = mine[field];
    if (!isSame(theirs[field], base[field]) && !isSame(theirs[field], mine[field]))
      clashes.push(field);
  }
  return { merged, clashes };
}
