import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_FLOATS, TAB_BAR_HEIGHT, TabBar, TABS } from '@/components/shell/TabBar';
import { BottomClearance } from '@/components/ui/clearance';
import { useFirstLaunchStep } from '@/hooks/useFirstLaunch';
import { useColors } from '@/theme';

export function TabsLayout(): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (useFirstLaunchStep()) return null;
  return (
    <BottomClearance value={TAB_BAR_FLOATS ? TAB_BAR_HEIGHT + insets.bottom : 0}>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </BottomClearance>
  );
}
