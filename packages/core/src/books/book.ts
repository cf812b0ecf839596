import type { Track } from '../bank/exams';

export const MAX_BOOK_BYTES = 50_000_000;
export const BOOK_TOO_LARGE = 'A book may be at most 50 MB';

export interface GuideBook {
  id: string;
  title: string;
  titleEn: string;
  /** Null for a book that serves every exam. */
  track: Track | null;
  /** A path on the server. Its bytes never change. */
  fileUrl: string;
  sizeBytes: number;
  /** Grows with each new file. */
  version: number;
  /** Grows with each edit. */
  revision: number;
}
