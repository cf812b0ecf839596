import type { Language } from '@medha/core/accounts/user';
import { toBanglaDigits } from '@medha/core/text/normalise';
import { createInstance } from 'i18next';

import * as areas from './areas';
import type { Phrases } from './phrase';

type Areas = typeof areas;
export type PhraseKey = { [A in keyof Areas]: `${A}.${keyof Areas[A] & string}` }[keyof Areas];
export type Translate = (key: PhraseKey, values?: Record<string, string | number>) => string;

const bn: Record<string, string> = {};
const en: Record<string, string> = {};
for (const [area, phrases] of Object.entries<Phrases>({ ...areas })) {
  for (const [name, [bangla, english, singular]] of Object.entries(phrases)) {
    bn[`${area}.${name}`] = bangla;
    en[`${area}.${name}`] = english;
    if (singular) en[`${area}.${name}_one`] = singular;
  }
}

const i18n = createInstance();
void i18n.init({
  resources: { bn: { translation: bn }, en: { translation: en } },
  lng: 'bn',
  fallbackLng: false,
  keySeparator: false,
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

export const digitsIn = (language: Language, value: string | number): string =>
  language === 'bn' ? toBanglaDigits(String(value)) : String(value);

/** Values that are numbers are written in the language's digits; strings stay as they are. */
export function translatorFor(language: Language): Translate {
  return (key, values = {}) => {
    const replace = Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        name,
        typeof value === 'number' ? digitsIn(language, value) : value,
      ]),
    );
    const count = typeof values.count === 'number' ? values.count : undefined;
    return i18n.t(key, { lng: language, count, replace });
  };
}
