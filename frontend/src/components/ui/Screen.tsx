import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { space, themedStyles, TOUCH_TARGET } from '@/theme';

import { IconButton } from './Button';
import { BottomClearance } from './clearance';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenProps {
  /** Without a title there is no bar. */
  title?: string;
  /** One of the five tabs: a large title and no back button. */
  tab?: boolean;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
  onBack?: () => unknown;
  /** Stays at the foot, above the keyboard: the main action. */
  footer?: ReactNode;
  /** False when the child is a List or scrolls by itself; it then gets no gutters. */
  scroll?: boolean;
  children?: ReactNode;
}

function TitleBar({ title, tab, actions, onBack = goBack }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Row style={styles.bar}>
      {!tab && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      <Text role="heading" variant={tab ? 'title' : 'heading'} center={!tab} grow>
        {title}
      </Text>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

export function Screen({ footer, scroll = true, children, ...bar }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBar = useContext(BottomClearance);
  const edge = bar.tab ? tabBar : insets.bottom;
  const clearance = footer ? 0 : edge;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      {bar.title !== undefined && <TitleBar {...bar} />}
      <BottomClearance value={clearance}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: clearance + space.xl }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
      </BottomClearance>
      {footer ? (
        <Column gap="sm" style={[styles.footer, { paddingBottom: edge + space.md }]}>
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { minHeight: 68, paddingHorizontal: space.gutter, paddingVertical: space.md },
  actions: { minWidth: TOUCH_TARGET, justifyContent: 'flex-end' },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.sm },
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
