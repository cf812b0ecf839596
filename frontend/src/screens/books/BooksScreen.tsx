import type { GuideBook } from '@medha/core/books/book';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { BookCard } from '@/components/books/BookCard';
import { EmptyState, List, Loaded, Screen } from '@/components/ui';
import { useListedBooks, useSavedBooks } from '@/hooks/useBooks';
import { usePreferences } from '@/hooks/usePreferences';
import { useLocale } from '@/i18n';

export function BooksScreen(): ReactElement {
  const { t } = useLocale();
  const { targets } = usePreferences();
  const listed = useListedBooks();
  const saved = useSavedBooks();
  const isForOthers = ({ track }: GuideBook): number =>
    Number(track !== null && !targets.includes(track));
  // Offline, or once the server has dropped a book, the copy on this device stands for it.
  const unlisted = saved.data?.filter(({ id }) => !listed.data?.some((book) => book.id === id));
  const books =
    unlisted &&
    [...unlisted, ...(listed.data ?? [])].sort((a, b) => isForOthers(a) - isForOthers(b));
  return (
    <Screen title={t('home.books')} scroll={false}>
      <List
        data={books}
        extraData={saved.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <BookCard book={item} saved={saved.data?.find(({ id }) => id === item.id)} />
        )}
        empty={
          <Loaded query={saved.data ? listed : saved}>
            {() => (
              <EmptyState icon={BookOpen} title={t('books.none')} message={t('books.noneHint')} />
            )}
          </Loaded>
        }
      />
    </Screen>
  );
}
