import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { GuestRecordsCard } from '@/components/account/GuestRecordsCard';
import { ProfileForm } from '@/components/account/ProfileForm';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { SyncLine } from '@/components/account/SyncLine';
import { Button, ListRow, Screen, Section } from '@/components/ui';
import {
  useAdoptGuestRecords,
  useDeleteAccount,
  useGuestRecords,
  useSignOut,
  useUser,
} from '@/hooks/useAccount';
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
  const onError = useFailureToast();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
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
      <Button
        variant="soft"
        icon={LogOut}
        label={t('account.signOut')}
        busy={signOut.isPending}
        onPress={() => signOut.mutate(undefined, { onError })}
      />
      <Button
        variant="danger"
        icon={Trash}
        label={t('account.delete')}
        busy={deleteAccount.isPending}
        onPress={() => deleteAccount.mutate(undefined, { onError })}
      />
    </ProfileForm>
  );
}
