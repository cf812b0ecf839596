const PLAIN = '0123456789+-−–=()';
const FORMS = {
  superscript: { mark: '^', characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾' },
  subscript: { mark: '_', characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎' },
};

/** Raised or lowered text, as Unicode where it has the characters and else as a formula. */
export function raiseOrLower(text: string, position?: string | null): string {
  const inner = text.trim();
  if (!inner || (position !== 'superscript' && position !== 'subscript')) return text;
  if (position === 'superscript' && /^(?:st|nd|rd|th|°)$/.test(inner)) return text;
  const { mark, characters } = FORMS[position];
  const mapped = [...inner].map((character) => characters[PLAIN.indexOf(character)]);
  const shifted = mapped.every(Boolean)
    ? mapped.join('')
    : `\${}${mark}{${inner.replace(/[%#&$]/g, '\\$&')}}$`;
  return text.replace(inner, () => shifted);
}
