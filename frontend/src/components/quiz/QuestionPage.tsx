import type { Outcome } from '@medha/core/quiz/attempt';
import Eraser from 'lucide-react-native/icons/eraser';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { MasteryOffer } from '@/components/mistakes/MasteryOffer';
import { Options } from '@/components/question/Options';
import { QuestionBody } from '@/components/question/QuestionBody';
import { ReportButton } from '@/components/question/ReportButton';
import { Solution } from '@/components/question/Solution';
import { VERDICT_EMBLEMS } from '@/components/question/verdicts';
import { Button, Card, IconDisc, Row, Text } from '@/components/ui';
import type { QuizItem } from '@/db/attempts/types';
import type { QuestionAssets } from '@/db/bank/questions';
import { useWording } from '@/hooks/useWording';
import { useLocale } from '@/i18n';
import { haptic } from '@/lib/haptics';
import { space } from '@/theme';

/** The most of the screen that a fresh verdict may scroll into, so that the question stays near. */
const VERDICT_SHARE = 0.3;

function VerdictLine({
  item,
  verdict,
  fresh,
}: {
  item: QuizItem;
  verdict: Outcome;
  fresh: boolean;
}): ReactElement {
  const { t } = useLocale();
  const { letters } = useWording(item.question);
  const letter = letters.charAt(item.optionOrder.indexOf(item.question.correctIndex ?? -1));
  const right = verdict === 'correct';
  const words =
    verdict === 'void'
      ? t('quiz.voidVerdict')
      : t(right ? 'quiz.rightVerdict' : 'quiz.wrongVerdict', { letter });
  useEffect(() => {
    if (fresh) haptic(right ? 'right' : 'wrong');
  }, [fresh, right]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(words), [words]);
  const emblem = VERDICT_EMBLEMS[verdict];
  return (
    <Row testID="verdict" role="status">
      <IconDisc {...emblem} size={32} />
      <Text bold color={emblem.tone} grow>
        {words}
      </Text>
    </Row>
  );
}

interface QuestionPageProps {
  item: QuizItem;
  assets: QuestionAssets;
  revising: boolean;
  onChoose: (chosen: number | null) => void;
  /** Above the question. */
  children: ReactNode;
}

/** One question of a running quiz. It is mounted anew for each. */
export function QuestionPage({
  item,
  assets,
  revising,
  onChoose,
  children,
}: QuestionPageProps): ReactElement {
  const { t } = useLocale();
  const { question, optionOrder, chosen, verdict } = item;
  const scroller = useRef<ScrollView>(null);
  const view = useRef({ height: 0, top: 0, shownVerdict: false });
  const [fresh] = useState(verdict === null);

  const showVerdict = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const { height, top, shownVerdict } = view.current;
    view.current.shownVerdict = true;
    const y = layout.y + Math.min(layout.height + space.lg, height * VERDICT_SHARE) - height;
    if (fresh && !shownVerdict && y > top) scroller.current?.scrollTo({ y });
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      testID={`question-${question.id}`}
      contentContainerStyle={styles.page}
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (view.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
    >
      {children}
      <QuestionBody question={question} assets={assets} variant="question" />
      <Options
        question={question}
        assets={assets}
        order={optionOrder}
        chosen={chosen}
        revealed={verdict !== null}
        onChoose={onChoose}
      />
      {verdict ? (
        <Card onLayout={showVerdict}>
          <VerdictLine item={item} verdict={verdict} fresh={fresh} />
          {revising && verdict === 'correct' && <MasteryOffer questionId={question.id} />}
          <Solution question={question} assets={assets} />
        </Card>
      ) : (
        <Row wrap justify="space-between">
          <ReportButton questionId={question.id} />
          {chosen !== null && (
            <Button
              compact
              variant="plain"
              icon={Eraser}
              label={t('quiz.clear')}
              onPress={() => onChoose(null)}
            />
          )}
        </Row>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
