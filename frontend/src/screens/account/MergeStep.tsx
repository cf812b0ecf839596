import type { ReactElement } from 'react';

import { FormFailure } from '@/components/account/FormFailure';
import { GuestRecordsCard } from '@/components/account/GuestRecordsCard';
import { Button, Screen } from '@/components/ui';
import type { GuestRecords } from '@/db/owners';
import { useAdoptGuestRecords } from '@/hooks/useAccount';
import { useLocale } from '@/i18n';

/** Phones are shared, so a guest's records join an account only when its holder says so. */
export function MergeStep({
  records,
  onDone,
}: {
  records: GuestRecords;
  onDone: () => void;
}): ReactElement {
  const { t } = useLocale();
  const adopt = useAdoptGuestRecords();
  const footer = (
    <>
      <Button
        label={t('account.merge')}
        busy={adopt.isPending}
        onPress={() => adopt.mutate(undefined, { onSuccess: onDone })}
      />
      <Button
        variant="soft"
        label={t('account.keepApart')}
        disabled={adopt.isPending}
        onPress={onDone}
      />
    </>
  );
  return (
    <Screen title={t('account.mergeTitle')} onBack={onDone} footer={footer}>
      <GuestRecordsCard records={records} />
      <FormFailure error={adopt.error} />
    </Screen>
  );
}
