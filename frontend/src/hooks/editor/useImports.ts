import {
  type ImportDetail,
  isWorking,
  PREVIEW_PAGE_ROWS,
  type PreviewPage,
  type RowGroup,
} from '@medha/core/importing/preview';
import type { RowChoices } from '@medha/core/importing/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { importApi } from '@/api/importing';

import { type Pages, useEditorPages } from './queries';

const POLL_MS = 400;

/** Follows an import for as long as the server works on it. */
export const useImport = (id: string): UseQueryResult<ImportDetail> =>
  useQuery({
    queryKey: ['editor', 'import', id],
    queryFn: () => importApi.detail(id),
    refetchInterval: ({ state: { data } }) => (data && isWorking(data.state) ? POLL_MS : false),
    subscribed: useIsFocused(),
  });

export const useImportRows = (
  { id, state }: ImportDetail,
  choices: RowChoices,
  group?: RowGroup,
): Pages<PreviewPage> =>
  useEditorPages<PreviewPage, number>(
    ['import-rows', id, state, choices, group],
    (after) => importApi.rows(id, { ...choices, group, after }),
    ({ questions }) => questions[PREVIEW_PAGE_ROWS - 1]?.position,
  );
