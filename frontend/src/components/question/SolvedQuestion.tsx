import type { Outcome } from '@medha/core/quiz/attempt';
import type { ReactElement, ReactNode } from 'react';

import { Badge, Card, Row, Text } from '@/components/ui';
import { useLocale } from '@/i18n';

import { Options } from './Options';
import { QuestionBody, type QuestionProps } from './QuestionBody';
import { StarButton, WordingButton } from './QuestionTools';
import { ReportButton } from './ReportButton';
import { Solution } from './Solution';
import { VERDICT_EMBLEMS } from './verdicts';

interface SolvedQuestionProps extends QuestionProps {
  /** Its number or chapter. */
  heading: string;
  optionOrder?: number[];
  chosen?: number | null;
  verdict?: Outcome | null;
  /** Shown between the options and the solution. */
  children?: ReactNode;
}

/** A question with its key and solution. One whose key is withheld shows only what was chosen. */
export function SolvedQuestion({
  question,
  assets,
  heading,
  optionOrder,
  chosen,
  verdict,
  children,
}: SolvedQuestionProps): ReactElement {
  const { t } = useLocale();
  const status = question.voided ? 'void' : verdict;
  return (
    <Card testID="solved-question">
      <Row gap="none">
        <Row wrap grow>
          <Text variant="label" color="muted">
            {heading}
          </Text>
          {status && <Badge {...VERDICT_EMBLEMS[status]} label={t(`question.${status}`)} />}
        </Row>
        <WordingButton question={question} />
        {question.correctIndex !== null && <StarButton questionId={question.id} />}
      </Row>
      <QuestionBody question={question} assets={assets} />
      <Options question={question} assets={assets} order={optionOrder} chosen={chosen} revealed />
      {children}
      {question.correctIndex === null ? (
        <ReportButton questionId={question.id} />
      ) : (
        <Solution question={question} assets={assets} />
      )}
    </Card>
  );
}
