// Bijoy draws Bangla with Latin code points. These are its ে and ি before a consonant, its
// conjunct signs inside a word, and আ: sequences that English and LaTeX do not contain.
const BIJOY_SIGN = /[†‡ˆ‰][A-Za-z`¯¶]|[A-Za-z][¨©ª¯Ö¶ÿ„‚][A-Za-z]|\bw[K-Z][a-z]|[a-z]wU\b|DËi/g;

const signsIn = (text: string): number => text.match(BIJOY_SIGN)?.length ?? 0;

/** Bijoy's signs are about one character in twelve of its text. */
const RAREST_SIGN = 150;

/** Whether a text as a whole is in Bijoy, and not Unicode with a stray line of it. */
export function isBijoy(text: string): boolean {
  const signs = signsIn(text);
  const bangla = text.length - text.replace(/[ঀ-৿]+/g, '').length;
  return signs >= 2 && signs * RAREST_SIGN > text.length && signs * 10 > bangla;
}

/** Bijoy, or Bangla that a save as ANSI turned into question marks or other debris. */
export const isGarbled = (text: string): boolean =>
  signsIn(text) >= 2 || /\?{2} \?{2}|\?{4}|\ufffd|à[¦§]/.test(text);
