import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { GuestRecordsCard } from '@/components/account/GuestRecordsCard';
import { LeavingButtons } from '@/components/account/LeavingButtons';
import { ProfileForm } from '@/components/account/ProfileForm';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { SyncLine } from '@/components/account/SyncLine';
import { Button, ListRow, Screen, Section } from '@/components/ui';
import { useAdoptGuestRecords, useGuestRecords, useUser } from '@/hooks/useAccount';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLocale } from '@/i18n';
import { showToast } from '@/store/toast';

/** For someone who said no at sign-in, or was cut off before answering. */
function UnclaimedRecords(): ReactElement | null {
  const { t } = useLocale();
  const onError = useFailureToast();
  const { data } = useGuestRecords();
  const adopt = useAdoptGuestRecords();
  if (!data) return null;
  return (
    <Section title={t('account.mergeTitle')}>
      <GuestRecordsCard records={data} />
      <Button
        variant="soft"
        label={t('account.merge')}
        busy={adopt.isPending}
        onPress={() => adopt.mutate(undefined, { onError })}
      />
    </Section>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useLocale();
  const user = useUser();
  if (!user) {
    return (
      <Screen title={t('account.profile')}>
        <SignInPrompt reason={t('account.promptProfile')} />
      </Screen>
    );
  }
  return (
    <ProfileForm
      user={user}
      title={t('account.profile')}
      onSaved={() => showToast(t('account.saved'))}
    >
      <ListRow icon={Mail} title={user.email} subtitle={t('account.email')} />
      <SyncLine />
      <UnclaimedRecords />
      <LeavingButtons />
    </ProfileForm>
  );
}
