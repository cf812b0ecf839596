import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { bookTitle } from '@/components/books/bookWords';
import { RemoveBookButton } from '@/components/books/RemoveBookButton';
import { Card, ListRow, Section } from '@/components/ui';
import { useSavedBooks } from '@/hooks/useBooks';
import { useLocale } from '@/i18n';

export function SavedBooks(): ReactNode {
  const locale = useLocale();
  const books = useSavedBooks().data;
  if (!books?.length) return null;
  return (
    <Section title={locale.t('downloads.books')}>
      <Card>
        {books.map((book) => (
          <ListRow
            key={book.id}
            icon={BookOpen}
            title={bookTitle(book, locale)}
            subtitle={locale.format.bytes(book.sizeBytes)}
            trailing={<RemoveBookButton book={book} />}
          />
        ))}
      </Card>
    </Section>
  );
}
