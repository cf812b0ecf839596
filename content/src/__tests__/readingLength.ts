import { plainText } from '@medha/core/text/markup';

/** About how long a text looks: a LaTeX command counts as one character, its braces as none. */
export const readingLength = (text) =>
  plainText(text)
    .replace(/\\[a-z]+/gi, '#')
    .replace(/[{}^_\s]/g, '').length;
