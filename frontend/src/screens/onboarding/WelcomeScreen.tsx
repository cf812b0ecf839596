import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Artwork,
  Banner,
  Button,
  Chip,
  Column,
  Logo,
  Notice,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { useFailureToast } from '@/hooks/useFailureToast';
import { savePreferences, usePreferences } from '@/hooks/usePreferences';
import { useLocale } from '@/i18n';
import type { Preferences } from '@/store/preferences';
import { space, useColors } from '@/theme';

function Disclaimer(): ReactElement {
  const { t } = useLocale();
  return (
    <Column gap="lg" justify="center" style={styles.fill}>
      <Artwork icon={Landmark} size={88} />
      <Text role="heading" variant="title">
        {t('onboarding.disclaimerTitle')}
      </Text>
      <Text color="secondary">{t('onboarding.disclaimer')}</Text>
      <Notice message={t('onboarding.starterBank')} />
    </Column>
  );
}

function Hero(): ReactElement {
  const { t } = useLocale();
  return (
    <Banner style={styles.hero}>
      <Logo size={88} color={useColors().onFill} />
      <Column gap="sm">
        <Text role="heading" variant="display" color="onFill">
          {t('onboarding.headline')}
        </Text>
        <Text color="onFill">{t('onboarding.promise')}</Text>
      </Column>
    </Banner>
  );
}

/** The disclaimer, the first time only, and then the way in. */
export function WelcomeScreen(): ReactElement {
  const { t, language } = useLocale();
  const { disclaimerSeen } = usePreferences();
  const onFailure = useFailureToast();
  const save = (patch: Partial<Preferences>) => () => savePreferences(patch).catch(onFailure);
  const footer = disclaimerSeen ? (
    <>
      <Button label={t('onboarding.signIn')} onPress={() => router.push('/sign-in')} />
      <Button label={t('onboarding.guest')} variant="soft" onPress={save({ welcomed: true })} />
    </>
  ) : (
    <Button label={t('onboarding.understood')} onPress={save({ disclaimerSeen: true })} />
  );
  return (
    <Screen footer={footer}>
      <Row style={styles.top}>
        <Logo size={26} />
        <Text variant="title" color="brand" grow>
          {t('common.appName')}
        </Text>
        <Chip
          icon={Languages}
          label={t('onboarding.otherLanguage')}
          onPress={save({ language: language === 'bn' ? 'en' : 'bn' })}
        />
      </Row>
      {disclaimerSeen ? <Hero /> : <Disclaimer />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.xs },
  fill: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'space-between', gap: space.xl, padding: space.xl },
});
