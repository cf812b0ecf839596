import type { Catalog } from '@medha/core/bank/catalog';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Target from 'lucide-react-native/icons/target';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import {
  Button,
  Card,
  EmptyState,
  FilterTabs,
  List,
  ListRow,
  Loaded,
  Notice,
  Screen,
} from '@/components/ui';
import { storedBytes } from '@/db/bank/packs';
import { startDownloads, useDownloads } from '@/downloads/queue';
import {
  byPackId,
  bytesOf,
  outdatedPacks,
  targetPacks,
  toFetch,
  type Installed,
} from '@/downloads/selection';
import { useSavedBooks } from '@/hooks/useBooks';
import { recheckCatalog, useCatalog } from '@/hooks/useCatalog';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useDeletePack, useInstalledPacks } from '@/hooks/usePacks';
import { usePreferences } from '@/hooks/usePreferences';
import { useLocale } from '@/i18n';
import { confirm } from '@/store/confirmation';

import { DownloadProgress } from './DownloadProgress';
import { SavedBooks } from './SavedBooks';
import { ShelfCard } from './ShelfCard';
import { paperShelves, savedShelves, subjectShelves } from './shelves';

const TABS = ['subjects', 'papers', 'saved'] as const;

interface BankProps {
  catalog: Catalog;
  installed: Installed;
}

function TargetsCard({ catalog, installed }: BankProps): ReactNode {
  const { t, format } = useLocale();
  const packs = targetPacks(catalog, usePreferences().targets);
  const needed = toFetch(packs, installed);
  if (packs.length === 0) return null;
  const ready = needed.length === 0;
  return (
    <Card tone={ready ? 'right' : 'brand'}>
      <ListRow
        icon={ready ? CircleCheck : Target}
        tone={ready ? 'right' : 'brand'}
        title={t('downloads.targets')}
        subtitle={t(ready ? 'downloads.targetsReady' : 'downloads.targetsHelp')}
      />
      {!ready && (
        <Button
          icon={Download}
          label={t('downloads.get', { size: format.bytes(bytesOf(needed)) })}
          onPress={() => startDownloads(needed)}
        />
      )}
    </Card>
  );
}

function Updates({ catalog, installed }: BankProps): ReactNode {
  const { t, format } = useLocale();
  const outdated = outdatedPacks(catalog, installed);
  if (outdated.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={RefreshCw}
      message={t('downloads.updates', { count: outdated.length })}
    >
      <Button
        compact
        label={t('downloads.update', { size: format.bytes(bytesOf(outdated)) })}
        onPress={() => startDownloads(outdated)}
      />
    </Notice>
  );
}

function StorageUsed(): ReactNode {
  const { t, format } = useLocale();
  const bytes = useLocalQuery(['packs', 'history'], ['stored-bytes'], storedBytes).data;
  const books = useSavedBooks().data ?? [];
  if (bytes === undefined) return null;
  return (
    <ListRow
      icon={HardDrive}
      tone="neutral"
      title={t('downloads.used', {
        size: format.bytes(books.reduce((sum, book) => sum + book.sizeBytes, bytes)),
      })}
      subtitle={t('downloads.usedHelp')}
    />
  );
}

function Shelves({ catalog, installed }: BankProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { targets } = usePreferences();
  const [tab, setTab] = useState<(typeof TABS)[number]>('subjects');
  const deletion = useDeletePack();
  const onError = useFailureToast();
  const listed = useMemo(
    () => ({
      subjects: subjectShelves(catalog, locale),
      papers: paperShelves(catalog, targets, locale),
    }),
    [catalog, targets, locale],
  );
  const saved = tab === 'saved';

  const remove = (title: string, packIds: string[]): void =>
    void confirm({
      title,
      message: t('downloads.deleteHelp'),
      confirmLabel: t('common.delete'),
      destructive: true,
    }).then((confirmed) => confirmed && deletion.mutate(packIds, { onError }));

  return (
    <List
      gap="sm"
      data={
        saved
          ? savedShelves([...listed.subjects, ...listed.papers], installed, locale)
          : listed[tab]
      }
      keyExtractor={({ id }) => `${tab} ${id}`}
      header={
        <>
          <TargetsCard catalog={catalog} installed={installed} />
          <Updates catalog={catalog} installed={installed} />
          <FilterTabs
            options={TABS.map((value) => ({ value, label: t(`downloads.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {saved && <StorageUsed />}
          {saved && <SavedBooks />}
        </>
      }
      empty={
        saved ? (
          <EmptyState
            icon={Download}
            title={t('downloads.nothing')}
            message={t('downloads.nothingHelp')}
          />
        ) : (
          <EmptyState
            icon={Download}
            title={t(tab === 'papers' ? 'downloads.noPapers' : 'failure.no-questions')}
          />
        )
      }
      footer={
        saved &&
        installed.size > 0 && (
          <Button
            variant="danger"
            label={t('downloads.deleteAll')}
            busy={deletion.isPending}
            onPress={() => remove(t('downloads.deleteAllTitle'), [...installed.keys()])}
          />
        )
      }
      renderItem={({ item }) => (
        <ShelfCard shelf={item} installed={installed} onDelete={saved ? remove : undefined} />
      )}
    />
  );
}

export function DownloadsScreen(): ReactElement {
  const { t } = useLocale();
  const catalogQuery = useCatalog();
  const packsQuery = useInstalledPacks();
  const active = useDownloads(({ pending }) => pending.length > 0);
  // A pack that was newer than the stored catalog would otherwise look outdated.
  useEffect(() => {
    if (!active) void recheckCatalog(0);
  }, [active]);
  return (
    <Screen title={t('downloads.title')} scroll={false} footer={active && <DownloadProgress />}>
      <Loaded inset query={catalogQuery}>
        {(catalog) => (
          <Loaded inset query={packsQuery}>
            {(packs) => <Shelves catalog={catalog} installed={byPackId(packs)} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
