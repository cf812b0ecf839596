import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { space, type Space } from '@/theme';

import { BottomClearance } from './clearance';
import { Column } from './Layout';

interface ListProps<T> extends FlatListProps<T> {
  ref?: Ref<FlatList<T>>;
  gap?: Space | 'none';
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
}

/** A virtualised list with the page's gutters. It goes in a Screen or Sheet with `scroll={false}`. */
export function List<T>({
  gap = 'md',
  header,
  footer,
  empty,
  ...rest
}: ListProps<T>): ReactElement {
  const paddingBottom = useContext(BottomClearance) + space.xl;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={[
        styles.content,
        { gap: gap === 'none' ? 0 : space[gap], paddingBottom },
      ]}
      ListHeaderComponent={header ? <Column gap="lg">{header}</Column> : null}
      ListFooterComponent={footer ? <Column gap="lg">{footer}</Column> : null}
      ListEmptyComponent={empty}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
