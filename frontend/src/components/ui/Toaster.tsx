import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { hideToast, useToast } from '@/store/toast';
import { COLUMN_WIDTH, radius, space, TOUCH_TARGET, useColors } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;
const ABOVE_FOOTER = 88;

// A sheet covers the root's toaster, so it carries one of its own, which takes over.
const useOpenSheets = create(() => 0);

export function Toaster({ overSheet = false }: { overSheet?: boolean }): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  const covered = useOpenSheets((count) => count > 0) && !overSheet;

  useEffect(() => {
    if (!overSheet) return;
    useOpenSheets.setState((count) => count + 1);
    return () => useOpenSheets.setState((count) => count - 1);
  }, [overSheet]);

  useEffect(() => {
    if (!toast || overSheet) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, overSheet]);

  if (!toast || covered) return null;
  const { message, action, tone } = toast;
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + ABOVE_FOOTER }]}>
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: tone ? colors[tone].text : colors.text }]}
      >
        <Text variant="small" color="onFill" grow style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="label" color="onFill" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: COLUMN_WIDTH - 2 * space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  message: { paddingVertical: space.md },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
