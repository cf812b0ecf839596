import Languages from 'lucide-react-native/icons/languages';
import Star from 'lucide-react-native/icons/star';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import type { StoredQuestion } from '@/db/bank/questions';
import { useBookmark } from '@/hooks/useBookmarks';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useWording } from '@/hooks/useWording';
import { useLocale } from '@/i18n';
import { useQuestionLanguage } from '@/store/questionLanguage';
import { showToast } from '@/store/toast';

/** `undoable` is for a list that drops the question once its star is gone. */
export function StarButton({
  questionId,
  undoable,
}: {
  questionId: string;
  undoable?: boolean;
}): ReactElement {
  const { t } = useLocale();
  const { starred, toggle, error } = useBookmark(questionId);
  const onFailure = useFailureToast();
  useEffect(() => {
    if (error) onFailure(error);
  }, [error, onFailure]);
  return (
    <IconButton
      icon={Star}
      variant="plain"
      role="checkbox"
      aria-checked={starred}
      label={t('question.star')}
      color={starred ? 'warning' : 'secondary'}
      filled={starred}
      onPress={() => {
        toggle();
        if (starred && undoable) {
          showToast(t('question.unstarred'), {
            action: { label: t('common.undo'), onPress: toggle },
          });
        }
      }}
    />
  );
}

/** Switches every question between its Bangla and English versions. */
export function WordingButton({ question }: { question: StoredQuestion }): ReactNode {
  const locale = useLocale();
  const other = useWording(question).language === 'bn' ? 'en' : 'bn';
  return (
    question.en && (
      <IconButton
        icon={Languages}
        variant="plain"
        color="secondary"
        label={locale.t(other === 'en' ? 'question.inEnglish' : 'question.inBangla')}
        onPress={() =>
          useQuestionLanguage.setState({ chosen: other === locale.language ? undefined : other })
        }
      />
    )
  );
}
