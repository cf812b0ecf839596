import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, themedStyles } from '@/theme';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The box alone, for a control that has its own role and label. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, round && styles.round, checked && styles.on]}>
      {checked && <Icon icon={Check} color="onFill" size={16} />}
    </View>
  );
}

/** With `role="radio"` its mark is round. */
export function CheckRow({ value, onChange, ...row }: ToggleProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<CheckMark checked={value} round={row.role === 'radio'} />}
      {...row}
    />
  );
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ value, onChange, ...row }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...row}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.pill },
  on: { backgroundColor: colors.brand.fill, borderColor: colors.brand.fill },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onFill },
}));
