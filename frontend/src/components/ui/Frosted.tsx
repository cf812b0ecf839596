import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useColors } from '@/theme';

/** The ground of sheets and the tab bar: glass on iOS, solid here. */
export function Frosted({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[{ backgroundColor: useColors().raised }, style]} {...rest} />;
}
