import type { GuideBook } from '@medha/core/books/book';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import {
  Artwork,
  Button,
  Card,
  Column,
  ListRow,
  Notice,
  ProgressBar,
  Row,
  Text,
} from '@/components/ui';
import type { SavedBook } from '@/db/books';
import { downloadBook, useBookDownloads } from '@/hooks/useBooks';
import { useLocale } from '@/i18n';

import { bookFacts, bookTitle } from './bookWords';
import { RemoveBookButton } from './RemoveBookButton';

/** `book` is the newest that is known, and `saved` the copy on this device. */
export function BookCard({ book, saved }: { book: GuideBook; saved?: SavedBook }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { running, failure } = useBookDownloads((downloads) => downloads[book.id]) ?? {};
  return (
    <Card testID={`book-${book.id}`}>
      <ListRow
        leading={<Artwork icon={BookOpen} tone={saved ? 'right' : 'brand'} size={52} />}
        title={bookTitle(book, locale)}
        subtitle={bookFacts(book, locale)}
        trailing={saved && !running && <RemoveBookButton book={saved} />}
      />
      {failure && <Notice tone="wrong" message={locale.failure(failure)} />}
      {saved && (
        <Button
          label={saved.page > 1 ? t('books.readOn', { page: saved.page }) : t('books.read')}
          onPress={() => router.push(`/books/${book.id}`)}
        />
      )}
      {running ? (
        <Row gap="md">
          <Column grow>
            <ProgressBar value={running.share} label={t('books.downloading')} />
          </Column>
          <Text variant="label">{format.percent(running.share)}</Text>
          <Button compact variant="plain" label={t('common.cancel')} onPress={running.cancel} />
        </Row>
      ) : (
        book.version > (saved?.version ?? 0) && (
          <Button
            variant={saved ? 'plain' : 'primary'}
            icon={Download}
            label={t(saved ? 'books.update' : 'books.download')}
            onPress={() => downloadBook(book, saved)}
          />
        )
      )}
    </Card>
  );
}
