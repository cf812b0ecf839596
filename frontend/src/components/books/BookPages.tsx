import type { GuideBook } from '@medha/core/books/book';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { bookUri } from '@/api/bookFiles';
import { useColors } from '@/theme';

export interface BookPagesProps {
  book: GuideBook;
  /** From 1. */
  page: number;
  zoom: number;
  onOpen: (pageCount: number) => void;
  /** The reader turned a page by hand. */
  onTurn: (page: number) => void;
  onError: (error: unknown) => void;
}

export function BookPages({
  book,
  page,
  zoom,
  onOpen,
  onTurn,
  onError,
}: BookPagesProps): ReactElement {
  const backgroundColor = useColors().card;
  const viewer = useRef<PdfRef>(null);
  // A new `page` prop would load the file again, in the middle of a swipe.
  const [firstPage] = useState(page);
  const showing = useRef(page);
  useEffect(() => {
    if (page !== showing.current) viewer.current?.setPage(page);
  }, [page]);
  return (
    <Pdf
      ref={viewer}
      source={{ uri: bookUri(book) }}
      page={firstPage}
      scale={zoom}
      horizontal
      enablePaging
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onOpen(pageCount)}
      onPageChanged={(turnedTo) => {
        showing.current = turnedTo;
        onTurn(turnedTo);
      }}
      onError={onError}
      style={{ flex: 1, backgroundColor }}
    />
  );
}
