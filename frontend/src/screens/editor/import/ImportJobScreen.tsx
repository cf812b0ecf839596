import type { ImportDetail } from '@medha/core/importing/preview';
import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { LoadedScreen } from '@/components/editor/FormScreen';
import { Card, EmptyState, ProgressBar, Screen, Text } from '@/components/ui';
import { useImport } from '@/hooks/editor/useImports';
import { useLocale } from '@/i18n';
import { importProblem } from '@/i18n/importProblems';
import { goBack } from '@/lib/navigation';

import { PreviewStep } from './PreviewStep';
import { SavedStep } from './SavedStep';

function Standing({ state, done, total, refusal, kept }: ImportDetail): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const title = t(`importing.state-${state}`);
  const again = { label: t('importing.startAgain'), onPress: goBack };
  if (refusal)
    return (
      <EmptyState
        icon={FileX}
        title={title}
        message={importProblem(refusal, locale)}
        action={again}
      />
    );
  if (state === 'undone') {
    return (
      <EmptyState
        icon={Undo}
        title={title}
        message={kept > 0 ? t('importing.kept', { count: kept }) : ''}
        action={again}
      />
    );
  }
  return (
    <Card>
      <Text variant="heading">{title}</Text>
      <ProgressBar value={total > 0 ? done / total : 0} label={title} />
      {total > 0 && <Text>{t('importing.progress', { done, total })}</Text>}
      <Text variant="small" color="muted">
        {t('importing.goesOn')}
      </Text>
    </Card>
  );
}

export function ImportJobScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t('importing.title')} query={useImport(id)}>
      {(job) => {
        if (job.state === 'preview') return <PreviewStep job={job} />;
        if (job.state === 'saved') return <SavedStep job={job} />;
        return (
          <Screen title={job.name}>
            <Standing {...job} />
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
