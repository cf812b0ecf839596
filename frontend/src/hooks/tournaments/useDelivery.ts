import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLocalQuery, withDatabase } from '@/hooks/useLocalQuery';
import { accountStore, ownerOf } from '@/store/account';

import { restoreClock, setClock } from './api';
import { useSocket } from './connection';
import { deliverSittings } from './delivery';
import { undeliveredSittings } from './sittings';

const RETRY_MS = 1000;

/**
 * Mounted once, so that a sitting is submitted from whichever screen is open. The socket opens when
 * the sitting starts, which keeps handshakes out of the rush at the close.
 */
export function useDelivery(): void {
  const account = accountStore();
  const [owner, { token }] = [ownerOf(account), account];
  const { data: undelivered } = useLocalQuery('history', ['undelivered'], async (db, whose) =>
    (await undeliveredSittings(db, whose)).map(({ id, submittedAt }) => id + submittedAt).join(),
  );
  const socket = useSocket(Boolean(undelivered));

  useEffect(() => void restoreClock(), []);

  useEffect(() => {
    if (!token || !undelivered) return;
    let stopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const round = async (): Promise<void> => {
      await restoreClock();
      if (stopped) return;
      // The answers stay on disk, so a failure is simply tried again.
      await withDatabase((db) => deliverSittings(db, { owner, token, socket })).catch(
        () => undefined,
      );
      // The jitter keeps phones that failed together from retrying together.
      if (!stopped) timer = setTimeout(round, RETRY_MS * (1 + Math.random()));
    };
    void round();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') setClock();
    });
    return () => {
      stopped = true;
      clearTimeout(timer);
      appState.remove();
    };
  }, [owner, token, undelivered, socket]);
}
