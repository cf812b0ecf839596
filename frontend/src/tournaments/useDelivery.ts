import { useEffect } from 'react';
import { AppState } from 'react-native';

import { selectAttempts } from '@/db/attempts/read';
import { useLocalQuery, withDatabase } from '@/hooks/useLocalQuery';
import { onReconnect } from '@/lib/connectivity';
import { accountStore, ownerOf } from '@/store/account';

import { askList, restoreClock } from './api';
import { deliverSittings } from './delivery';

const RETRY_MS = 1500;

/** Mounted once, so that a sitting is submitted from whichever screen is open. */
export function useDelivery(): void {
  const account = accountStore();
  const [owner, { token }] = [ownerOf(account), account];
  const { data: undelivered } = useLocalQuery('history', ['undelivered'], async (db, whose) =>
    (await selectAttempts(db, 'owner = ? AND withheld AND NOT synced', whose))
      .map(({ id, submittedAt }) => `${id}:${submittedAt}`)
      .join(),
  );

  useEffect(() => {
    if (!token || !undelivered) return;
    let stopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function round(): Promise<void> {
      if (stopped) return;
      const waiting = await withDatabase((db) =>
        deliverSittings(db, { owner, token: token! }),
      ).catch(() => true);
      // The jitter keeps phones that failed together from retrying together.
      if (waiting) timer = setTimeout(round, RETRY_MS * (1 + Math.random()));
    }
    const setClock = (): void => void askList().catch(() => undefined);
    void restoreClock().then(round, round);
    const stopListening = onReconnect(setClock);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') setClock();
    });
    return () => {
      stopped = true;
      clearTimeout(timer);
      stopListening();
      appState.remove();
    };
  }, [owner, token, undelivered]);

  useEffect(() => void restoreClock().catch(() => undefined), []);
}
