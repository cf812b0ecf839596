import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, type ReactElement } from 'react';

import { Appearance } from '@/components/shell/Appearance';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Toaster } from '@/components/ui/Toaster';
import { DataProvider } from '@/hooks/DataProvider';
import { useFirstLaunchGuard } from '@/hooks/useFirstLaunch';
import { keepAppOffline } from '@/lib/offlineCopy';
import { useColors } from '@/theme';
import { FONT_FILES } from '@/theme/fontFiles';
import { useDelivery } from '@/hooks/tournaments/useDelivery';
import { useReminders } from '@/hooks/tournaments/useReminders';

import { Splash, StorageFailureScreen } from './BootScreens';

void SplashScreen.preventAutoHideAsync();
// Google's popup is a second tab, so it hands its answer over before the database is opened.
maybeCompleteAuthSession();

// From iOS 26 a swipe anywhere goes back. On these screens a swipe turns the page.
const PAGED_ROUTES = ['quiz/[attemptId]', 'tournament/[id]/play', 'books/[bookId]'];

function App(): ReactElement {
  const colors = useColors();
  useFirstLaunchGuard();
  useDelivery();
  useReminders();
  useEffect(() => {
    SplashScreen.hide();
    keepAppOffline();
  }, []);
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: colors.page },
          gestureEnabled: !PAGED_ROUTES.includes(route.name),
        })}
      />
      <Toaster />
      <ConfirmDialog />
    </>
  );
}

export function RootLayout(): ReactElement {
  // If the fonts fail, the system's take their place.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <Appearance>
      <DataProvider
        fallback={<Splash />}
        renderFailure={(reason, retry) => <StorageFailureScreen reason={reason} onRetry={retry} />}
      >
        {fontsLoaded || fontError ? <App /> : <Splash />}
      </DataProvider>
    </Appearance>
  );
}
