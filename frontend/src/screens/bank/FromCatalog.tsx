import type { Catalog, CatalogPaper } from '@medha/core/bank/catalog';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState, Loaded, Screen } from '@/components/ui';
import { recheckCatalog, useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/i18n';
import { AppFailure } from '@/lib/failure';

interface FromCatalogProps<T> {
  find: (catalog: Catalog) => T | undefined;
  children: (found: T) => ReactElement;
}

/** A whole screen about one thing in the catalog, which an editor may have withdrawn. */
export function FromCatalog<T>({ find, children }: FromCatalogProps<T>): ReactElement {
  const { t } = useLocale();
  const catalog = useCatalog();
  const found = catalog.data && find(catalog.data);
  if (found) return children(found);
  return (
    <Screen title={t('common.bank')}>
      <Loaded query={catalog}>
        {() => <ErrorState error={new AppFailure('not-found')} onRetry={() => recheckCatalog(0)} />}
      </Loaded>
    </Screen>
  );
}

export function RoutePaper({
  children,
}: Pick<FromCatalogProps<CatalogPaper>, 'children'>): ReactElement {
  const { paperId } = useLocalSearchParams<{ paperId: string }>();
  return (
    <FromCatalog find={({ papers }) => papers.find(({ id }) => id === paperId)}>
      {children}
    </FromCatalog>
  );
}
