import type { Random } from '../random';

export const QUIZ_SIZES = [10, 25, 50] as const;
export const TEST_MS_PER_QUESTION = 60_000;

export interface Candidate {
  id: string;
  templateId: string | null;
  /** Null if never seen. */
  lastSeenAt: number | null;
}

/**
 * Questions never seen come first, then those seen longest ago. A second question from one
 * template is taken only when nothing else is left.
 */
export function chooseQuestions<T extends Candidate>(
  candidates: readonly T[],
  size: number,
  random: Random,
): T[] {
  const byNeed = random
    .shuffle(candidates)
    .sort((a, b) => (a.lastSeenAt ?? -1) - (b.lastSeenAt ?? -1));
  const templates = new Set<string>();
  const fresh: T[] = [];
  const repeats: T[] = [];
  for (const candidate of byNeed) {
    const { templateId } = candidate;
    (templateId !== null && templates.has(templateId) ? repeats : fresh).push(candidate);
    if (templateId !== null) templates.add(templateId);
  }
  return [...fresh, ...repeats].slice(0, size);
}
