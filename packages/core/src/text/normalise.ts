const BANGLA_ZERO = 0x09e6;

export const toAsciiDigits = (text: string): string =>
  text.replace(/[০-৯]/g, (digit) => String(digit.charCodeAt(0) - BANGLA_ZERO));

export const toBanglaDigits = (text: string): string =>
  text.replace(/\d/g, (digit) => String.fromCharCode(BANGLA_ZERO + Number(digit)));

/** Text as it is stored. NFC, never NFKC, which would turn x² into x2. */
export function cleanText(text: string): string {
  return (
    text
      .replace(/\r\n?/g, '\n')
      // Control characters and half surrogates cannot be stored in PostgreSQL's JSON.
      .replace(/[^\P{Cc}\n\t]|\p{Cs}|[\u200b\ufeff]/gu, '')
      .replace(/[\t\u00a0]/g, ' ')
      // Some keyboards type ো and ৌ with their halves swapped, and আ as অ + া. NFC mends neither.
      .replace(/([\u09be\u09d7])\u09c7/g, '\u09c7$1')
      .replace(/\u0985\u09be/g, '\u0986')
      .normalize('NFC')
      .split('\n')
      .map((line) => line.trim())
      .join('\n')
      .trim()
  );
}

/** The same for texts that a reader cannot tell apart. Case is kept: CO is not Co. */
export const comparableText = (text: string): string =>
  toAsciiDigits(cleanText(text))
    .replace(/\u09a4\u09cd\u200d/g, '\u09ce')
    .replace(/[\u200c\u200d]/g, '')
    .replace(/\s+/g, ' ');

/** What a search and the searched text are both reduced to. */
export const searchableText = (text: string): string => comparableText(text).toLowerCase();
