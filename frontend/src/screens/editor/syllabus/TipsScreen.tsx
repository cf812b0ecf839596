import { plainText } from '@medha/core/text/markup';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';

import { editorApi } from '@/api/editor';
import { labelOf, useChapterChoices, useSubjectChoices } from '@/components/editor/choices';
import { LoadedScreen } from '@/components/editor/FormScreen';
import { EmptyState, FilterTabs, List, ListRow, Loaded, Screen } from '@/components/ui';
import { useEditorQuery, useSyllabus } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';

import { AddButton, NEW, openEditor } from '../parts';

function Tips({ firstSubjectId }: { firstSubjectId: string }): ReactElement {
  const { t, nameOf } = useLocale();
  const [subjectId, setSubjectId] = useState(firstSubjectId);
  const chapters = useChapterChoices(subjectId);
  const query = useEditorQuery(['tips', subjectId], () => editorApi.tips(subjectId));
  return (
    <Screen
      scroll={false}
      title={t('editor.tips')}
      actions={
        <AddButton label={t('editor.newTip')} place={`tips/${NEW}?subjectId=${subjectId}`} />
      }
    >
      <List
        gap="xs"
        header={
          <FilterTabs options={useSubjectChoices()} value={subjectId} onChange={setSubjectId} />
        }
        data={query.data?.tips}
        keyExtractor={({ id }) => id}
        empty={
          <Loaded query={query}>
            {() => <EmptyState icon={Lightbulb} title={t('editor.noTips')} />}
          </Loaded>
        }
        renderItem={({ item }) => (
          <ListRow
            title={plainText(nameOf({ name: item.title, nameEn: item.titleEn }))}
            subtitle={labelOf(chapters, item.chapterId)}
            onPress={() => openEditor(`tips/${item.id}`)}
          />
        )}
      />
    </Screen>
  );
}

export function TipsScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <LoadedScreen title={t('editor.tips')} query={useSyllabus()}>
      {({ subjects }) => <Tips firstSubjectId={subjects[0]?.id ?? ''} />}
    </LoadedScreen>
  );
}
