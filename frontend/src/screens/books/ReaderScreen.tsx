import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';

import { BookPages } from '@/components/books/BookPages';
import { bookTitle } from '@/components/books/bookWords';
import { Button, EmptyState, IconButton, Loaded, Row, Screen, SelectSheet } from '@/components/ui';
import type { SavedBook } from '@/db/books';
import { useRememberPage, useSavedBooks } from '@/hooks/useBooks';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLocale } from '@/i18n';

const MOST_ZOOM = 3;

function NoBook({ title, message }: { title: string; message?: string }): ReactElement {
  const { t } = useLocale();
  const action = { label: t('home.books'), onPress: () => router.dismissTo('/books') };
  return <EmptyState icon={BookOpen} title={title} message={message} action={action} />;
}

function Reader({ book }: { book: SavedBook }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const remember = useRememberPage(book.id);
  const onError = useFailureToast();
  const [wanted, setWanted] = useState(book.page);
  const [total, setTotal] = useState<number>();
  const [zoom, setZoom] = useState(1);
  const [choosing, setChoosing] = useState(false);
  const [broken, setBroken] = useState(false);
  // A new version may be shorter than the one that the page was kept from.
  const page = Math.min(wanted, total ?? Infinity);
  const turnTo = (next: number): void => {
    setWanted(next);
    remember.mutate(next, { onError });
  };
  const nearest = zoom === MOST_ZOOM;
  return (
    <Screen
      scroll={false}
      title={bookTitle(book, locale)}
      actions={
        <IconButton
          icon={nearest ? ZoomOut : ZoomIn}
          label={t(nearest ? 'books.zoomOut' : 'books.zoomIn')}
          onPress={() => setZoom(nearest ? 1 : zoom + 1)}
        />
      }
      footer={
        total !== undefined &&
        !broken && (
          <Row>
            <IconButton
              icon={ChevronLeft}
              label={t('books.previous')}
              disabled={page === 1}
              onPress={() => turnTo(page - 1)}
            />
            <Button
              grow
              compact
              variant="plain"
              label={t('books.pageOf', { page, total })}
              onPress={() => setChoosing(true)}
            />
            <IconButton
              icon={ChevronRight}
              variant="primary"
              label={t('books.next')}
              disabled={page === total}
              onPress={() => turnTo(page + 1)}
            />
          </Row>
        )
      }
    >
      {broken ? (
        <NoBook title={t('books.unreadable')} message={t('books.unreadableHint')} />
      ) : (
        <BookPages
          {...{ book, page, zoom }}
          onOpen={setTotal}
          onTurn={turnTo}
          onError={() => setBroken(true)}
        />
      )}
      {choosing && (
        <SelectSheet
          visible
          title={t('books.goTo')}
          options={Array.from({ length: total ?? 0 }, (_, at) => ({
            value: at + 1,
            label: t('books.page', { page: at + 1 }),
          }))}
          value={page}
          onChange={turnTo}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

export function ReaderScreen(): ReactElement {
  const { t } = useLocale();
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  const saved = useSavedBooks();
  const book = saved.data?.find(({ id }) => id === bookId);
  return book ? (
    <Reader key={book.fileUrl} book={book} />
  ) : (
    <Screen title={t('home.books')}>
      <Loaded query={saved}>{() => <NoBook title={t('books.notHere')} />}</Loaded>
    </Screen>
  );
}
