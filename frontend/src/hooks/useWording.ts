import type { Language } from '@medha/core/accounts/user';
import type { Wording } from '@medha/core/questions/question';

import type { StoredQuestion } from '@/db/bank/questions';
import { LOCALES, useLocale } from '@/i18n';
import { useQuestionLanguage } from '@/store/questionLanguage';

interface ShownWording extends Wording {
  language: Language;
  /** The options' letters, by position on the screen. */
  letters: string;
}

/** The question in the reader's language. What its English version lacks is shown in the original. */
export function useWording(question: StoredQuestion): ShownWording {
  const locale = useLocale();
  const chosen = useQuestionLanguage((state) => state.chosen);
  const language = (question.en && chosen) || locale.language;
  const { text, options, explanation, detail, shortcut } =
    (language === 'en' && question.en) || question;
  return {
    language,
    letters: LOCALES[language].t('question.letters'),
    text,
    options,
    explanation: explanation || question.explanation,
    detail: detail || question.detail,
    shortcut: shortcut || question.shortcut,
  };
}
