import type { QuestionBundle } from '../bank/pack';
import type { QuestionStatus } from '../questions/question';

export const REPORT_REASONS = ['wrong-key', 'wrong-text', 'unclear-explanation', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_NOTE_LENGTH = 500;

/** `POST /problem-reports`. The phone makes the id, so sending it twice stores it once. */
export interface ProblemReport {
  id: string;
  questionId: string;
  reason: ReportReason;
  note: string;
}

/** Every open, or every resolved, report of one question. */
export interface ReportedQuestion {
  id: string;
  text: string;
  options: string[];
  correctIndex: number | null;
  status: QuestionStatus;
  /** Generated for the candidate who reported it, so it cannot be edited. */
  generated: boolean;
  reasons: Record<ReportReason, number>;
  /** The newest few. */
  notes: string[];
  lastAt: string;
  /** Its newest report. Resolving names this, so that one which came since stays open. */
  through: number;
}

/** `GET /editor/reports`: open ones by how many reported them, resolved ones newest first. */
export interface ReportPage extends QuestionBundle<ReportedQuestion> {
  /** Pass as `?offset=` for the next page. */
  next: number | null;
}
