import { searchableText } from '@medha/core/text/normalise';

import type { Reader } from '../database';

export const MOST_HITS = 100;
export const LONGEST_SEARCH = 500;
const MOST_WORDS = 20;

/** Marks that people type in several ways or leave out. A full stop inside 9.8 is kept. */
const BETWEEN_WORDS = /(?:[\s'"‘’“”,;:?!।|()$–—-]|\.(?!\d))+/;

export interface SearchHit {
  questionId: string;
  /** One of the installed packs that hold it. */
  packId: string;
}

export interface SearchResult {
  hits: SearchHit[];
  /** More matched than are listed. */
  more: boolean;
}

/**
 * Questions whose stem and options hold every typed word, those with the whole phrase first. Only
 * packs are searched, since they are public: any other question is here because of someone's record.
 */
export async function searchQuestions(db: Reader, typed: string): Promise<SearchResult> {
  const phrase = searchableText(typed.slice(0, LONGEST_SEARCH));
  // The longest word rules out the most rows.
  const words = [...new Set(phrase.split(BETWEEN_WORDS).filter(Boolean))]
    .sort((one, other) => other.length - one.length)
    .slice(0, MOST_WORDS);
  if (words.length === 0) return { hits: [], more: false };
  const hits = await db.all<SearchHit>(
    `SELECT question_id questionId,
       (SELECT pack_id FROM pack_questions WHERE question_id = s.question_id) packId
     FROM search_texts s
     WHERE ${words.map(() => 'instr(text, ?)').join(' AND ')} AND packId IS NOT NULL
     ORDER BY instr(text, ?) = 0 LIMIT ?`,
    ...words,
    phrase,
    MOST_HITS + 1,
  );
  return { hits: hits.slice(0, MOST_HITS), more: hits.length > MOST_HITS };
}
