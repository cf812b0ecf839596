import { searchableText } from '@medha/core/text/normalise';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';

import { editorApi } from '@/api/editor';
import { paperLabel } from '@/components/editor/choices';
import {
  Badge,
  Card,
  EmptyState,
  List,
  Loaded,
  Row,
  Screen,
  SearchField,
  Text,
} from '@/components/ui';
import { useEditorQuery } from '@/hooks/editor/queries';
import { LOCALES, useLocale } from '@/i18n';

import { AddButton, NEW, openEditor } from '../parts';

export function PapersScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [search, setSearch] = useState('');
  const words = searchableText(search).split(' ');
  return (
    <Screen
      scroll={false}
      title={t('editor.papers')}
      actions={<AddButton label={t('editor.newPaper')} place={`papers/${NEW}`} />}
    >
      <Loaded inset query={useEditorQuery(['papers'], editorApi.papers)}>
        {({ papers }) => (
          <List
            gap="sm"
            data={papers.filter((paper) => {
              const names = searchableText(
                `${paperLabel(paper, LOCALES.bn)} ${paperLabel(paper, LOCALES.en)}`,
              );
              return words.every((word) => names.includes(word));
            })}
            keyExtractor={({ id }) => id}
            header={<SearchField value={search} onChangeText={setSearch} />}
            empty={
              <EmptyState
                icon={FileText}
                title={t('common.noMatch')}
                message={t('editor.noPapers')}
              />
            }
            renderItem={({ item }) => (
              <Card onPress={() => openEditor(`papers/${item.id}`)}>
                <Text bold>{paperLabel(item, locale)}</Text>
                <Row wrap>
                  <Badge
                    tone={item.published ? 'right' : 'neutral'}
                    label={t(item.published ? 'editor.published' : 'editor.unpublished')}
                  />
                  {item.draftCount > 0 && (
                    <Badge tone="warning" label={t('editor.drafts', { count: item.draftCount })} />
                  )}
                  <Text variant="caption" color="muted">
                    {t('common.questions', { count: item.slotCount })}
                  </Text>
                </Row>
              </Card>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
