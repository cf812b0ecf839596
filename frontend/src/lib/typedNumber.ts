import { toAsciiDigits } from '@medha/core/text/normalise';

/** A number field's text, in either script. Null when it is empty, NaN when it is not a number. */
export function typedNumber(text: string): number | null {
  const digits = toAsciiDigits(text).trim();
  if (!digits) return null;
  return /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : NaN;
}
