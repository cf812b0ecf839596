import { AppState } from 'react-native';

import { finishOverdue } from '@/db/attempts/write';
import type { Database } from '@/db/database';
import { updateSmallChanges } from '@/downloads/updates';
import { LOCALES } from '@/i18n';
import { onReconnect } from '@/lib/connectivity';
import { accountStore, ownerOf } from '@/store/account';
import { preferencesStore } from '@/store/preferences';
import { showToast } from '@/store/toast';
import { startSync, syncNow } from '@/sync/service';

import { endSession, refreshProfile } from './accountSession';
import { queryClient, refreshTopics } from './queryClient';
import { getCatalog, recheckCatalog } from './useCatalog';

/** Each of these is tried again at the next return to the app. */
const quietly = (work: Promise<unknown>): void => void work.catch(() => undefined);

/** Starts what runs behind every screen, and gives the way to stop it. */
export function startBackgroundWork(db: Database): () => void {
  const updatePacks = (): void =>
    quietly(
      getCatalog()
        .then(() => recheckCatalog())
        .then(() => updateSmallChanges(db)),
    );
  const catchUp = (): void => {
    updatePacks();
    quietly(finishOverdue(db, ownerOf(accountStore.getState()), Date.now()));
    quietly(syncNow().then((synced) => (synced ? refreshProfile(db) : undefined)));
  };

  let stopSync = startSync(db);
  const stopFollowingAccount = accountStore.subscribe((account, before) => {
    if (account.token !== before.token) {
      stopSync();
      stopSync = startSync(db);
      // What the server told one account is not shown to the next. Local reads are keyed by owner.
      quietly(queryClient.resetQueries({ predicate: ({ meta }) => !meta?.topics }));
      catchUp();
    } else if (account.rejected && !before.rejected) {
      quietly(endSession(db));
      showToast(LOCALES[preferencesStore.getState().language].t('account.sessionEnded'));
    }
  });

  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    // The day may have turned, and with it what is due.
    db.announce(['history']);
    catchUp();
  });
  const stops = [
    db.onChange(refreshTopics),
    onReconnect(() => void syncNow()),
    onReconnect(updatePacks),
    stopFollowingAccount,
  ];
  catchUp();
  return () => {
    stops.forEach((stop) => stop());
    appState.remove();
    stopSync();
  };
}
