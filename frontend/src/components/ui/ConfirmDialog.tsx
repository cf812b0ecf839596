import { useEffect } from 'react';
import { Alert } from 'react-native';

import { useLocale } from '@/i18n';
import { usePendingConfirmation } from '@/store/confirmation';

/** Puts `confirm()`'s question in the phone's own dialog. */
export function ConfirmDialog(): null {
  const { t } = useLocale();
  const pending = usePendingConfirmation((state) => state.pending);
  useEffect(() => {
    if (!pending) return;
    const { title, message, confirmLabel, cancelLabel, destructive, answer } = pending;
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? t('common.cancel'), style: 'cancel', onPress: () => answer(false) },
        {
          text: confirmLabel,
          style: destructive ? 'destructive' : 'default',
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  }, [pending, t]);
  return null;
}
