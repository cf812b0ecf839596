import type { GuideBook } from '@medha/core/books/book';
import type { BookForm } from '@medha/core/books/form';
import type { Saved } from '@medha/core/editing/wire';

import { http } from './client';

export const fetchBooks = async (): Promise<GuideBook[]> =>
  (await http.get<{ books: GuideBook[] }>('/books')).data.books;

interface BookUpload {
  form: BookForm;
  /** Left out for a new book. */
  replaces?: Saved;
  file?: ArrayBuffer;
  onProgress: (share: number) => void;
}

export async function uploadBook({
  form,
  replaces,
  file,
  onProgress,
}: BookUpload): Promise<GuideBook> {
  const { data } = await http.request<GuideBook>({
    method: replaces ? 'PUT' : 'POST',
    url: replaces ? `/editor/books/${replaces.id}` : '/editor/books',
    params: { ...form, revision: replaces?.revision },
    data: file,
    headers: { 'Content-Type': 'application/pdf' },
    timeout: 0,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data;
}
