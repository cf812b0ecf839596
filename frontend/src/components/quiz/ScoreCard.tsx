import { accuracyOf, fromHundredths } from '@medha/core/quiz/score';
import type { ReactElement } from 'react';

import { VERDICT_EMBLEMS } from '@/components/question/verdicts';
import { Card, Column, FigureTile, Ring, Row, Text } from '@/components/ui';
import type { QuizSession } from '@/db/attempts/types';
import { useLocale, type PhraseKey } from '@/i18n';

const VERDICTS = ['correct', 'wrong', 'skipped'] as const;

function remarkOn(share: number): PhraseKey {
  if (share >= 0.85) return 'result.excellent';
  return share >= 0.6 ? 'result.good' : 'result.keepAtIt';
}

export function ScoreCard({ session: { attempt, items } }: { session: QuizSession }): ReactElement {
  const { t, format } = useLocale();
  const { markPerQ, negativeMark } = attempt.marks;
  const score = fromHundredths(attempt.score);
  const full = (attempt.correct + attempt.wrong + attempt.skipped) * markPerQ;
  const share = full > 0 ? score / full : 0;
  const accuracy = accuracyOf(attempt);
  const opened = items.filter((item) => item.timeMs > 0);
  const spentMs = opened.reduce((sum, item) => sum + item.timeMs, 0);
  const fraction = `${format.number(score)}/${format.number(full)}`;
  return (
    <Card>
      <Column align="center" gap="sm">
        <Ring value={share} label={t('result.score')} size={136}>
          <Text
            testID="score"
            variant={fraction.length > 7 ? 'heading' : 'title'}
            maxFontSizeMultiplier={1.1}
          >
            {fraction}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {t('result.score')}
          </Text>
        </Ring>
        <Text variant="heading" center>
          {t(remarkOn(share))}
        </Text>
        {negativeMark > 0 && (
          <Text variant="small" color="muted" center>
            {t('result.marking', { mark: markPerQ, penalty: negativeMark })}
          </Text>
        )}
      </Column>
      <Column gap="sm">
        <Row wrap>
          {VERDICTS.map((verdict) => (
            <FigureTile
              key={verdict}
              {...VERDICT_EMBLEMS[verdict]}
              value={format.number(attempt[verdict])}
              label={t(`question.${verdict}`)}
            />
          ))}
        </Row>
        <Row wrap>
          <FigureTile
            value={accuracy === null ? '–' : format.percent(accuracy)}
            label={t('result.accuracy')}
          />
          <FigureTile
            value={opened.length > 0 ? format.duration(spentMs / opened.length) : '–'}
            label={t('result.timePerQuestion')}
          />
        </Row>
      </Column>
    </Card>
  );
}
