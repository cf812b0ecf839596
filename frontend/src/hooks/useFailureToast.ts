import { useCallback } from 'react';

import { useLocale } from '@/i18n';
import { showToast } from '@/store/toast';

/** For `onError` and `catch`: tells the candidate what failed. */
export function useFailureToast(): (error: unknown) => void {
  const { failure } = useLocale();
  return useCallback((error) => showToast(failure(error), { tone: 'wrong' }), [failure]);
}
