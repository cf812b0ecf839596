import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuestionBody } from '@/components/question/QuestionBody';
import { QuestionById } from '@/components/question/QuestionById';
import { Card, EmptyState, List, Loaded, Screen, SearchField, Text } from '@/components/ui';
import { LONGEST_SEARCH, searchQuestions, type SearchHit } from '@/db/bank/search';
import { useChapterName } from '@/hooks/useChapterName';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { downloadPack, useInstalledPacks } from '@/hooks/usePacks';
import { useSettled } from '@/hooks/useSettled';
import { useLocale } from '@/i18n';
import { openQuestion } from '@/lib/quizRoutes';
import { space } from '@/theme';

function HitCard({ questionId, packId }: SearchHit): ReactElement {
  const chapterName = useChapterName();
  const open = (): void => {
    // As when a chapter is opened: its key may have been corrected since the download.
    downloadPack(packId).catch(() => undefined);
    openQuestion(questionId);
  };
  return (
    <QuestionById id={questionId}>
      {(loaded) => (
        <Card testID="hit" onPress={open}>
          <Text variant="label" color="muted">
            {chapterName(loaded.question.chapterId)}
          </Text>
          <QuestionBody {...loaded} />
        </Card>
      )}
    </QuestionById>
  );
}

function NoHits({ typed }: { typed: string }): ReactElement {
  const { t } = useLocale();
  const nothingSaved = useInstalledPacks().data?.every((pack) => pack.questionCount === 0);
  const action = { label: t('search.openDownloads'), onPress: () => router.push('/downloads') };
  if (nothingSaved) {
    return (
      <EmptyState
        icon={Download}
        title={t('search.nothingSaved')}
        message={t('search.nothingSavedHelp')}
        action={action}
      />
    );
  }
  return typed ? (
    <EmptyState
      icon={SearchX}
      title={t('common.noMatch')}
      message={t('search.noMatchHelp')}
      action={action}
    />
  ) : (
    <EmptyState icon={Search} title={t('search.prompt')} message={t('search.promptHelp')} />
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useLocale();
  const [text, setText] = useState('');
  const typed = useSettled(text.trim());
  const query = useLocalQuery('packs', ['search', typed], (db) => searchQuestions(db, typed));
  return (
    <Screen title={t('search.title')} scroll={false}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          maxLength={LONGEST_SEARCH}
          placeholder={t('search.field')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <Loaded inset query={query}>
        {({ hits, more }) => (
          <List
            key={typed}
            data={hits}
            keyExtractor={({ questionId }) => questionId}
            header={
              hits.length > 0 && (
                <Text role="status" variant="small" color="muted">
                  {t(more ? 'search.first' : 'common.questions', { count: hits.length })}
                </Text>
              )
            }
            empty={<NoHits typed={typed} />}
            renderItem={({ item }) => <HitCard {...item} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
