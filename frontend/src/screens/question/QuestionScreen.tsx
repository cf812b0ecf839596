import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SolvedQuestion } from '@/components/question/SolvedQuestion';
import { Loaded, Screen } from '@/components/ui';
import { useChapterName } from '@/hooks/useChapterName';
import { useMistake } from '@/hooks/useMistakes';
import { useQuestion } from '@/hooks/useQuestions';
import { useLocale } from '@/i18n';

/** One question with its solution, and the wrong answer given if it is in the mistake bank. */
export function QuestionScreen(): ReactElement {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const { t } = useLocale();
  const chapterName = useChapterName();
  const mistake = useMistake(questionId).data;
  return (
    <Screen title={t('question.title')}>
      <Loaded query={useQuestion(questionId)}>
        {(loaded) => (
          <SolvedQuestion
            {...loaded}
            heading={chapterName(loaded.question.chapterId)}
            chosen={mistake?.lastChosen}
          />
        )}
      </Loaded>
    </Screen>
  );
}
