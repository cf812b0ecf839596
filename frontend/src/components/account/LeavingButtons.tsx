import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useDeleteAccount, useSignOut } from '@/hooks/useAccount';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLocale } from '@/i18n';

/** Sign-out and account deletion. */
export function LeavingButtons(): ReactElement {
  const { t } = useLocale();
  const onError = useFailureToast();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <>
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
    </>
  );
}
