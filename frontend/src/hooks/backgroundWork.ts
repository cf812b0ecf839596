import { AppState } from 'react-native';

import { finishOverdue } from '@/db/attempts/write';
import type { Database } from '@/db/database';
import { accountStore, ownerOf } from '@/store/account';

import { refreshTopics } from './queryClient';

/** Starts what runs behind every screen, and gives the way to stop it. */
export function startBackgroundWork(db: Database): () => void {
  const catchUp = (): void => {
    finishOverdue(db, ownerOf(accountStore.getState()), Date.now()).catch(() => undefined);
  };
  const stopRefreshing = db.onChange(refreshTopics);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  catchUp();
  return () => {
    stopRefreshing();
    appState.remove();
  };
}
