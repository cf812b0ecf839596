import type { Difficulty } from '@medha/core/questions/question';
import type { SyncedAiSet } from '@medha/core/sync/records';
import Shapes from 'lucide-react-native/icons/shapes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { EmptyState, FilterTabs, List, ListRow, Loaded, Screen } from '@/components/ui';
import { useUser } from '@/hooks/useAccount';
import { useCatalog } from '@/hooks/useCatalog';
import { useChapterName } from '@/hooks/useChapterName';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useAiSets, useGenerate, useStartAiSet } from '@/hooks/useGenerator';
import { useLocale } from '@/i18n';
import { openQuiz } from '@/lib/quizRoutes';

import { GeneratorForm } from './GeneratorForm';

const TABS = ['newSet', 'mySets'] as const;

function SetRow({ set, onPress }: { set: SyncedAiSet; onPress: () => void }): ReactElement {
  const { t, format } = useLocale();
  const facts = [
    t('common.questions', { count: set.questionIds.length }),
    t(`editor.${set.difficulty as Difficulty}`),
    format.date(set.createdAt),
  ];
  const origin = t(set.fromTemplates ? 'question.fromTemplates' : 'question.aiGenerated');
  return (
    <ListRow
      icon={set.fromTemplates ? Shapes : Sparkles}
      tone="upcoming"
      title={useChapterName()(set.chapterId)}
      subtitle={`${facts.join(' · ')}\n${origin}`}
      onPress={onPress}
    />
  );
}

export function GeneratorScreen(): ReactElement {
  const { t } = useLocale();
  const user = useUser();
  const [tab, setTab] = useState<(typeof TABS)[number]>('newSet');
  const catalog = useCatalog();
  const sets = useAiSets();
  const generate = useGenerate();
  const start = useStartAiSet();
  const onError = useFailureToast();
  const practise = (set: SyncedAiSet): void => {
    if (!start.isPending) start.mutate(set, { onSuccess: (id) => openQuiz(id), onError });
  };

  if (!user) {
    return (
      <Screen title={t('home.generator')}>
        <SignInPrompt reason={t('generator.prompt')} />
      </Screen>
    );
  }
  const tabs = (
    <FilterTabs
      options={TABS.map((value) => ({ value, label: t(`generator.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );
  return tab === 'newSet' ? (
    <Screen title={t('home.generator')}>
      {tabs}
      <Loaded query={catalog}>
        {(loaded) => (
          <GeneratorForm
            catalog={loaded}
            busy={generate.isPending}
            error={generate.error}
            onSubmit={(request) => generate.mutate(request, { onSuccess: practise })}
          />
        )}
      </Loaded>
    </Screen>
  ) : (
    <Screen title={t('home.generator')} scroll={false}>
      <List
        header={tabs}
        data={sets.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SetRow set={item} onPress={() => practise(item)} />}
        empty={
          <Loaded query={sets}>
            {() => (
              <EmptyState
                icon={Sparkles}
                title={t('generator.noSets')}
                message={t('generator.noSetsHint')}
                action={{ label: t('generator.newSet'), onPress: () => setTab('newSet') }}
              />
            )}
          </Loaded>
        }
      />
    </Screen>
  );
}
