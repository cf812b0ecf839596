import History from 'lucide-react-native/icons/history';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactElement, type ReactNode } from 'react';

import { Badge, Column, Row } from '@/components/ui';
import type { QuestionAssets, StoredQuestion } from '@/db/bank/questions';
import { useCatalog } from '@/hooks/useCatalog';
import { useWording } from '@/hooks/useWording';
import { useLocale } from '@/i18n';
import { paperName } from '@/lib/paperName';
import type { TypeVariant } from '@/theme/type';

import { Figure } from './Figure';
import { RichText } from './RichText';

function AskedIn({ paperIds }: { paperIds: string[] }): ReactNode {
  const locale = useLocale();
  const papers = useCatalog().data?.papers.filter(({ id }) => paperIds.includes(id)) ?? [];
  return (
    papers.length > 0 && (
      <Row wrap gap="xs">
        {papers.map((paper) => (
          <Badge key={paper.id} tone="brand" icon={History} label={paperName(paper, locale)} />
        ))}
      </Row>
    )
  );
}

export interface QuestionProps {
  question: StoredQuestion;
  assets: QuestionAssets;
}

/** What is asked: where the question comes from, its text and its figure. */
export const QuestionBody = memo(function QuestionBody({
  question,
  assets,
  variant = 'body',
}: QuestionProps & { variant?: TypeVariant }): ReactElement {
  const { t } = useLocale();
  const { text } = useWording(question);
  const { source, templateId, askedIn, figureId } = question;
  const figure = figureId && assets.figures[figureId];
  return (
    <Column testID="question-body">
      {source === 'ai' && (
        <Badge
          tone="warning"
          icon={Sparkles}
          label={t(templateId ? 'question.fromTemplates' : 'question.aiGenerated')}
        />
      )}
      {askedIn?.length ? <AskedIn paperIds={askedIn} /> : null}
      <RichText text={text} typeset={assets.typeset} variant={variant} />
      {figure ? <Figure uri={figure} /> : null}
    </Column>
  );
});
