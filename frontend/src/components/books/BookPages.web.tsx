import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { bookBytes } from '@/api/bookFiles.web';
import { useLocale } from '@/i18n';
import { openPdf } from '@/lib/pdfReader';
import { useColors } from '@/theme';

import type { BookPagesProps } from './BookPages';

/** A cheap phone refuses a larger canvas. */
const MOST_PIXELS = 12_000_000;

export function BookPages({ book, page, zoom, onOpen, onError }: BookPagesProps): ReactElement {
  const { t } = useLocale();
  const backgroundColor = useColors().card;
  const frame = useRef<HTMLDivElement>(null);
  const [opening] = useState(book);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [width, setWidth] = useState(0);
  const failed = useEffectEvent(onError);
  const opened = useEffectEvent(onOpen);

  useEffect(() => {
    let wanted = true;
    const loading = bookBytes(opening).then(openPdf);
    loading
      .then(async ({ promise }) => {
        const loaded = await promise;
        if (!wanted) return;
        setPdf(loaded);
        opened(loaded.numPages);
      })
      .catch((error: unknown) => wanted && failed(error));
    return () => {
      wanted = false;
      loading.then((task) => task.destroy()).catch(() => undefined);
    };
  }, [opening]);

  const label = t('books.page', { page });
  useEffect(() => {
    if (!pdf || width === 0) return undefined;
    let wanted = true;
    let drawing: RenderTask | undefined;
    const draw = async (): Promise<void> => {
      const sheet = await pdf.getPage(page);
      if (!wanted) return;
      const size = sheet.getViewport({ scale: 1 });
      const sharp = (width * zoom * devicePixelRatio) / size.width;
      const scale = Math.min(sharp, Math.sqrt(MOST_PIXELS / (size.width * size.height)));
      const viewport = sheet.getViewport({ scale });
      // Drawn off the page, so that the last page stays until this one is whole.
      const canvas = Object.assign(document.createElement('canvas'), {
        ...{ width: viewport.width, height: viewport.height, role: 'img', ariaLabel: label },
      });
      canvas.style.cssText = `display: block; width: ${100 * zoom}%`;
      drawing = sheet.render({ canvas, viewport });
      await drawing.promise;
      sheet.cleanup();
      if (!wanted) return;
      frame.current?.replaceChildren(canvas);
      frame.current?.scroll(0, 0);
    };
    draw().catch((error: unknown) => wanted && failed(error));
    return () => {
      wanted = false;
      drawing?.cancel();
    };
  }, [pdf, page, width, zoom, label]);

  return (
    <View
      style={{ flex: 1, backgroundColor }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <div ref={frame} tabIndex={0} style={{ position: 'absolute', inset: 0, overflow: 'auto' }} />
    </View>
  );
}
