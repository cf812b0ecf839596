import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Landmark from 'lucide-react-native/icons/landmark';
import LogIn from 'lucide-react-native/icons/log-in';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';

import { LeavingButtons } from '@/components/account/LeavingButtons';
import { openSignIn } from '@/components/account/SignInPrompt';
import { TargetPicker } from '@/components/TargetPicker';
import { RemindersHint, RemindersSwitch } from '@/components/tournaments/Reminders';
import {
  Button,
  Card,
  ChipGroup,
  Column,
  ListRow,
  Screen,
  Section,
  Sheet,
  Text,
} from '@/components/ui';
import { useUser } from '@/hooks/useAccount';
import { useFailureToast } from '@/hooks/useFailureToast';
import { savePreferences, usePreferences } from '@/hooks/usePreferences';
import { useLocale } from '@/i18n';

/** Each in its own script, so that it can be found from the other. */
const LANGUAGES = [
  { value: 'bn', label: 'বাংলা' },
  { value: 'en', label: 'English' },
] as const;
const THEMES = ['system', 'light', 'dark'] as const;

function TargetsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const onError = useFailureToast();
  const [targets, setTargets] = useState(usePreferences().targets);
  return (
    <Sheet
      visible
      title={t('settings.targets')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={targets.length === 0}
          onPress={() => savePreferences({ targets }).then(onClose, onError)}
        />
      }
    >
      <TargetPicker value={targets} onChange={setTargets} />
    </Sheet>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  const user = useUser();
  const onError = useFailureToast();
  const { language, theme, targets } = usePreferences();
  const [choosingTargets, setChoosingTargets] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <Card>
        {user ? (
          <ListRow
            icon={UserRound}
            title={user.displayName || t('account.profile')}
            subtitle={user.email}
            onPress={() => router.push('/profile')}
          />
        ) : (
          <ListRow
            icon={LogIn}
            title={t('onboarding.signIn')}
            subtitle={t('settings.signInHint')}
            onPress={openSignIn}
          />
        )}
      </Card>
      <Section title={t('settings.language')}>
        <ChipGroup
          label={t('settings.language')}
          options={LANGUAGES}
          value={language}
          onChange={(value) => savePreferences({ language: value }).catch(onError)}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <ChipGroup
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={theme}
          onChange={(value) => savePreferences({ theme: value }).catch(onError)}
        />
      </Section>
      <Column gap="xs">
        <ListRow
          icon={Target}
          title={t('settings.targets')}
          subtitle={targets.map((track) => t(`track.${track}`)).join(', ')}
          onPress={() => setChoosingTargets(true)}
        />
        <RemindersSwitch />
        <RemindersHint />
        <ListRow
          icon={Landmark}
          title={t('settings.sources')}
          subtitle={t('settings.sourcesHint')}
          onPress={() => router.push('/sources')}
        />
        <ListRow
          icon={Heart}
          title={t('settings.credits')}
          subtitle={t('settings.creditsHint')}
          onPress={() => router.push('/credits')}
        />
      </Column>
      <Text variant="small" color="muted">
        {t('onboarding.disclaimer')}
      </Text>
      {user && <LeavingButtons />}
      {choosingTargets && <TargetsSheet onClose={() => setChoosingTargets(false)} />}
    </Screen>
  );
}
