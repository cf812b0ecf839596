import type { QuestionBundle } from '../bank/pack';
import type { Wording } from '../questions/question';
import type { AnswerStyle, FileProblemCode, Problem } from './problems';

/** The past paper that asked a question. The year is the first of its session. */
export interface Source {
  institution: string;
  unit: string | null;
  year: number;
}

/** Text that belongs to no question: titles, footers, notes. */
export interface UnusedText {
  row: number;
  text: string;
}

export const WORKING_STATES = ['reading', 'saving', 'undoing'] as const;
export type ImportState =
  (typeof WORKING_STATES)[number] | 'refused' | 'preview' | 'saved' | 'undone';

export const isWorking = (state: ImportState): boolean =>
  WORKING_STATES.some((each) => each === state);

/** What saving does with a row: adds it, finds it in the bank, changes a question, or nothing. */
export type RowOutcome = 'new' | 'known' | 'update' | 'left-out';

export interface ImportSummary {
  id: string;
  name: string;
  state: ImportState;
  /** Rows dealt with in the current state, of `total`. */
  done: number;
  total: number;
  createdAt: string;
  refusal: Problem<FileProblemCode> | null;
}

export interface ImportedPaper extends Omit<Source, 'year'> {
  id: string;
  year: number | null;
  questionCount: number;
  /** It can be published once this is 0. */
  draftCount: number;
  /** Questions not added, since the paper was already published or would grow too long. */
  withheld: number;
  published: boolean;
}

/** `GET /editor/imports/:id`. */
export interface ImportDetail extends ImportSummary {
  /** The ways in which the answers can be read, when the editor has to choose. */
  answerStyles: AnswerStyle[];
  /** The papers that the file names. */
  sources: (Source & { count: number })[];
  /** The first of `unusedCount`. */
  unused: UnusedText[];
  unusedCount: number;
  /** A Medha export brings its own statuses and papers. */
  isExport: boolean;
  /** Once saved. */
  papers: ImportedPaper[];
  /** Once undone: questions that stay, because they were edited or put to use since. */
  kept: number;
}

export interface PreviewRow extends Wording {
  position: number;
  row: number;
  sheet?: string;
  number?: number;
  correctIndex: number | null;
  /** The bank's key, where an update changes it. */
  keyWas?: number | null;
  en?: Wording;
  figureId?: string;
  chapterId: string | null;
  sources: Source[];
  outcome: RowOutcome;
  problems: Problem[];
}

export const ROW_GROUPS = ['ready', 'draft', 'known', 'left-out', 'key-changed'] as const;
export type RowGroup = (typeof ROW_GROUPS)[number];

/** `GET /editor/imports/:id/rows`. Each row is in one of the first four groups. */
export interface PreviewPage extends QuestionBundle<PreviewRow> {
  counts: Record<RowGroup, number>;
}

export const PREVIEW_PAGE_ROWS = 40;
