import { useLocale } from '@/i18n';
import { showToast } from '@/store/toast';

import { useFailureToast } from './useFailureToast';
import { useMarkMastered, useUndoMastered } from './useMistakes';

/** Takes a question out of the mistake bank, and offers to put it back. */
export function useMastering(questionId: string): { master: () => void; busy: boolean } {
  const { t } = useLocale();
  const onFailure = useFailureToast();
  const mark = useMarkMastered();
  const undo = useUndoMastered();
  // Promises, not callbacks: the row that called this is gone by the time they settle.
  const offerUndo = (masteryId: string): void =>
    showToast(t('mistakes.mastered'), {
      action: {
        label: t('common.undo'),
        onPress: () => void undo.mutateAsync(masteryId).catch(onFailure),
      },
    });
  return {
    master: () => void mark.mutateAsync(questionId).then(offerUndo, onFailure),
    busy: mark.isPending,
  };
}
