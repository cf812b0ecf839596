import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';
import { useLocale } from '@/i18n';

/** Signing in comes back to the screen that called this. */
export const openSignIn = (): void => router.push('/sign-in');

/** In place of something that a guest cannot use. `reason` says what signing in gives. */
export function SignInPrompt({ reason }: { reason: string }): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={LogIn}
      title={t('account.promptTitle')}
      message={reason}
      action={{ label: t('onboarding.signIn'), onPress: openSignIn }}
    />
  );
}
