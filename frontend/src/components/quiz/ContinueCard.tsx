import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { Card, Column, Icon, Ring, Row, Text } from '@/components/ui';
import { useOpenAttempt } from '@/hooks/useQuizStart';
import { useLocale } from '@/i18n';
import { openQuiz } from '@/lib/quizRoutes';

/** The way back into an unfinished quiz. With none, it shows `otherwise`. */
export function ContinueCard({ otherwise = null }: { otherwise?: ReactNode }): ReactNode {
  const { t } = useLocale();
  const { data: attempt, isPending } = useOpenAttempt();
  if (!attempt) return isPending ? null : otherwise;
  const { id, answered, total, kind } = attempt;
  const progress = t('quiz.answeredOf', { answered, total });
  return (
    <Card tone="brand" onPress={() => openQuiz(id)}>
      <Row gap="md">
        <Ring value={answered / total} label={t(`quiz.${kind}`)} size={52}>
          <Icon icon={Play} color="brand" filled size={18} />
        </Ring>
        <Column gap="none" grow>
          <Text bold>{t('quiz.resume')}</Text>
          <Text variant="small" color="secondary">
            {progress}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
