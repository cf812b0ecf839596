import { type Problem, problemOf, type RowProblemCode } from '@medha/core/importing/problems';
import { OPTION_COUNT, textsOf } from '@medha/core/questions/question';
import { areDistinct, TEXT_LIMITS } from '@medha/core/questions/rules';
import { hasBareLatex } from '@medha/core/text/markup';

import { isGarbled } from './cleaning/bijoy';
import { LOST_EQUATION, LOST_PICTURE, refersToFigure } from './cleaning/pictures';
import type { Words } from './found';

/** What keeps a question's words from being published, short of typesetting them. */
export function review(words: Words, hasFigure: boolean): Problem[] {
  const { text, options, explanation, en } = words;
  const texts = textsOf(words);
  const isTooLong =
    texts.some((part) => part.length > TEXT_LIMITS.text) ||
    [...options, ...(en?.options ?? [])].some((option) => option.length > TEXT_LIMITS.option);
  if (isTooLong) return [problemOf('too-long')];

  const filled = options.filter(Boolean);
  const hasFour = (list: string[]): boolean =>
    list.slice(0, OPTION_COUNT).filter(Boolean).length === OPTION_COUNT;
  const faults: Partial<Record<RowProblemCode, boolean>> = {
    'no-text': !text,
    'too-few-options': !hasFour(options),
    'too-many-options': options.length > OPTION_COUNT,
    'equal-options': !areDistinct(filled),
    'no-explanation': !explanation,
    'lost-equation': texts.some((part) => part.includes(LOST_EQUATION)),
    'lost-picture': texts.some((part) => part.includes(LOST_PICTURE)),
    'needs-figure': !hasFigure && refersToFigure(text),
    'garbled-text': texts.some(isGarbled),
    'incomplete-english':
      en &&
      !(
        en.text &&
        en.options.length === OPTION_COUNT &&
        hasFour(en.options) &&
        areDistinct(en.options)
      ),
  };
  const problems = Object.entries(faults).flatMap(([code, isFault]) =>
    isFault ? [problemOf(code as RowProblemCode)] : [],
  );
  const bare = texts.find(hasBareLatex);
  return bare ? [...problems, problemOf('unclear-formula', bare)] : problems;
}
