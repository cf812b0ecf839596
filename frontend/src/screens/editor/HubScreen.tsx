import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTree from 'lucide-react-native/icons/list-tree';
import MessageWarning from 'lucide-react-native/icons/message-square-warning';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { editorApi } from '@/api/editor';
import { Button, Column, ListRow, Screen, Section } from '@/components/ui';
import { useEditorQuery } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';

import { openEditor } from './parts';

const open = (place: string) => (): void => openEditor(place);

export function HubScreen(): ReactElement {
  const { t } = useLocale();
  const summary = useEditorQuery(['summary'], editorApi.summary).data;
  const unfilled = useEditorQuery(['unfilled'], editorApi.unfilled).data?.unfilled.length;
  const reported = summary?.reportedQuestions;
  return (
    <Screen
      title={t('editor.title')}
      footer={
        <Button icon={Plus} label={t('editor.newQuestion')} onPress={open('questions/new')} />
      }
    >
      <Section title={t('common.bank')}>
        <Column gap="xs">
          <ListRow
            icon={ListChecks}
            title={t('editor.questions')}
            subtitle={summary ? t('editor.stock', { ...summary }) : t('editor.questionsHint')}
            onPress={open('questions')}
          />
          <ListRow
            icon={FileText}
            title={t('editor.papers')}
            subtitle={t('editor.papersHint')}
            onPress={open('papers')}
          />
          <ListRow
            icon={FileUp}
            title={t('editor.import')}
            subtitle={t('editor.importHint')}
            onPress={open('import')}
          />
          <ListRow
            icon={MessageWarning}
            tone={reported ? 'wrong' : 'brand'}
            title={t('editor.reports')}
            subtitle={
              reported ? t('editor.reported', { count: reported }) : t('editor.reportsHint')
            }
            onPress={open('reports')}
          />
        </Column>
      </Section>
      <Section title={t('editor.more')}>
        <Column gap="xs">
          <ListRow
            icon={Trophy}
            tone={unfilled ? 'warning' : 'brand'}
            title={t('common.tournaments')}
            subtitle={unfilled ? t('editor.unfilledCount', { count: unfilled }) : undefined}
            onPress={open('tournaments')}
          />
          <ListRow icon={Lightbulb} title={t('editor.tips')} onPress={open('tips')} />
          <ListRow icon={ListTree} title={t('editor.syllabus')} onPress={open('syllabus')} />
          <ListRow icon={BookOpen} title={t('editor.books')} onPress={open('books')} />
        </Column>
      </Section>
    </Screen>
  );
}
