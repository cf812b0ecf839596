import type { ExamFormat } from '@medha/core/bank/exams';
import { shelvesOf, type Shelf } from '@medha/core/bank/shelves';
import { useLocalSearchParams } from 'expo-router';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';

import { Badge, Button, Column, List, Notice, Screen, Section, Text } from '@/components/ui';
import { mockRefOf } from '@/hooks/useMock';
import { useLocale } from '@/i18n';
import { paperName } from '@/lib/paperName';

import { FormatBanner } from './FormatBanner';
import { FromCatalog } from './FromCatalog';
import { MockSheet } from './MockSheet';
import { PaperRow } from './PaperRow';
import { Sittings } from './Sittings';
import { useShareName } from './useShareName';

function Format({ format }: { format: ExamFormat }): ReactElement {
  const locale = useLocale();
  const shareName = useShareName();
  const { split, followsExam } = format;
  return (
    <Column gap="sm">
      <FormatBanner
        format={format}
        questionCount={split.reduce((sum, { count }) => sum + count, 0)}
      >
        <Text variant="small" color="onFill">
          {split
            .map((share) => `${shareName(share)}\u00a0${locale.format.number(share.count)}`)
            .join(' · ')}
        </Text>
      </FormatBanner>
      <Text variant="caption" color={followsExam ? 'muted' : 'warning'}>
        {locale.t(followsExam ? 'bank.unofficial' : 'bank.practiceOnly')}
      </Text>
    </Column>
  );
}

function Exam({ shelf }: { shelf: Shelf }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [mocking, setMocking] = useState(false);
  const { format, past, model } = shelf;
  return (
    <Screen
      scroll={false}
      title={paperName({ ...shelf, year: null }, locale)}
      footer={<Button icon={Shuffle} label={t('bank.newMock')} onPress={() => setMocking(true)} />}
    >
      <List
        data={past}
        gap="sm"
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PaperRow paper={item} />}
        header={
          <>
            {format && <Format format={format} />}
            {past.length > 0 && <Section title={t('bank.past')} />}
          </>
        }
        footer={
          <>
            {model.length > 0 && (
              <Section
                title={t('bank.model')}
                action={<Badge tone="warning" icon={Sparkles} label={t('bank.modelWritten')} />}
              >
                {model.map((paper) => (
                  <PaperRow key={paper.id} paper={paper} />
                ))}
              </Section>
            )}
            {past.length === 0 && (
              <Notice
                tone="neutral"
                message={t(model.length > 0 ? 'bank.noPastHelp' : 'bank.noPapersHelp')}
              />
            )}
            <Sittings refId={mockRefOf(shelf)} title={t('bank.mocks')} />
          </>
        }
      />
      {mocking && <MockSheet shelf={shelf} onClose={() => setMocking(false)} />}
    </Screen>
  );
}

export function ExamScreen(): ReactElement {
  const { examId } = useLocalSearchParams<{ examId: string }>();
  return (
    <FromCatalog find={({ papers }) => shelvesOf(papers).find(({ id }) => id === examId)}>
      {(shelf) => <Exam shelf={shelf} />}
    </FromCatalog>
  );
}
