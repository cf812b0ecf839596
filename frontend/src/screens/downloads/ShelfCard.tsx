import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card, Column, Icon, IconButton, ListRow, Row, Text } from '@/components/ui';
import { startDownloads, useDownloads } from '@/downloads/queue';
import { bytesOf, toFetch, type Installed } from '@/downloads/selection';
import { useLocale, type Locale } from '@/i18n';
import { space, TOUCH_TARGET, useColors } from '@/theme';

import type { NamedPack, Shelf } from './shelves';

interface Standing {
  installed: Installed;
  /** Given where packs are listed to be deleted rather than downloaded. */
  onDelete?: (title: string, packIds: string[]) => void;
}

type PacksProps = Standing & { title: string; packs: NamedPack[] };

function PacksButton({ title: name, packs, installed, onDelete }: PacksProps): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  const needed = toFetch(packs, installed);
  const queued = useDownloads(
    ({ pending, failure }) =>
      !failure && needed.every(({ packId }) => pending.some((pack) => pack.packId === packId)),
  );
  if (onDelete) {
    const ids = packs.map(({ packId }) => packId);
    return (
      <IconButton
        icon={Trash}
        color="wrong"
        label={t('downloads.deleteNamed', { name })}
        onPress={() => onDelete(t('downloads.deleteTitle', { name }), ids)}
      />
    );
  }
  if (needed.length === 0) {
    return (
      <View style={styles.mark}>
        <Icon icon={CircleCheck} color="right" />
      </View>
    );
  }
  return queued ? (
    <ActivityIndicator
      aria-label={t('downloads.waiting', { name })}
      color={colors.brand.fill}
      style={styles.mark}
    />
  ) : (
    <IconButton
      icon={Download}
      color="brand"
      style={{ backgroundColor: colors.raised }}
      label={t('downloads.getNamed', { name })}
      onPress={() => startDownloads(needed)}
    />
  );
}

/** What a download will cost, or what the packs take on the phone. */
function sizeLine(
  packs: NamedPack[],
  { installed, onDelete }: Standing,
  { t, format }: Locale,
): string {
  const here = packs.flatMap(({ packId }) => installed.get(packId) ?? []);
  if (onDelete) return format.bytes(here.reduce((sum, pack) => sum + pack.sizeBytes, 0));
  const needed = toFetch(packs, installed);
  if (needed.length === 0) return t('downloads.downloaded');
  const size = format.bytes(bytesOf(needed));
  if (here.length === 0) return size;
  return here.length === packs.length
    ? `${t('downloads.outdated')} · ${size}`
    : `${t('downloads.partly', { count: here.length, total: packs.length })} · ${size}`;
}

export function ShelfCard({ shelf, ...standing }: Standing & { shelf: Shelf }): ReactElement {
  const locale = useLocale();
  const [open, setOpen] = useState(false);
  const { title, packs, emblem } = shelf;
  return (
    <Card testID={`shelf-${shelf.id}`} style={styles.card}>
      <Row>
        <ListRow
          {...emblem}
          title={title}
          subtitle={sizeLine(packs, standing, locale)}
          aria-expanded={open}
          trailing={<Icon icon={open ? ChevronUp : ChevronDown} color="muted" />}
          style={styles.heading}
          onPress={() => setOpen(!open)}
        />
        <PacksButton {...standing} title={title} packs={packs} />
      </Row>
      {open &&
        packs.map((pack) => (
          <Row key={pack.packId} testID={pack.packId} style={styles.pack}>
            <Column gap="none" grow>
              <Text>{pack.title}</Text>
              <Text variant="small" color="muted">
                {`${pack.contents} · ${sizeLine([pack], standing, locale)}`}
              </Text>
            </Column>
            <PacksButton {...standing} title={pack.title} packs={[pack]} />
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, gap: 0 },
  heading: { flex: 1 },
  pack: { paddingVertical: space.sm },
  mark: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
