import { toAsciiDigits } from '@medha/core/text/normalise';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StarButton, WordingButton } from '@/components/question/QuestionTools';
import {
  Button,
  Column,
  IconButton,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import type { QuizSession } from '@/db/attempts/types';
import type { QuizControls } from '@/hooks/quizRun';
import { useBackButton } from '@/hooks/useBackButton';
import { useKeys } from '@/hooks/useKeys';
import { useLocale } from '@/i18n';
import { space } from '@/theme';

import { countsOf } from './counts';
import { PlayerSheets, type PlayerSheet } from './PlayerSheets';
import { QuestionPage } from './QuestionPage';
import { QuizClock } from './QuizClock';
import { SwipeArea } from './SwipeArea';

interface RunningQuizProps {
  session: QuizSession;
  controls: QuizControls;
  /** Stays under the bar, on every question. */
  notice?: ReactNode;
}

export function RunningQuiz({ session, controls, notice }: RunningQuizProps): ReactElement {
  const { t } = useLocale();
  const [sheet, setSheet] = useState<PlayerSheet | null>(null);
  const { attempt, items, assets } = session;
  const { position, deadline, requested } = attempt;
  const item = items[position]!;
  const total = items.length;
  const renumbered = items.some(({ number }, index) => number !== index + 1);
  const { answered, unanswered } = countsOf(items);

  const step = (by: number): void => controls.goTo(position + by);
  const choose = (chosen: number | null): void => controls.choose(position, chosen);
  const finish = (): void => void controls.finish();
  // Studied answers are final already, so with none left there is nothing to confirm.
  const submit = attempt.mode === 'study' && unanswered === 0 ? finish : () => setSheet('submit');

  useBackButton(() => setSheet('leave'));
  useKeys((key) => {
    const option = item.optionOrder[Number(toAsciiDigits(key)) - 1];
    if (option !== undefined) choose(option);
    else if (key === 'ArrowRight') step(1);
    else if (key === 'ArrowLeft') step(-1);
  });

  const footer = (
    <Row gap="md">
      <IconButton
        icon={ChevronLeft}
        label={t('quiz.previous')}
        disabled={position === 0}
        onPress={() => step(-1)}
        style={styles.previous}
      />
      {position === total - 1 ? (
        <Button grow label={t('quiz.submit')} onPress={submit} />
      ) : (
        <Button
          grow
          label={t('quiz.next')}
          variant={item.chosen === null ? 'soft' : 'primary'}
          onPress={() => step(1)}
        />
      )}
    </Row>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <Column style={styles.top}>
        <Row>
          <IconButton icon={X} label={t('quiz.leave')} onPress={() => setSheet('leave')} />
          <Column align="center" grow>
            {deadline === null ? (
              <Text variant="heading">{t(`quiz.${attempt.kind}`)}</Text>
            ) : (
              <QuizClock attempt={session.attempt} />
            )}
          </Column>
          <IconButton icon={LayoutGrid} label={t('quiz.grid')} onPress={() => setSheet('grid')} />
        </Row>
        <ProgressBar value={answered / total} label={t('quiz.answeredOf', { answered, total })} />
        {notice}
      </Column>
      <Row gap="none" style={styles.tools}>
        <Text role="heading" variant="label" color="muted" grow>
          {t(renumbered ? 'bank.printedPosition' : 'quiz.position', {
            number: item.number,
            position: position + 1,
            total,
          })}
        </Text>
        <WordingButton question={item.question} />
        <IconButton
          icon={Flag}
          variant="plain"
          role="checkbox"
          aria-checked={item.flagged}
          label={t('quiz.flag')}
          color={item.flagged ? 'warning' : 'secondary'}
          filled={item.flagged}
          onPress={() => controls.toggleFlag(position)}
        />
        {/* A sealed question cannot be bookmarked until its tournament is released. */}
        {!attempt.withheld && <StarButton questionId={item.question.id} />}
      </Row>
      <SwipeArea onSwipe={step}>
        <QuestionPage
          key={position}
          item={item}
          assets={assets}
          revising={attempt.kind === 'revision'}
          onChoose={choose}
        >
          {position === 0 && requested > total && (
            <Notice message={t('quiz.short', { requested, count: total })} />
          )}
        </QuestionPage>
      </SwipeArea>
      {sheet && (
        <PlayerSheets
          open={sheet}
          session={session}
          onOpen={setSheet}
          onPick={controls.goTo}
          onFinish={finish}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.gutter, paddingTop: space.md },
  tools: { paddingLeft: space.gutter, paddingRight: space.sm, paddingTop: space.xs },
  previous: { width: 52, height: 52 },
});
