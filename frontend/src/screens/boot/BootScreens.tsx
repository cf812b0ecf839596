import { router, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import AppWindow from 'lucide-react-native/icons/app-window';
import Compass from 'lucide-react-native/icons/compass';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Appearance } from '@/components/shell/Appearance';
import { EmptyState, Logo, Screen, Text } from '@/components/ui';
import { LOCALES, useLocale } from '@/i18n';
import type { StorageFailure } from '@/lib/failure';
import { LIGHT } from '@/theme/palette';

export function Splash(): ReactElement {
  return (
    <View style={styles.splash}>
      <Logo size={89} color={LIGHT.onFill} />
    </View>
  );
}

const STORAGE_FAILURES = {
  'second-tab': { icon: AppWindow, title: 'boot.otherTab', help: 'boot.otherTabHelp' },
  'storage-withheld': { icon: ShieldAlert, title: 'boot.noStorage', help: 'boot.noStorageHelp' },
  unreadable: { icon: HardDrive, title: 'boot.unreadable', help: 'boot.unreadableHelp' },
} as const;

/** In both languages, since the choice of one is in the storage that cannot be read. */
export function StorageFailureScreen({
  reason,
  onRetry,
}: {
  reason: StorageFailure;
  onRetry: () => void;
}): ReactElement {
  const { icon, title, help } = STORAGE_FAILURES[reason];
  const { bn, en } = LOCALES;
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <EmptyState
        icon={icon}
        title={bn.t(title)}
        message={bn.t(help)}
        action={{ label: `${bn.t('common.retry')} · ${en.t('common.retry')}`, onPress: onRetry }}
      />
      <Text bold center>
        {en.t(title)}
      </Text>
      <Text variant="small" color="muted" center>
        {en.t(help)}
      </Text>
    </Screen>
  );
}

function Crash({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocale();
  useEffect(() => SplashScreen.hide(), []);
  // A browser remembers a route whose code failed to arrive until the page is loaded again.
  const onPress = Platform.OS === 'web' ? () => location.reload() : retry;
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.failed')}
        message={t('boot.crashedHelp')}
        action={{ label: t('common.retry'), onPress }}
      />
    </Screen>
  );
}

export const CrashScreen = (props: ErrorBoundaryProps): ReactElement => (
  <Appearance>
    <Crash {...props} />
  </Appearance>
);

export function NotFoundScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('boot.notFound')}
        action={{ label: t('boot.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LIGHT.brand.fill,
  },
});
