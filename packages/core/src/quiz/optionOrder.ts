import type { Wording } from '../questions/question';
import type { Random } from '../random';
import { plainText } from '../text/markup';

const BANGLA = '\\u0980-\\u09ff';
const anyOf = (...patterns: string[]): RegExp =>
  new RegExp(patterns.join('|').normalize('NFC'), 'i');

// A false alarm only leaves a question in its printed order, so these patterns are generous.
const BANGLA_LABEL = `(^|[^${BANGLA}])[কখগঘ](?![${BANGLA}])`;
const BRACKETED_LABEL = '(^|[^\\w\\\\])\\([a-d]\\)';
const OPTION_WORD = '(options?|choices?|answers?|ans|উত্তর|অপশন|বিকল্প)';

const POSITION_IN_OPTION = anyOf(
  BANGLA_LABEL,
  BRACKETED_LABEL,
  '[উও]পরের|উপরোক্ত|উপরিউক্ত|উপর্যুক্ত|নিচের|উভয়|দুটোই|দুটিই|তিনটিই',
  `সব ?(গুল|ক[’']?টি|কয়টি|ই)|সকলেই|^(সব|সকল)$|কোনো?\\s?টি?া?ই|কোনো?টি নয়`,
  // Candidates expect i/ii/iii choices in their printed order.
  '^i+, ii+ (ও|and) iii$',
  '\\b(above|below|both|neither|none|all of)\\b|^all\\b',
  '^(only )?[a-d]\\s*(,|&|\\+|and|or|ও|এবং)\\s*[a-d]\\b',
  `${OPTION_WORD}\\W+[a-d]\\b`,
);

const POSITION_IN_SOLUTION = anyOf(
  BANGLA_LABEL,
  BRACKETED_LABEL,
  `${OPTION_WORD}(টি)?[\\s:.ঃ-]*(is|are|হলো|হল|হবে|নং)?[\\s:("']*[a-d](?![\\w'])`,
  '(option|choice|অপশন|বিকল্প)\\s*[1-4১-৪]',
  `(first|second|third|fourth|last|1st|2nd|3rd|4th)( two| three)? ${OPTION_WORD}`,
  `(প্রথম|দ্বিতীয়|তৃতীয়|চতুর্থ|শেষ|শেষের|[১-৪](ম|য়|র্থ| ?নং| ?নম্বর))( দুটি| তিনটি)? ${OPTION_WORD}`,
  '\\b[a-d] ((is|are) (the )?(correct|right|wrong|incorrect|answer)|সঠিক|ভুল|নং|অপশন)',
);

type Worded = Omit<Wording, 'text'> & { en?: Omit<Wording, 'text'> };

/** False where an option or the solution refers to a position, in either language. */
export function mayShuffleOptions(question: Worded): boolean {
  const { options, explanation, detail = '', shortcut = '', en } = question;
  return (
    !options.some((option) => POSITION_IN_OPTION.test(plainText(option))) &&
    ![explanation, detail, shortcut].some((text) => POSITION_IN_SOLUTION.test(plainText(text))) &&
    (!en || mayShuffleOptions(en))
  );
}

/** The options' original indexes, in the order in which one attempt shows them. */
export function optionOrderFor(question: Worded, keepOrder: boolean, random: Random): number[] {
  const printed = question.options.map((_, index) => index);
  return keepOrder || !mayShuffleOptions(question) ? printed : random.shuffle(printed);
}
