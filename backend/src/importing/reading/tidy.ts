import { textsOf, type Wording } from '@medha/core/questions/question';
import { TEXT_LIMITS } from '@medha/core/questions/rules';
import { hasBareLatex } from '@medha/core/text/markup';
import { cleanText } from '@medha/core/text/normalise';

import { withDollars, wrapBareLatex } from './cleaning/bareLatex';
import { fromHtml, isAboutHtml } from './cleaning/html';
import { LOST_PICTURE, PICTURE_MARK } from './cleaning/pictures';
import { withoutTags } from './cleaning/sources';
import type { FoundQuestion, Picture, Words } from './found';

const mapWording = (wording: Wording, change: (text: string) => string): Wording => ({
  text: change(wording.text),
  options: wording.options.map(change),
  explanation: change(wording.explanation),
  detail: (wording.detail && change(wording.detail)) || undefined,
  shortcut: (wording.shortcut && change(wording.shortcut)) || undefined,
});

const mapWords = (words: Words, change: (text: string) => string): Words => ({
  ...mapWording(words, change),
  en: words.en && mapWording(words.en, change),
});

export interface Tidied {
  words: Words;
  answer: string;
  /** Sources that stood in brackets in its texts. */
  tags: string[];
  figure?: Picture;
}

/** Turns a question as it was found into our markup. */
export function tidy(found: FoundQuestion, pictures: (Picture | undefined)[]): Tidied {
  const tags: string[] = [];
  let figure: Picture | undefined;
  const stem = [found.passage?.trim(), found.text].filter(Boolean).join('\n');
  const text = stem.replace(PICTURE_MARK, (mark, index: string) => {
    const picture = pictures[Number(index)];
    if (figure || !picture) return mark;
    figure = picture;
    return '';
  });
  const isMarkup = isAboutHtml(textsOf(found).join(' '));
  const clean = (part: string): string => {
    // A row of our own export is already in our markup, and must come back unchanged.
    if (found.id || part.length > TEXT_LIMITS.text) return cleanText(part);
    const plain = withoutTags(isMarkup ? part : fromHtml(part), tags);
    return cleanText(withDollars(plain.replace(PICTURE_MARK, LOST_PICTURE)));
  };
  let words = mapWords({ ...found, text }, clean);
  const answer = clean(found.answer);

  // Once one text has LaTeX, a 10^5 beside it is LaTeX too.
  if (textsOf(words).some(hasBareLatex)) {
    words = mapWords(
      words,
      (part) => (part.length <= TEXT_LIMITS.text && wrapBareLatex(part)) || part,
    );
  }
  // A key given as an option's text must change as that option did.
  const same = found.options.findIndex((option) => option.trim() === found.answer.trim());
  const isChanged = same >= 0 && hasBareLatex(answer);
  return { words, answer: isChanged ? words.options[same]! : answer, tags, figure };
}
