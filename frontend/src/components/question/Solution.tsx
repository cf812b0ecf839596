import { MODEL_WRITTEN } from '@medha/core/questions/question';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';

import { Chip, Column, Row, Text } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { useLocale } from '@/i18n';

import type { QuestionProps } from './QuestionBody';
import { ReportButton } from './ReportButton';
import { RichText } from './RichText';

const EXTRAS = [
  { part: 'detail', icon: ListOrdered },
  { part: 'shortcut', icon: Zap },
] as const;

/** Closes every solution, in the Player and in each review. Actions on the question itself go here. */
function Colophon({ question: { id, credit } }: Pick<QuestionProps, 'question'>): ReactElement {
  const { t } = useLocale();
  return (
    <Row>
      <Text variant="caption" color="muted" grow>
        {credit === MODEL_WRITTEN
          ? t('question.modelWritten')
          : credit && t('question.credit', { credit })}
      </Text>
      <ReportButton questionId={id} />
    </Row>
  );
}

/** The short explanation, with the steps and the shortcut a tap away. */
export function Solution({ question, assets }: QuestionProps): ReactElement {
  const { t } = useLocale();
  const wording = useWording(question);
  const [open, setOpen] = useState<'detail' | 'shortcut'>();
  const extras = EXTRAS.filter(({ part }) => wording[part]);
  const extra = open && wording[open];
  return (
    <Column>
      <Column gap="xs">
        <Text variant="label" color="muted">
          {t('question.explanation')}
        </Text>
        <RichText text={wording.explanation} typeset={assets.typeset} />
      </Column>
      {extras.length > 0 && (
        <Row wrap>
          {extras.map(({ part, icon }) => (
            <Chip
              key={part}
              icon={icon}
              label={t(`question.${part}`)}
              selected={open === part}
              onPress={() => setOpen(open === part ? undefined : part)}
            />
          ))}
        </Row>
      )}
      {extra ? <RichText text={extra} typeset={assets.typeset} /> : null}
      <Colophon question={question} />
    </Column>
  );
}
