import type { PreviewPage, PreviewRow, RowGroup } from '@medha/core/importing/preview';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';

import { Figure } from '@/components/question/Figure';
import { RichText, TypesetContext } from '@/components/question/RichText';
import { Badge, Card, Column, Icon, Notice, Row, Text } from '@/components/ui';
import { useLocale } from '@/i18n';
import { importProblem } from '@/i18n/importProblems';
import { paperName } from '@/lib/paperName';
import type { Tone } from '@/theme';

const TONES: Partial<Record<RowGroup, Tone>> = {
  ready: 'right',
  draft: 'warning',
  known: 'neutral',
  'left-out': 'wrong',
};

function groupOf({ outcome, problems }: PreviewRow): RowGroup {
  if (outcome === 'known' || outcome === 'left-out') return outcome;
  return problems.length > 0 ? 'draft' : 'ready';
}

/** A row as it was read. Unlike a candidate's question, it may have any number of options, or no key. */
export const RowCard = memo(function RowCard({
  row,
  page,
}: {
  row: PreviewRow;
  page: PreviewPage;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { number, correctIndex, keyWas, problems } = row;
  const letter = (index: number | null): string => t('importing.letters')[index ?? -1] ?? '–';
  const place = [
    number !== undefined && t('importing.number', { number }),
    row.sheet,
    t('importing.row', { row: row.row }),
  ];
  const figure = page.figures[row.figureId ?? ''];
  const group = groupOf(row);
  const wordings = row.en ? [row, row.en] : [row];
  return (
    <TypesetContext value={page}>
      <Card testID="import-row">
        <Row wrap>
          <Text variant="label" color="muted" grow>
            {place.filter(Boolean).join(' · ')}
          </Text>
          {row.outcome === 'update' && <Badge tone="brand" label={t('importing.update')} />}
          <Badge tone={TONES[group]} label={t(`importing.group-${group}`)} />
        </Row>
        {problems.length > 0 && (
          <Notice
            tone="warning"
            message={problems.map((problem) => importProblem(problem, locale)).join('\n')}
          />
        )}
        {keyWas !== undefined && (
          <Notice
            tone="upcoming"
            message={t('importing.keyWas', { was: letter(keyWas), now: letter(correctIndex) })}
          />
        )}
        {figure && <Figure uri={figure} />}
        {wordings.map(({ text, options, explanation, detail, shortcut }, version) => (
          <Column key={version} gap="xs">
            <RichText text={text} />
            {options.map((option, index) => (
              <Row key={index}>
                <Text variant="label" color={index === correctIndex ? 'right' : 'muted'}>
                  {letter(index)}
                </Text>
                <Column grow>
                  <RichText text={option} color={index === correctIndex ? 'right' : 'text'} />
                </Column>
                {index === correctIndex && (
                  <Row accessible role="img" aria-label={t('question.rightAnswer')}>
                    <Icon icon={Check} color="right" size={18} />
                  </Row>
                )}
              </Row>
            ))}
            {[explanation, detail, shortcut].map((part, at) =>
              part ? <RichText key={at} text={part} variant="small" color="secondary" /> : null,
            )}
          </Column>
        ))}
        {row.sources.length > 0 && (
          <Text variant="caption" color="muted">
            {row.sources.map((source) => paperName(source, locale)).join(', ')}
          </Text>
        )}
      </Card>
    </TypesetContext>
  );
});
