import type { PaperHeading } from '../bank/catalog';
import type { PaperSlot, QuestionBundle } from '../bank/pack';
import type { QuestionStatus } from '../questions/question';
import type { Typeset } from '../text/formula';
import type { Tournament } from '../tournaments/wire';
import type { QuestionFields } from './questionForm';
import type { ChapterForm, SubjectForm, TipForm } from './syllabusForms';

export const EDITING_LIMITS = {
  figureBytes: 1024 * 1024,
  /** A small file can unpack to more pixels than a cheap phone has memory for. */
  figureSide: 4096,
  paperSlots: 500,
  questionsAtOnce: 500,
  previewFormulas: 300,
} as const;

export const FIGURE_TYPES = ['image/png', 'image/jpeg', 'image/webp', 'image/svg+xml'];

/** Followed by `: ` and the formula with its fault. */
export const BAD_FORMULA = 'A formula does not parse';

export interface Saved {
  id: string;
  revision: number;
}

/** `GET /editor/questions/:id`. */
export interface EditableQuestion extends Omit<QuestionFields, 'paperId'>, Saved {
  /** What an import found wrong with a draft. */
  problems: string[];
  papers: (PaperHeading & { number: number })[];
}

export interface ListedQuestion extends Saved {
  status: QuestionStatus;
  chapterId: string | null;
  text: string;
}

/** As a `chapterId`, lists the drafts that have none. */
export const NO_CHAPTER = 'none';

export interface QuestionFilter {
  status?: QuestionStatus;
  subjectId?: string;
  chapterId?: string;
  paperId?: string;
  /** Every word must occur in the text or the options. */
  search?: string;
  /** Leaves out what an unreleased tournament other than this one holds. */
  freeFor?: string;
}

/** `GET /editor/questions`, last edited first. */
export interface QuestionPage extends QuestionBundle<ListedQuestion> {
  /** On the first page only. */
  total?: number;
  /** Pass as `?after=` for the next page. */
  next: string | null;
}

/** `POST /editor/questions/bulk`. */
export interface BulkChange {
  questions: Saved[];
  chapterId?: string;
  status?: QuestionStatus;
}

export interface BulkOutcome {
  changed: number;
  refused: { id: string; reason: string }[];
}

/** `POST /editor/typeset`. */
export interface Preview extends Typeset {
  problems: { tex: string; cause: string }[];
}

export interface ListedPaper extends PaperHeading {
  published: boolean;
  slotCount: number;
  /** Scored numbers whose question is a draft. It can be published once this is 0. */
  draftCount: number;
}

/** `GET /editor/papers/:id`. */
export interface EditablePaper extends PaperHeading, Saved {
  published: boolean;
  slots: PaperSlot[];
}

export type EditableSubject = SubjectForm & Saved;
export type EditableChapter = ChapterForm & Saved;
export type EditableTip = TipForm & Saved;

/** `GET /editor/syllabus`, in display order. */
export interface Syllabus {
  subjects: EditableSubject[];
  chapters: EditableChapter[];
}

/** `GET /editor/tournaments/:id`. */
export interface EditableTournament extends QuestionBundle {
  tournament: Tournament & Saved;
}

/** `GET /editor/tournaments/unfilled`: one that could not schedule itself. */
export interface UnfilledTournament extends Pick<
  Tournament,
  'id' | 'title' | 'titleEn' | 'startAt'
> {
  missing: Tournament['split'];
}

/** `GET /editor/summary`: what waits for an editor. */
export interface EditorSummary {
  drafts: number;
  sealed: number;
  reportedQuestions: number;
}
