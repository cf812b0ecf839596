import { ANSWER_STYLES, type AnswerStyle, problemOf } from '@medha/core/importing/problems';
import type { Difficulty } from '@medha/core/questions/question';
import { TEXT_LIMITS } from '@medha/core/questions/rules';
import { cleanText, searchableText } from '@medha/core/text/normalise';

import { figureIdOf } from '../../questions/figures';
import { readKeys } from './answers';
import { PICTURE_MARK, LOST_PICTURE } from './cleaning/pictures';
import { sourcesIn } from './cleaning/sources';
import type { FoundList, FoundQuestion, Picture } from './found';
import type { Reading, ReadQuestion } from './reading';
import { review } from './review';
import { tidy } from './tidy';

const DIFFICULTY_WORDS = new Map<string, Difficulty>([
  ['easy', 'easy'],
  ['সহজ', 'easy'],
  ['medium', 'medium'],
  ['মাঝারি', 'medium'],
  ['hard', 'hard'],
  ['কঠিন', 'hard'],
]);

const label = (text = ''): string | undefined =>
  cleanText(text.slice(0, TEXT_LIMITS.name)) || undefined;

type Origin = Pick<ReadQuestion, 'sources' | 'isTitled' | 'credit' | 'problems'>;

function originOf({ source = '', heading = '', credit }: FoundQuestion, tags: string[]): Origin {
  const named = sourcesIn(source);
  const own = [...named, ...tags.flatMap(sourcesIn)];
  // A source without a year, such as a book, is a credit; one with a year was meant as a paper.
  const isUnknown = named.length === 0 && /[\d০-৯]{2}/.test(source);
  const isTitled = own.length === 0 && !isUnknown;
  return {
    sources: isTitled ? sourcesIn(heading) : own,
    isTitled,
    credit: label(credit) ?? (named.length === 0 ? label(source) : undefined),
    problems: isUnknown ? [problemOf('unknown-source', source)] : [],
  };
}

/** Cleans and checks what the readers found. Every question found is in the result. */
export function finish(
  lists: FoundList[],
  pictures: (Picture | undefined)[],
  style?: AnswerStyle,
): Reading {
  const figures: Reading['figures'] = new Map();
  const questions = lists.flatMap(({ questions: found, printed }) => {
    const tidied = found.map((question) => tidy(question, pictures));
    const styles = style
      ? [style]
      : ANSWER_STYLES.filter((each) => !(printed && each === 'number-from-0'));
    const keys = readKeys(
      tidied.map(({ words, answer }) => ({ ...words, answer })),
      styles,
    );

    return found.map((question, at): ReadQuestion => {
      const { words, tags, figure } = tidied[at]!;
      const { correctIndex, problem, byStyle } = keys[at]!;
      const origin = originOf(question, tags);
      const figureId = figure && figureIdOf(figure.bytes);
      if (figureId) figures.set(figureId, figure);
      return {
        row: question.row,
        sheet: label(question.sheet),
        number: question.number,
        ...words,
        correctIndex,
        keyByStyle: byStyle,
        figureId,
        subject: label(question.subject),
        chapter: label(question.chapter),
        difficulty: DIFFICULTY_WORDS.get(searchableText(question.difficulty ?? '')),
        id: label(question.id),
        revision: Number(question.revision) || undefined,
        ...origin,
        problems: [
          ...(problem ? [problem] : []),
          ...review(words, Boolean(figure)),
          ...question.problems,
          ...origin.problems,
        ],
      };
    });
  });
  const unused = lists
    .flatMap((list) => list.unused)
    .map(({ row, text }) => ({ row, text: label(text.replace(PICTURE_MARK, LOST_PICTURE)) ?? '' }));
  return { questions, unused, figures };
}
