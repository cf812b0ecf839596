import { startOf } from '@medha/core/tournaments/rules';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { queryClient } from '@/hooks/queryClient';
import { savePreferences, usePreferences } from '@/hooks/usePreferences';
import { useLocale } from '@/i18n';
import { notifier } from '@/lib/notifier';
import { keepOnly } from '@/lib/reminder';
import { clockStore, serverNow } from '@/lib/serverClock';

import { refreshTournaments } from './connection';
import { suits, useTournaments } from './queries';

const LEAD_MS = 10 * 60_000;
/** Keeps within iOS's 64 pending notifications, and a browser's longest timer. */
const HORIZON_MS = 14 * 86_400_000;
const PERMISSION = ['notification-permission'];

// One change at a time, or an older one could put back what a newer one withdrew.
let changes = Promise.resolve();

/** `blocked` is wanted by the candidate and refused by the system. */
export function useReminderState(): 'off' | 'on' | 'blocked' | undefined {
  const { reminders = false } = usePreferences();
  const { data: allowed } = useQuery({
    queryKey: PERMISSION,
    queryFn: notifier.hasPermission,
    enabled: reminders,
  });
  if (!reminders) return 'off';
  if (allowed !== undefined) return allowed ? 'on' : 'blocked';
}

/** The only place that asks for permission, so it is always in answer to a tap. */
export async function setReminders(reminders: boolean, purpose: string): Promise<void> {
  if (reminders) queryClient.setQueryData(PERMISSION, await notifier.requestPermission(purpose));
  await savePreferences({ reminders });
}

/** Mounted once. Keeps the scheduled reminders equal to the upcoming tournaments. */
export function useReminders(): void {
  const { t, format, nameOf } = useLocale();
  const { targets } = usePreferences();
  const state = useReminderState();
  const listed = useTournaments({ enabled: state === 'on' }).data?.pages[0]?.tournaments;

  useEffect(() => {
    if (state === undefined || (state === 'on' && !listed)) return;
    const wanted = (state === 'on' ? listed! : []).flatMap((tournament) => {
      const { id, title, titleEn } = tournament;
      const start = startOf(tournament);
      const wait = start - LEAD_MS - serverNow();
      // One whose moment has passed is not scheduled again, so none is shown twice.
      if (tournament.state !== 'scheduled' || wait <= 0 || wait > HORIZON_MS) return [];
      if (!suits(tournament, targets)) return [];
      return {
        id,
        title: nameOf({ name: title, nameEn: titleEn }),
        body: t('tournament.reminder', { time: format.time(start) }),
        at: start - LEAD_MS - clockStore.getState().offsetMs,
      };
    });
    changes = changes.then(() => keepOnly(notifier, wanted)).catch(() => undefined);
  }, [state, listed, targets, t, format, nameOf]);

  useEffect(() => {
    const stopListening = notifier.onOpen((id) => router.push(`/tournament/${id}`));
    const appState = AppState.addEventListener('change', (next) => {
      if (next !== 'active') return;
      void queryClient.invalidateQueries({ queryKey: PERMISSION });
      refreshTournaments();
    });
    return () => {
      stopListening();
      appState.remove();
    };
  }, []);
}
