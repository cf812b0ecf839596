import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuestionBody } from '@/components/question/QuestionBody';
import { QuestionById } from '@/components/question/QuestionById';
import { StarButton } from '@/components/question/QuestionTools';
import { Card, EmptyState, List, Loaded, Screen, Text } from '@/components/ui';
import { useBookmarks } from '@/hooks/useBookmarks';
import { useChapterName } from '@/hooks/useChapterName';
import { useLocale } from '@/i18n';
import { openQuestion } from '@/lib/quizRoutes';
import { space, TOUCH_TARGET } from '@/theme';

export function BookmarksScreen(): ReactElement {
  const { t } = useLocale();
  const chapterName = useChapterName();
  return (
    <Screen title={t('bookmarks.title')} scroll={false}>
      <Loaded query={useBookmarks()} inset>
        {(bookmarks) => (
          <List
            data={bookmarks}
            keyExtractor={({ questionId }) => questionId}
            empty={
              <EmptyState
                icon={Star}
                title={t('bookmarks.empty')}
                message={t('bookmarks.emptyHelp')}
                action={{
                  label: t('mistakes.goPractise'),
                  onPress: () => router.dismissTo('/practice'),
                }}
              />
            }
            renderItem={({ item: { questionId, chapterId } }) => (
              <View testID="bookmark">
                <Card onPress={() => openQuestion(questionId)}>
                  <Text variant="label" color="muted" style={styles.chapter}>
                    {chapterName(chapterId)}
                  </Text>
                  <QuestionById id={questionId}>
                    {(loaded) => <QuestionBody {...loaded} />}
                  </QuestionById>
                </Card>
                <View style={styles.star}>
                  <StarButton questionId={questionId} undoable />
                </View>
              </View>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chapter: { paddingRight: TOUCH_TARGET },
  star: { position: 'absolute', top: space.xs, right: space.xs },
});
