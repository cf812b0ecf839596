import { EDITING_LIMITS, type Preview } from '@medha/core/editing/wire';
import { formulasIn } from '@medha/core/text/markup';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { editorApi } from '@/api/editor';

import { useSettled } from '../useSettled';

const NOTHING: Preview = { formulas: {}, glyphs: {}, problems: [] };

/** The formulas of these texts, typeset by the server once the typing pauses. */
export function usePreview(texts: string[]): Preview {
  const wanted = [...new Set(texts.flatMap(formulasIn))].slice(0, EDITING_LIMITS.previewFormulas);
  const key = useSettled(JSON.stringify(wanted));
  const { data } = useQuery({
    queryKey: ['preview', key],
    queryFn: () => (key === '[]' ? NOTHING : editorApi.typeset(JSON.parse(key))),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return data ?? NOTHING;
}
