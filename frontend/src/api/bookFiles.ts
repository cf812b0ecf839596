import type { GuideBook } from '@medha/core/books/book';
import { File, Paths } from 'expo-file-system';

import { serverUrl } from '../config/server';
import { AppFailure, failureOf } from '../lib/failure';

export interface Transfer {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}

const nameOf = ({ id, version }: GuideBook): string => `book-${id}-${version}.pdf`;

export const bookUri = (book: GuideBook): string => new File(Paths.document, nameOf(book)).uri;

function discard(file: File): void {
  if (file.exists) file.delete();
}

export async function removeBookFile(book: GuideBook): Promise<void> {
  discard(new File(bookUri(book)));
}

/** Stores the whole file or nothing. */
export async function fetchBookFile(
  book: GuideBook,
  { signal, onProgress }: Transfer,
): Promise<void> {
  // In the cache, which the system clears if the app is killed half way.
  const partial = new File(Paths.cache, nameOf(book));
  discard(partial);
  if (Paths.availableDiskSpace < book.sizeBytes) throw new AppFailure('storage-full');
  try {
    await File.downloadFileAsync(serverUrl + book.fileUrl, partial, {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten / book.sizeBytes),
    });
    // A carrier's own page also arrives with a good status.
    if (partial.size !== book.sizeBytes) throw new AppFailure('offline');
    await removeBookFile(book);
    await partial.move(new File(bookUri(book)));
  } catch (error) {
    discard(partial);
    // iOS words a full disk in the phone's language, so the space is measured again.
    const full =
      failureOf(error).kind === 'storage-full' || Paths.availableDiskSpace < book.sizeBytes;
    throw new AppFailure(signal.aborted ? 'cancelled' : full ? 'storage-full' : 'offline');
  }
}
