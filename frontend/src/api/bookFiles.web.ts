import type { GuideBook } from '@medha/core/books/book';

import { AppFailure } from '../lib/failure';
import { keepPdfReader } from '../lib/pdfReader';
import type { Transfer } from './bookFiles';
import { http } from './client';

const shelf = (): Promise<Cache> => caches.open('medha-books');

export async function bookBytes(book: GuideBook): Promise<ArrayBuffer> {
  const stored = await (await shelf()).match(book.fileUrl);
  if (!stored) throw new AppFailure('not-found');
  return stored.arrayBuffer();
}

export async function removeBookFile(book: GuideBook): Promise<void> {
  await (await shelf()).delete(book.fileUrl);
}

/** Stores the whole file or nothing, and with it the code that reads it. */
export async function fetchBookFile(
  book: GuideBook,
  { signal, onProgress }: Transfer,
): Promise<void> {
  try {
    const { data } = await http.get<ArrayBuffer>(book.fileUrl, {
      signal,
      responseType: 'arraybuffer',
      timeout: 0,
      onDownloadProgress: ({ loaded }) => onProgress(loaded / book.sizeBytes),
    });
    // A carrier's own page also arrives with a good status.
    if (data.byteLength !== book.sizeBytes) throw new AppFailure('offline');
    await keepPdfReader(signal);
    await (await shelf()).put(book.fileUrl, new Response(data));
  } catch (error) {
    if (error instanceof AppFailure) throw error;
    const full = (error as Error).name === 'QuotaExceededError';
    throw new AppFailure(signal.aborted ? 'cancelled' : full ? 'storage-full' : 'offline');
  }
}
