import type { CatalogPaper } from './catalog';
import { examIdOf, EXAMS, type ExamFormat, type Track } from './exams';

/** An institution and unit with its papers. */
export interface Shelf {
  id: string;
  institution: string;
  unit: string | null;
  /** Its own, and any other under which an editor filed one of its papers. */
  tracks: Track[];
  /** Null for an institution that an editor added. */
  format: ExamFormat | null;
  /** In the catalog's order: newest first. */
  past: CatalogPaper[];
  model: CatalogPaper[];
}

/** Every known exam and every other institution that has a paper, those with past papers first. */
export function shelvesOf(papers: readonly CatalogPaper[]): Shelf[] {
  const shelves = new Map<string, Shelf>();
  for (const entry of [...EXAMS, ...papers]) {
    const { institution, unit, track } = entry;
    const id = examIdOf(entry);
    const shelf = shelves.get(id) ?? {
      id,
      institution,
      unit,
      tracks: [],
      format: null,
      past: [],
      model: [],
    };
    shelves.set(id, shelf);
    if (!shelf.tracks.includes(track)) shelf.tracks.push(track);
    if ('format' in entry) shelf.format = entry.format;
    else shelf[entry.kind].push(entry);
  }
  return [...shelves.values()].sort((a, b) => Math.sign(b.past.length) - Math.sign(a.past.length));
}
