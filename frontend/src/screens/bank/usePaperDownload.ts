import type { CatalogPaper } from '@medha/core/bank/catalog';

import { startDownloads, useDownloads } from '@/downloads/queue';
import { useInstalledPacks } from '@/hooks/usePacks';

interface PaperDownload {
  downloaded: boolean;
  busy: boolean;
  download: () => void;
}

/** Whether there is progress, or a failure, to show. */
export const useDownloading = (): boolean => useDownloads(({ pending }) => pending.length > 0);

export function usePaperDownload(paper: CatalogPaper): PaperDownload {
  return {
    downloaded: useInstalledPacks().data?.some(({ id }) => id === paper.packId) ?? false,
    busy: useDownloads(
      ({ pending, failure }) => !failure && pending.some(({ packId }) => packId === paper.packId),
    ),
    download: () => startDownloads([paper]),
  };
}
