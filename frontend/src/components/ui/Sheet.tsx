import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/i18n';
import { COLUMN_WIDTH, radius, space, themedStyles } from '@/theme';
import { SHEET_SPRING } from '@/theme/metrics';

import { IconButton } from './Button';
import { BottomClearance } from './clearance';
import { Frosted } from './Frosted';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Toaster } from './Toaster';

export interface SheetProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  footer?: ReactNode;
  /** False when the child is a List. */
  scroll?: boolean;
  children?: ReactNode;
}

function OpenSheet({ title, onClose, footer, scroll = true, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useLocale();
  const [offset] = useState(() => new Animated.Value(320));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const rise = Animated.spring(offset, { toValue: 0, useNativeDriver, ...SHEET_SPRING });
    rise.start();
    return () => rise.stop();
  }, [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.frame, { transform: [{ translateY: offset }] }]}>
          <Frosted style={[styles.sheet, { paddingBottom: insets.bottom }]}>
            <Row style={styles.bar}>
              <Text role="heading" variant="heading" grow>
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
            <BottomClearance value={0}>
              {scroll ? (
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              ) : (
                children
              )}
            </BottomClearance>
            {footer ? (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </Frosted>
        </Animated.View>
        <Toaster overSheet />
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A bottom sheet. Its content is mounted only while it is open. */
export const Sheet = (props: SheetProps): ReactElement | null =>
  props.visible ? <OpenSheet {...props} /> : null;

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  frame: { width: '100%', maxWidth: COLUMN_WIDTH, flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  bar: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.sm },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
}));
