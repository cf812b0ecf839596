import type { Track } from './exams';

export interface PackRef {
  packId: string;
  /** Opaque, and the pack's ETag without its quotes. */
  packVersion: string;
  /** Compressed size; an estimate for the few seconds until a changed pack is built again. */
  packBytes: number;
}

/** Its pack holds its tips. */
export interface CatalogSubject extends PackRef {
  id: string;
  name: string;
  nameEn: string;
  tipCount: number;
}

export interface CatalogChapter extends PackRef {
  id: string;
  subjectId: string;
  name: string;
  nameEn: string;
  /** The HSC first or second paper. */
  part: number | null;
  questionCount: number;
  /** How many of them a past paper asked. */
  pastCount: number;
}

export const PAPER_KINDS = ['past', 'model'] as const;

export interface PaperHeading {
  id: string;
  kind: (typeof PAPER_KINDS)[number];
  track: Track;
  institution: string;
  unit: string | null;
  year: number | null;
  durationMin: number;
  markPerQ: number;
  negativeMark: number;
  /** False for a practice paper that is not in its exam's format. */
  followsExam: boolean;
}

export interface CatalogPaper extends PaperHeading, PackRef {
  /** Scored questions. */
  questionCount: number;
}

/** `GET /catalog`. Every list is in display order. */
export interface Catalog {
  subjects: CatalogSubject[];
  chapters: CatalogChapter[];
  papers: CatalogPaper[];
}
