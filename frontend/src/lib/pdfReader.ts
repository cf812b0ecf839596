import type { PDFDocumentLoadingTask } from 'pdfjs-dist';
import { version } from 'pdfjs-dist/package.json';

import { cache, files } from './pdfReaderFiles.json';

/** The web build copies pdf.js here, outside the bundle, so that only readers of books fetch it. */
const FOLDER = `${process.env.EXPO_BASE_URL}/pdfjs/${version}/`;

/** Puts pdf.js where the service worker looks for it when there is no network. */
export async function keepPdfReader(signal: AbortSignal): Promise<void> {
  const kept = await caches.open(cache);
  await Promise.all(
    files.map(async (file) => {
      if (!(await kept.match(FOLDER + file)))
        await kept.add(new Request(FOLDER + file, { signal }));
    }),
  );
}

export async function openPdf(data: ArrayBuffer): Promise<PDFDocumentLoadingTask> {
  const address = `${FOLDER}legacy/build/pdf.min.mjs`;
  const pdfjs: typeof import('pdfjs-dist') = await import(/* @metro-ignore */ address);
  pdfjs.GlobalWorkerOptions.workerSrc = `${FOLDER}legacy/build/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    data,
    wasmUrl: `${FOLDER}wasm/`,
    standardFontDataUrl: `${FOLDER}standard_fonts/`,
    isEvalSupported: false,
  });
}
