import { cleanText } from '../text/normalise';

/** Why an imported question is a draft. The codes are stable; the app translates by them. */
export const ROW_PROBLEMS = {
  'no-text': 'The question has no text',
  'no-key': 'No option is marked as right',
  'several-keys': 'More than one option is marked as right',
  'ambiguous-key': 'The answers can be read in more than one way; choose how they are written',
  'too-few-options': 'There are fewer than four options',
  'too-many-options': 'There are more than four options',
  'equal-options': 'Two options are the same',
  'no-explanation': 'There is no explanation',
  'unclear-formula': 'It is not clear where a formula starts and ends; put it between $ signs',
  'bad-formula': 'A formula does not parse',
  'lost-equation': 'A Word equation could not be read; type it again between $ signs',
  'needs-figure': 'The question refers to a figure that it does not have',
  'lost-picture': 'A picture could not be kept; a question has one, in its text, up to 1 MB',
  'date-cell': 'The spreadsheet turned a cell into a date',
  'extra-cells': 'The row has more cells than the header; a separator may lack its quotes',
  'unclear-split': 'This may be two questions run together',
  'unclear-passage': 'The passage does not say which questions it belongs to',
  'garbled-text': 'Some text is in Bijoy or lost its letters; type it again in Unicode',
  'incomplete-english': 'The English version lacks its text or four different options',
  'too-long': 'A text is too long',
  'unknown-source': 'The source names no known exam and year',
  'no-chapter': 'The question has no chapter',
  'unknown-chapter': 'No single chapter has this name',
  'unknown-id': 'No question has this id, so this row is left out',
  'edited-since': 'The bank has a newer version of this question, so this row is left out',
  sealed: 'The question is sealed for a tournament, so this row is left out',
  retired: 'An editor retired this question, so this row is left out',
  'key-differs': 'The bank has this question with another key, which is kept',
} as const;
export type RowProblemCode = keyof typeof ROW_PROBLEMS;

/** Why a whole file is refused. */
export const FILE_PROBLEMS = {
  empty: 'The file holds no questions',
  'too-large': 'The file is too large; split it',
  'too-many-rows': 'The file has too many rows; split it',
  'not-unicode': 'The file is not Unicode text; save it as "CSV UTF-8", .xlsx or UTF-8 text',
  bijoy: 'The text is in the Bijoy font encoding; convert it to Unicode first',
  unsupported: 'This kind of file cannot be read; use CSV, .xlsx, .docx, text or a Medha export',
  damaged: 'The file is damaged',
  'no-header': 'No header row names the question and its options, such as question, a, b, c, d',
  'repeated-column': 'Two columns have the same meaning; rename or remove one',
  'open-quote': 'A quotation mark is never closed',
  'no-questions': 'No numbered questions with options were found',
  interrupted: 'The import was interrupted; start it again',
} as const;
export type FileProblemCode = keyof typeof FILE_PROBLEMS;

export interface Problem<Code extends string = RowProblemCode> {
  code: Code;
  /** In English, with the detail. */
  message: string;
  /** The value, place or limit concerned. */
  detail?: string;
}

const DETAIL_LENGTH = 120;
const MESSAGES = { ...ROW_PROBLEMS, ...FILE_PROBLEMS };

export function problemOf<Code extends keyof typeof MESSAGES>(
  code: Code,
  about?: string,
): Problem<Code> {
  const detail = about && cleanText(about.slice(0, DETAIL_LENGTH));
  return detail
    ? { code, message: `${MESSAGES[code]} (${detail})`, detail }
    : { code, message: MESSAGES[code] };
}

export const ANSWER_STYLES = ['letter', 'number-from-1', 'number-from-0', 'text'] as const;
export type AnswerStyle = (typeof ANSWER_STYLES)[number];
