import { Stack } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { EmptyState, Screen } from '@/components/ui';
import { useUser } from '@/hooks/useAccount';
import { useLocale } from '@/i18n';
import { useColors } from '@/theme';

export function EditorLayout(): ReactElement {
  const { t } = useLocale();
  const user = useUser();
  const backgroundColor = useColors().page;
  if (user?.isEditor)
    return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
  return (
    <Screen title={t('editor.title')}>
      {user ? (
        <EmptyState icon={Lock} title={t('editor.editorsOnly')} />
      ) : (
        <SignInPrompt reason={t('editor.editorsOnly')} />
      )}
    </Screen>
  );
}
