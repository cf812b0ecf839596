import type { ListedQuestion } from '@medha/core/editing/wire';
import type { ReactElement } from 'react';

import { RichText } from '@/components/question/RichText';
import { Badge, Column, Row, Text } from '@/components/ui';
import { useSyllabus } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';

import { STATUS_TONES } from './choices';

/** A question in a list. Its formulas come from the `TypesetContext` above. */
export function QuestionLine({
  question: { text, status, chapterId },
}: {
  question: ListedQuestion;
}): ReactElement {
  const { t, nameOf } = useLocale();
  const chapter = useSyllabus().data?.chapters.find(({ id }) => id === chapterId);
  return (
    <Column gap="xs" grow>
      <RichText text={text} />
      <Row wrap>
        <Badge tone={STATUS_TONES[status]} label={t(`editor.${status}`)} />
        <Text variant="caption" color="muted">
          {chapterId ? chapter && nameOf(chapter) : t('editor.noChapter')}
        </Text>
      </Row>
    </Column>
  );
}
