import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { fetchBooks } from '@/api/books';
import { bookFacts, bookTitle } from '@/components/books/bookWords';
import { EmptyState, List, ListRow, Loaded, Screen } from '@/components/ui';
import { useEditorQuery } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';

import { AddButton, NEW, openEditor } from '../parts';

export function BookListScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const query = useEditorQuery(['books'], fetchBooks);
  return (
    <Screen
      scroll={false}
      title={t('editor.books')}
      actions={<AddButton label={t('books.add')} place={`books/${NEW}`} />}
    >
      <List
        gap="xs"
        data={query.data}
        keyExtractor={({ id }) => id}
        empty={
          <Loaded query={query}>
            {() => <EmptyState icon={BookOpen} title={t('books.none')} />}
          </Loaded>
        }
        renderItem={({ item }) => (
          <ListRow
            icon={BookOpen}
            title={bookTitle(item, locale)}
            subtitle={`${bookFacts(item, locale)} · ${t('books.version', { version: item.version })}`}
            onPress={() => openEditor(`books/${item.id}`)}
          />
        )}
      />
    </Screen>
  );
}
