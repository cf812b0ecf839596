import type { GuideBook } from '@medha/core/books/book';

import type { Locale } from '@/i18n';

export const bookTitle = ({ title, titleEn }: GuideBook, { nameOf }: Locale): string =>
  nameOf({ name: title, nameEn: titleEn });

export const bookFacts = ({ track, sizeBytes }: GuideBook, { t, format }: Locale): string =>
  `${t(track ? `track.${track}` : 'books.everyExam')} · ${format.bytes(sizeBytes)}`;
