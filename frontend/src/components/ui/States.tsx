import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';

import { Sketch } from './Artwork';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" gap="lg" style={styles.empty}>
      <Sketch>
        <Icon icon={icon} color="brand" size={32} />
      </Sketch>
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" center>
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="muted" center>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="soft" {...action} />}
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactElement {
  const { t, failure } = useLocale();
  return (
    <EmptyState
      icon={CloudOff}
      title={t('common.failed')}
      message={failure(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function Skeleton({
  rows = 4,
  height = 72,
}: {
  rows?: number;
  height?: number;
}): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.bone, { height, opacity: 1 - row / (rows + 1) }]} />
      ))}
    </Column>
  );
}

interface LoadedProps<T> {
  query: { data: T | undefined; error: unknown; refetch: () => unknown };
  /** Gives the skeleton the page's gutters, in a Screen with `scroll={false}`. */
  inset?: boolean;
  children: (data: T) => ReactNode;
}

/** A query's data once there is any; until then a skeleton, or the failure with a retry. */
export function Loaded<T>({ query, inset, children }: LoadedProps<T>): ReactNode {
  const styles = useStyles();
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return (
    <View style={inset && styles.inset}>
      <Skeleton />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: { flexGrow: 1, padding: space.xl },
  words: { maxWidth: 340 },
  bone: { borderRadius: radius.card, backgroundColor: colors.card },
  inset: { paddingHorizontal: space.gutter, paddingTop: space.sm },
}));
