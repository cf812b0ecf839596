import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { useLocale } from '@/i18n';
import { usePendingConfirmation } from '@/store/confirmation';
import { radius, space, themedStyles } from '@/theme';

import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

/** React Native's Alert does nothing in a browser. */
export function ConfirmDialog(): ReactElement | null {
  const styles = useStyles();
  const { t } = useLocale();
  const pending = usePendingConfirmation((state) => state.pending);
  if (!pending) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = pending;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Column gap="xs">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
          </Column>
          <Column gap="xs">
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="plain"
              onPress={() => answer(false)}
            />
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
  content: { gap: space.gutter, padding: space.xl, paddingBottom: space.md },
}));
