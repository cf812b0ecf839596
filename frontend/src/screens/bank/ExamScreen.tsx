import type { CatalogPaper } from '@medha/core/bank/catalog';
import type { ExamFormat } from '@medha/core/bank/exams';
import { shelvesOf, type Shelf } from '@medha/core/bank/shelves';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Badge, Button, Column, List, Notice, Screen, Section, Text } from '@/components/ui';
import { startDownloads } from '@/downloads/queue';
import { byPackId, bytesOf, toFetch } from '@/downloads/selection';
import { mockRefOf } from '@/hooks/useMock';
import { useInstalledPacks } from '@/hooks/usePacks';
import { useLocale } from '@/i18n';
import { paperName } from '@/lib/paperName';
import { space } from '@/theme';

import { DownloadProgress } from '../downloads/DownloadProgress';
import { FormatBanner } from './FormatBanner';
import { FromCatalog } from './FromCatalog';
import { MockSheet } from './MockSheet';
import { PaperRow } from './PaperRow';
import { Sittings } from './Sittings';
import { useDownloading } from './usePaperDownload';
import { useShareName } from './useShareName';

function Format({ format }: { format: ExamFormat }): ReactElement {
  const locale = useLocale();
  const shareName = useShareName();
  const { split, followsExam } = format;
  return (
    <Column gap="sm" style={{ paddingBottom: space.sm }}>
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

function DownloadAll({ papers }: { papers: CatalogPaper[] }): ReactNode {
  const { t, format } = useLocale();
  const installed = useInstalledPacks().data;
  const wanted = installed ? toFetch(papers, byPackId(installed)) : [];
  return (
    wanted.length > 1 && (
      <Button
        compact
        variant="plain"
        icon={Download}
        label={t('bank.downloadAll', { size: format.bytes(bytesOf(wanted)) })}
        onPress={() => startDownloads(wanted)}
      />
    )
  );
}

function Exam({ shelf }: { shelf: Shelf }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [mocking, setMocking] = useState(false);
  const downloading = useDownloading();
  const { format, past, model } = shelf;
  return (
    <Screen
      scroll={false}
      title={paperName({ ...shelf, year: null }, locale)}
      footer={
        <>
          {downloading && !mocking && <DownloadProgress />}
          <Button icon={Shuffle} label={t('bank.newMock')} onPress={() => setMocking(true)} />
        </>
      }
    >
      <List
        data={past}
        gap="sm"
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PaperRow paper={item} />}
        header={
          <>
            {format && <Format format={format} />}
            {past.length > 0 && (
              <Section title={t('bank.past')} action={<DownloadAll papers={past} />} />
            )}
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
