import type { Problem } from '@medha/core/importing/problems';
import type { UnusedText } from '@medha/core/importing/preview';
import type { Wording } from '@medha/core/questions/question';

export interface Picture {
  mediaType: string;
  bytes: Buffer;
}

export interface Words extends Wording {
  en?: Wording;
}

/** A question as a reader finds it: nothing is cleaned or checked yet. */
export interface FoundQuestion extends Words {
  /** The spreadsheet's row, or the line on which the question starts. */
  row: number;
  sheet?: string;
  /** The number printed beside it. */
  number?: number;
  /** The key as it was written. */
  answer: string;
  passage?: string;
  id?: string;
  revision?: string;
  subject?: string;
  chapter?: string;
  difficulty?: string;
  credit?: string;
  source?: string;
  /** The title over it, which counts as its source if it names an exam and a year. */
  heading?: string;
  problems: Problem[];
}

/** Questions whose keys are written in one way: a sheet, or a text. */
export interface FoundList {
  questions: FoundQuestion[];
  unused: UnusedText[];
  /** Printed papers never count their options from 0. */
  printed?: boolean;
}
