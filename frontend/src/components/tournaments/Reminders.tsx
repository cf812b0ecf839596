import type { Tournament } from '@medha/core/tournaments/wire';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Button, Notice, SwitchRow } from '@/components/ui';
import { suits } from '@/hooks/tournaments/queries';
import { setReminders, useReminderState } from '@/hooks/tournaments/useReminders';
import { useFailureToast } from '@/hooks/useFailureToast';
import { usePreferences } from '@/hooks/usePreferences';
import { useLocale } from '@/i18n';

function useSetReminders(): (wanted: boolean) => void {
  const { t } = useLocale();
  const onError = useFailureToast();
  return (wanted) => void setReminders(wanted, t('tournament.reminders')).catch(onError);
}

export function RemindersSwitch(): ReactElement {
  const { t } = useLocale();
  return (
    <SwitchRow
      icon={Bell}
      title={t('tournament.reminders')}
      subtitle={t('tournament.remindersHint')}
      value={useReminderState() !== 'off'}
      onChange={useSetReminders()}
    />
  );
}

export function RemindersHint(): ReactElement | null {
  const { t } = useLocale();
  const set = useSetReminders();
  if (useReminderState() !== 'blocked') return null;
  return (
    <Notice tone="warning" icon={BellOff} message={t('tournament.blocked')}>
      <Button
        compact
        variant="plain"
        label={t('tournament.noReminders')}
        onPress={() => set(false)}
      />
    </Notice>
  );
}

/** Offered beside an upcoming tournament that the reminders would cover. */
export function RemindMe({ tournament }: { tournament: Tournament }): ReactElement | null {
  if (!suits(tournament, usePreferences().targets)) return null;
  return (
    <>
      <RemindersSwitch />
      <RemindersHint />
    </>
  );
}
