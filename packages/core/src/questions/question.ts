import { formulasIn } from '../text/markup';
import { comparableText } from '../text/normalise';

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const QUESTION_STATUSES = ['draft', 'sealed', 'published', 'retired'] as const;
export type QuestionStatus = (typeof QUESTION_STATUSES)[number];

export const OPTION_COUNT = 4;

/** A question's words in one language. */
export interface Wording {
  text: string;
  options: string[];
  explanation: string;
  /** The step-by-step solution. */
  detail?: string;
  shortcut?: string;
}

/** What an author writes. */
export interface QuestionContent extends Wording {
  correctIndex: number;
  difficulty: Difficulty;
  en?: Wording;
}

/** A question as a candidate's phone holds it. */
export interface Question extends QuestionContent {
  id: string;
  chapterId: string;
  source: 'bank' | 'ai';
  /** Grows with every edit; a phone keeps the copy with the highest. */
  revision: number;
  figureId?: string;
  templateId?: string;
  /** Who wrote it. `MODEL_WRITTEN` is shown in the reader's language. */
  credit?: string;
  /** Ids of the past papers that asked it. */
  askedIn?: string[];
  /** Voided in a tournament: an answer to it is neither right nor wrong. */
  voided?: boolean;
}

export const MODEL_WRITTEN = 'model-written';

type SomeWording = Partial<Wording> & { en?: Partial<Wording> };

/** Every text of a question, in both languages. */
export function textsOf(question: SomeWording): string[] {
  const { text, options = [], explanation, detail, shortcut, en } = question;
  const own = [text, ...options, explanation, detail, shortcut].filter((part) => part != null);
  return en ? [...own, ...textsOf(en)] : own;
}

export const formulasOf = (question: SomeWording): string[] =>
  textsOf(question).flatMap(formulasIn);

/** The same for two copies of a question, whatever the order of their options. */
export const questionIdentity = ({ text, options }: Pick<Wording, 'text' | 'options'>): string =>
  [comparableText(text), ...options.map(comparableText).sort()].join('\n');
