import { TRACKS } from '@medha/core/bank/exams';
import { BOOK_TOO_LARGE, MAX_BOOK_BYTES, type GuideBook } from '@medha/core/books/book';
import { bookFormSchema } from '@medha/core/books/form';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';

import { fetchBooks, uploadBook } from '@/api/books';
import { FormSelect, FormText } from '@/components/editor/FormFields';
import { FormScreen, LoadedScreen } from '@/components/editor/FormScreen';
import { Button, Field, ProgressBar, Text } from '@/components/ui';
import { useEditorQuery } from '@/hooks/editor/queries';
import { useEditorForm } from '@/hooks/editor/useEditorForm';
import { useLocale } from '@/i18n';
import { AppFailure } from '@/lib/failure';
import { pickedBytes } from '@/lib/pickedBytes';

import { DeleteButton, NEW, startedFrom, useLeaveSaved } from '../parts';

function Form({ book }: { book?: GuideBook }): ReactElement {
  const { t, format } = useLocale();
  const { id, revision, title = '', titleEn = '', track = null } = book ?? {};
  const [picked, setPicked] = useState<DocumentPickerAsset>();
  const [sent, setSent] = useState<number>();
  const tooLarge = (picked?.size ?? 0) > MAX_BOOK_BYTES;
  const editing = useEditorForm({
    name: `book:${id ?? NEW}`,
    stored: { values: { title, titleEn, track }, revision },
    schema: bookFormSchema,
    async save(form, from) {
      if (tooLarge) throw new AppFailure('invalid', BOOK_TOO_LARGE, { file: BOOK_TOO_LARGE });
      const file = picked && (await pickedBytes(picked));
      const upload = { form, file, replaces: startedFrom(id, from), onProgress: setSent };
      return uploadBook(upload).finally(() => setSent(undefined));
    },
    onSaved: useLeaveSaved(),
  });
  const pick = async (): Promise<void> => {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false });
    if (assets) setPicked(assets[0]);
  };
  return (
    <FormScreen
      editing={editing}
      title={t(book ? 'books.edit' : 'books.add')}
      actions={book && <DeleteButton collection="books" record={book} />}
    >
      <FormText name="title" label={t('editorField.title')} />
      <FormText name="titleEn" label={t('editorField.titleEn')} />
      <FormSelect
        name="track"
        label={t('editorField.track')}
        options={[
          { value: null, label: t('books.everyExam') },
          ...TRACKS.map((value) => ({ value, label: t(`track.${value}`) })),
        ]}
      />
      <Field
        label={t('editorField.file')}
        hint={t('books.fileHint')}
        error={tooLarge ? BOOK_TOO_LARGE : editing.failure?.errors?.file}
      >
        {picked && <Text>{`${picked.name} · ${format.bytes(picked.size ?? 0)}`}</Text>}
        {sent !== undefined && <ProgressBar value={sent} label={t('books.uploading')} />}
        <Button
          compact
          variant="soft"
          icon={FileUp}
          label={t(book ? 'books.replace' : 'books.choose')}
          onPress={pick}
        />
      </Field>
    </FormScreen>
  );
}

function StoredBook({ id }: { id: string }): ReactElement {
  const { t } = useLocale();
  const query = useEditorQuery(['book', id], async () => {
    const book = (await fetchBooks()).find((each) => each.id === id);
    if (!book) throw new AppFailure('not-found');
    return book;
  });
  return (
    <LoadedScreen title={t('books.edit')} query={query}>
      {(book) => <Form book={book} />}
    </LoadedScreen>
  );
}

export function BookFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === NEW ? <Form /> : <StoredBook key={id} id={id} />;
}
