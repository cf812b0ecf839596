import type { GuideBook } from '@medha/core/books/book';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';

import { fetchBookFile, removeBookFile } from '@/api/bookFiles';
import { fetchBooks } from '@/api/books';
import { forgetBook, recordBook, recordPage, savedBooks, type SavedBook } from '@/db/books';
import { failureOf, type AppFailure } from '@/lib/failure';

import { queryClient } from './queryClient';
import { useLocalMutation, useLocalQuery, withDatabase, type Action } from './useLocalQuery';

const LIST_KEY = ['books'];

export const useListedBooks = (): UseQueryResult<GuideBook[]> =>
  useQuery({ queryKey: LIST_KEY, queryFn: fetchBooks, retry: false });

export const useSavedBooks = (): UseQueryResult<SavedBook[]> =>
  useLocalQuery('books', ['books'], savedBooks);

export const useRemoveBook = (): Action<SavedBook> =>
  useLocalMutation(async (db, _owner, book) => {
    // The file first: on a full disk the database cannot write until there is room.
    await removeBookFile(book);
    await db.write((tx) => forgetBook(tx, book.id));
  });

export const useRememberPage = (id: string): Action<number> =>
  useLocalMutation((db, _owner, page) => db.write((tx) => recordPage(tx, id, page)));

interface Download {
  running?: { share: number; cancel: () => void };
  failure?: AppFailure;
}

/** By book id. A download goes on when its screen is left. */
export const useBookDownloads = create<Record<string, Download | undefined>>(() => ({}));

/** An older version stays readable until the new one is whole. */
export async function downloadBook(book: GuideBook, older?: SavedBook): Promise<void> {
  if (useBookDownloads.getState()[book.id]?.running) return;
  const show = (download: Download): void => useBookDownloads.setState({ [book.id]: download });
  const controller = new AbortController();
  const onProgress = (share: number): void =>
    show({ running: { share, cancel: () => controller.abort() } });
  onProgress(0);
  try {
    await fetchBookFile(book, { signal: controller.signal, onProgress });
    await withDatabase((db) => db.write((tx) => recordBook(tx, book))).catch(async (error) => {
      await removeBookFile(book);
      throw error;
    });
    if (older && older.version !== book.version) await removeBookFile(older);
    show({});
  } catch (error) {
    show(controller.signal.aborted ? {} : { failure: failureOf(error) });
    // The book may have been replaced since the list was read.
    void queryClient.invalidateQueries({ queryKey: LIST_KEY });
  }
}
