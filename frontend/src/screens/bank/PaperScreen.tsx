import type { CatalogPaper } from '@medha/core/bank/catalog';
import type { QuizMode } from '@medha/core/quiz/attempt';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { Badge, Button, Card, Column, ListRow, Notice, Row, Screen, Text } from '@/components/ui';
import { useStartPaper } from '@/hooks/usePapers';
import { useLocale } from '@/i18n';
import { paperName } from '@/lib/paperName';
import { openQuiz } from '@/lib/quizRoutes';

import { DownloadProgress } from '../downloads/DownloadProgress';
import { FormatBanner } from './FormatBanner';
import { RoutePaper } from './FromCatalog';
import { Sittings } from './Sittings';
import { useDownloading, usePaperDownload } from './usePaperDownload';
import { modelName, paperFailure } from './wording';

function Heading({ paper }: { paper: CatalogPaper }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { downloaded, busy, download } = usePaperDownload(paper);
  const model = paper.kind === 'model';
  const caveats = [
    model && t('bank.modelHelp'),
    paper.followsExam ? model && t('bank.unofficial') : t('bank.practiceOnly'),
  ].filter(Boolean);
  return (
    <Column>
      <Row wrap>
        {model ? (
          <Badge
            tone="warning"
            icon={Sparkles}
            label={`${modelName(paper, locale)} · ${t('bank.modelWritten')}`}
          />
        ) : (
          <Badge tone="brand" icon={History} label={t('bank.pastPaper')} />
        )}
        {downloaded && <Badge tone="right" icon={CloudCheck} label={t('bank.downloaded')} />}
      </Row>
      <FormatBanner format={paper} questionCount={paper.questionCount} />
      {caveats.length > 0 && (
        <Text variant="caption" color="muted">
          {caveats.join(' ')}
        </Text>
      )}
      {!downloaded && (
        <Button
          variant="soft"
          icon={Download}
          label={t('bank.download', { size: format.bytes(paper.packBytes) })}
          busy={busy}
          onPress={download}
        />
      )}
    </Column>
  );
}

function Paper({ paper }: { paper: CatalogPaper }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const start = useStartPaper(paper);
  const downloading = useDownloading();
  const begin = (mode: QuizMode): void => start.mutate(mode, { onSuccess: openQuiz });
  return (
    <Screen
      title={paperName(paper, locale)}
      footer={
        <>
          {downloading && <DownloadProgress />}
          {start.error && <Notice tone="wrong" message={paperFailure(start.error, locale)} />}
          <Button
            icon={Timer}
            label={t('bank.sit', { minutes: paper.durationMin })}
            busy={start.isPending}
            onPress={() => begin('test')}
          />
        </>
      }
    >
      <Heading paper={paper} />
      <Card>
        <ListRow
          icon={FileText}
          title={t('bank.read')}
          subtitle={t('bank.readHelp')}
          onPress={() => router.push(`/paper/${paper.id}/read`)}
        />
        <ListRow
          icon={BookOpen}
          tone="right"
          title={t('bank.study')}
          subtitle={t('bank.studyHelp')}
          disabled={start.isPending}
          onPress={() => begin('study')}
        />
      </Card>
      <Sittings refId={paper.id} title={t('bank.sittings')} />
    </Screen>
  );
}

export const PaperScreen = (): ReactElement => (
  <RoutePaper>{(paper) => <Paper paper={paper} />}</RoutePaper>
);
