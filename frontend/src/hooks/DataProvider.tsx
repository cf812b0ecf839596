import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { getDatabase } from '@/db/instance';
import { StorageUnavailable } from '@/lib/failure';
import type { StorageFailure } from '@/lib/failure';

import { restoreSession } from './accountSession';
import { startBackgroundWork } from './backgroundWork';
import { queryClient } from './queryClient';
import { loadPreferences } from './usePreferences';

interface DataProviderProps {
  children: ReactNode;
  /** Shown while the database opens. */
  fallback: ReactNode;
  renderFailure(reason: StorageFailure, retry: () => void): ReactNode;
}

/** Opens the phone's database and keeps the screens and the server in step with it. */
export function DataProvider({ children, fallback, renderFailure }: DataProviderProps): ReactNode {
  const [state, setState] = useState<'opening' | 'open' | StorageFailure>('opening');
  const [tries, setTries] = useState(0);
  const retry = (): void => setTries((count) => count + 1);

  useEffect(() => {
    const opened = getDatabase().then(async (db) => {
      await loadPreferences(db);
      await restoreSession(db);
      return startBackgroundWork(db);
    });
    opened.then(
      () => setState('open'),
      (error: unknown) => {
        const known = error instanceof StorageUnavailable ? error : undefined;
        setState(known?.reason ?? 'unreadable');
        void known?.cleared?.then(retry);
      },
    );
    return () => void opened.then((stop) => stop()).catch(() => undefined);
  }, [tries]);

  if (state === 'opening') return fallback;
  if (state !== 'open') return renderFailure(state, retry);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
