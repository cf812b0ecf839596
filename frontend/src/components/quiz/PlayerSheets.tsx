import type { ReactElement } from 'react';

import { Button, Sheet, Text } from '@/components/ui';
import type { QuizSession } from '@/db/attempts/types';
import { useLocale } from '@/i18n';
import { goBack } from '@/lib/navigation';

import { countsOf } from './counts';
import { QuestionGrid } from './QuestionGrid';

export type PlayerSheet = 'grid' | 'submit' | 'leave';

interface PlayerSheetsProps {
  open: PlayerSheet;
  session: QuizSession;
  onOpen: (sheet: PlayerSheet | null) => void;
  onPick: (position: number) => void;
  onFinish: () => void;
}

/** One sheet whose content changes, so that it closes with the quiz when time runs out. */
export function PlayerSheets({
  open,
  session: { attempt, items },
  onOpen,
  onPick,
  onFinish,
}: PlayerSheetsProps): ReactElement {
  const { t } = useLocale();
  const close = (): void => onOpen(null);
  const closeAnd = (action: () => void) => (): void => {
    close();
    action();
  };
  const sheet = { visible: true, onClose: close };

  if (open === 'grid') {
    return (
      <Sheet
        {...sheet}
        title={t('quiz.grid')}
        footer={<Button label={t('quiz.submit')} variant="soft" onPress={() => onOpen('submit')} />}
      >
        <QuestionGrid
          items={items}
          position={attempt.position}
          onPick={(position) => closeAnd(() => onPick(position))()}
        />
      </Sheet>
    );
  }

  if (open === 'leave') {
    return (
      <Sheet {...sheet} title={t('quiz.leaveTitle')}>
        <Text color="secondary">
          {t(attempt.deadline === null ? 'quiz.leaveSaved' : 'quiz.leaveTimed')}
        </Text>
        <Button label={t('quiz.later')} onPress={closeAnd(goBack)} />
        <Button label={t('quiz.finishNow')} variant="soft" onPress={() => onOpen('submit')} />
      </Sheet>
    );
  }

  const { unanswered, flagged } = countsOf(items);
  const summary = [
    unanswered > 0
      ? t('quiz.confirmUnanswered', { count: unanswered })
      : t('quiz.confirmAllAnswered'),
    flagged > 0 && t('quiz.confirmFlagged', { count: flagged }),
    t('quiz.confirmFinal'),
  ];
  // "Keep going" lies where the button that opened this was, so a double tap cannot skip the question.
  return (
    <Sheet {...sheet} title={t('quiz.confirmTitle')}>
      <Text color="secondary">{summary.filter(Boolean).join(' ')}</Text>
      <Button label={t('quiz.submit')} onPress={closeAnd(onFinish)} />
      <Button label={t('quiz.keepGoing')} variant="soft" onPress={close} />
    </Sheet>
  );
}
