import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { Frosted } from '@/components/ui/Frosted';
import { useLocale } from '@/i18n';
import { themedStyles } from '@/theme';

export const TABS = [
  { name: 'index', label: 'common.home', icon: House },
  { name: 'practice', label: 'common.practice', icon: PencilLine },
  { name: 'bank', label: 'common.bank', icon: Library },
  { name: 'tournaments', label: 'common.tournaments', icon: Trophy },
  { name: 'progress', label: 'common.progress', icon: ChartColumn },
] as const;

export const TAB_BAR_HEIGHT = 60;

/** On iOS the bar is glass, and the page scrolls under it. */
export const TAB_BAR_FLOATS = Platform.OS === 'ios';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const current = state.routes[state.index]?.name;
  return (
    <Frosted
      role="tablist"
      style={[styles.bar, TAB_BAR_FLOATS && styles.floating, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, label, icon }) => {
        const selected = name === current;
        const color = selected ? 'brand' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} size={22} />
            <Text
              variant="caption"
              color={color}
              bold={selected}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </Frosted>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',

    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    minHeight: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
