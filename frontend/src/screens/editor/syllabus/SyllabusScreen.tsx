import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { useSubjectChoices } from '@/components/editor/choices';
import { Button, FilterTabs, List, ListRow, Loaded, Row, Screen } from '@/components/ui';
import { useSyllabus } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';

import { AddButton, NEW, openEditor } from '../parts';

export function SyllabusScreen(): ReactElement {
  const { t } = useLocale();
  const subjects = useSubjectChoices();
  const [chosen, setChosen] = useState<string>();
  const subjectId = chosen ?? subjects[0]?.value;
  const header = (
    <>
      <FilterTabs options={subjects} value={subjectId} onChange={setChosen} />
      <Row wrap>
        <Button
          compact
          variant="soft"
          icon={Plus}
          label={t('editor.newChapter')}
          onPress={() => openEditor(`chapters/${NEW}?subjectId=${subjectId}`)}
        />
        <Button
          compact
          variant="plain"
          icon={Pencil}
          label={t('editor.editSubject')}
          onPress={() => openEditor(`subjects/${subjectId}`)}
        />
      </Row>
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('editor.syllabus')}
      actions={<AddButton label={t('editor.newSubject')} place={`subjects/${NEW}`} />}
    >
      <Loaded inset query={useSyllabus()}>
        {({ chapters }) => (
          <List
            gap="xs"
            header={subjectId && header}
            data={chapters.filter((chapter) => chapter.subjectId === subjectId)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                subtitle={item.nameEn}
                onPress={() => openEditor(`chapters/${item.id}`)}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
