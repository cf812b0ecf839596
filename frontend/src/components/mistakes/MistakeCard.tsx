import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';

import { QuestionBody, type QuestionProps } from '@/components/question/QuestionBody';
import { QuestionById } from '@/components/question/QuestionById';
import { RichText } from '@/components/question/RichText';
import { Badge, Button, Card, Column, Icon, Row, Text } from '@/components/ui';
import type { Mistake } from '@/db/history/mistakes';
import { useMastering } from '@/hooks/useMastering';
import { useWording } from '@/hooks/useWording';
import { useLocale } from '@/i18n';
import { openQuestion } from '@/lib/quizRoutes';

function GivenAnswer({
  question,
  assets,
  chosen,
}: QuestionProps & { chosen: number }): ReactElement {
  const { t } = useLocale();
  const { options } = useWording(question);
  return (
    <Column gap="none" testID="given-answer">
      <Row gap="xs">
        <Icon icon={X} color="wrong" size={14} />
        <Text variant="caption" bold color="wrong">
          {t('question.yourAnswer')}
        </Text>
      </Row>
      <RichText text={options[chosen] ?? ''} typeset={assets.typeset} color="secondary" />
    </Column>
  );
}

interface MistakeCardProps {
  mistake: Mistake;
  chapterName?: string;
}

export const MistakeCard = memo(function MistakeCard({
  mistake,
  chapterName,
}: MistakeCardProps): ReactElement {
  const { t } = useLocale();
  const { questionId, wrongCount, lastChosen, due, offerMastery } = mistake;
  const { master, busy } = useMastering(questionId);
  return (
    <Card testID="mistake">
      <Column gap="xs">
        <Text variant="label" color="muted">
          {chapterName}
        </Text>
        <Row wrap gap="xs">
          <Badge tone="wrong" label={t('mistakes.wrongCount', { count: wrongCount })} />
          {due && <Badge tone="warning" icon={CalendarClock} label={t('mistakes.due')} />}
        </Row>
      </Column>
      <QuestionById id={questionId}>
        {(loaded) => (
          <>
            <QuestionBody {...loaded} />
            <GivenAnswer {...loaded} chosen={lastChosen} />
          </>
        )}
      </QuestionById>
      {offerMastery && (
        <Text variant="small" color="right">
          {t('mistakes.offer')}
        </Text>
      )}
      <Row wrap justify="space-between" gap="none">
        <Button
          compact
          variant={offerMastery ? 'primary' : 'plain'}
          icon={Award}
          label={t('mistakes.master')}
          busy={busy}
          onPress={master}
        />
        <Button
          compact
          variant="plain"
          icon={BookOpen}
          label={t('mistakes.solution')}
          onPress={() => openQuestion(questionId)}
        />
      </Row>
    </Card>
  );
});
