import type { CatalogPaper } from '@medha/core/bank/catalog';

import { useFailureToast } from '@/hooks/useFailureToast';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { downloadPack, useInstalledPacks } from '@/hooks/usePacks';

interface PaperDownload {
  downloaded: boolean;
  busy: boolean;
  download: () => void;
}

export function usePaperDownload({ packId }: CatalogPaper): PaperDownload {
  const onError = useFailureToast();
  const { mutate, isPending } = useLocalMutation(() => downloadPack(packId));
  return {
    downloaded: useInstalledPacks().data?.some(({ id }) => id === packId) ?? false,
    busy: isPending,
    download: () => mutate(undefined, { onError }),
  };
}
