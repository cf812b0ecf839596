import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import type { SavedBook } from '@/db/books';
import { useRemoveBook } from '@/hooks/useBooks';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLocale } from '@/i18n';
import { confirm } from '@/store/confirmation';

import { bookTitle } from './bookWords';

export function RemoveBookButton({ book }: { book: SavedBook }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const remove = useRemoveBook();
  const onError = useFailureToast();
  const title = bookTitle(book, locale);
  const askFirst = async (): Promise<void> => {
    const question = {
      title: t('books.removeTitle'),
      message: title,
      confirmLabel: t('common.delete'),
    };
    if (await confirm({ ...question, destructive: true })) remove.mutate(book, { onError });
  };
  return (
    <IconButton
      variant="plain"
      icon={Trash}
      label={t('books.remove', { title })}
      onPress={askFirst}
    />
  );
}
