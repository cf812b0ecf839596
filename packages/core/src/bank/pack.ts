import type { Question } from '../questions/question';
import type { Typeset } from '../text/formula';

export type PackKind = 'chapter' | 'paper' | 'tips' | 'tournament';

export const packIdOf = (kind: PackKind, refId: string): string => `${kind}-${refId}`;

/** Questions with all that it takes to draw them offline. */
export interface QuestionBundle<Item = Question> extends Typeset {
  questions: Item[];
  /** Data URIs by figure id. */
  figures: Record<string, string>;
}

export const SLOT_STATES = ['scored', 'cancelled', 'omitted'] as const;

/** A printed question number. Only a scored slot counts; an omitted one has no question to show. */
export interface PaperSlot {
  number: number;
  questionId: string | null;
  state: (typeof SLOT_STATES)[number];
}

export interface Tip {
  id: string;
  subjectId: string;
  chapterId: string | null;
  title: string;
  body: string;
  titleEn: string | null;
  bodyEn: string | null;
}

/** `GET /packs/:id`. */
export interface Pack extends QuestionBundle {
  id: string;
  kind: PackKind;
  refId: string;
  version: string;
  /** In paper and tournament packs. */
  slots?: PaperSlot[];
  tips?: Tip[];
}
