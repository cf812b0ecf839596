import type { Language } from '@medha/core/accounts/user';
import { createContext, useContext } from 'react';

import { failureOf, type FailureKind } from '@/lib/failure';

import { formatsFor, type Formats } from './formats';
import { BANGLA_MESSAGES } from './messages';
import { translatorFor, type Translate } from './translate';

export type { PhraseKey } from './translate';

export interface Locale {
  language: Language;
  t: Translate;
  format: Formats;
  /** The name of a subject, chapter or anything else that has one in each language. */
  nameOf(named: { name: string; nameEn?: string | null }): string;
  /** One of core's or the server's English messages, in this language where we have it. */
  message(english: string): string;
  /** What went wrong and what to do, for anything that a hook or a request throws. */
  failure(error: unknown): string;
}

/** Kinds for which the server's own sentence says more than ours. */
const REFUSALS: FailureKind[] = ['invalid', 'conflict', 'limited', 'forbidden'];

function buildLocale(language: Language): Locale {
  const t = translatorFor(language);
  const message: Locale['message'] = (english) =>
    (language === 'bn' && BANGLA_MESSAGES[english]) || english;
  return {
    language,
    t,
    format: formatsFor(language, t),
    nameOf: ({ name, nameEn }) => (language === 'en' && nameEn) || name,
    message,
    failure(error) {
      const { kind, message: english } = failureOf(error);
      const translated = Object.hasOwn(BANGLA_MESSAGES, english);
      const explained = language === 'en' && REFUSALS.includes(kind) && english !== kind;
      return translated || explained ? message(english) : t(`failure.${kind}`);
    },
  };
}

export const LOCALES: Record<Language, Locale> = { bn: buildLocale('bn'), en: buildLocale('en') };

export const LocaleContext = createContext(LOCALES.bn);

export const useLocale = (): Locale => useContext(LocaleContext);
