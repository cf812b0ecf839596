import type { SignInOptions } from '@medha/core/accounts/user';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormFailure } from '@/components/account/FormFailure';
import { Banner, Button, Logo, Screen, Text, TextField } from '@/components/ui';
import { useGoogleSignIn, useRequestCode, type Arrival } from '@/hooks/useSignIn';
import { useLocale } from '@/i18n';
import { space, useColors } from '@/theme';

export interface SentCode extends Pick<SignInOptions, 'codeDelivery'> {
  email: string;
}

interface EmailStepProps {
  typed?: string;
  onSent: (sent: SentCode) => void;
  onSignedIn: (arrival: Arrival) => void;
}

export function EmailStep({ typed = '', onSent, onSignedIn }: EmailStepProps): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  const [email, setEmail] = useState(typed);
  const request = useRequestCode();
  const google = useGoogleSignIn();
  function send(): void {
    if (request.isPending) return;
    request.mutate(email, { onSuccess: (reply) => onSent({ ...reply, email: email.trim() }) });
  }
  return (
    <Screen
      title={t('account.signIn')}
      footer={<Button label={t('account.sendCode')} busy={request.isPending} onPress={send} />}
    >
      <Banner style={styles.banner}>
        <Logo size={40} color={colors.onFill} />
        <Text role="heading" variant="title" color="onFill">
          {t('account.headline')}
        </Text>
        <Text variant="small" color="onFill">
          {t('account.promise')}
        </Text>
      </Banner>
      <TextField
        label={t('account.email')}
        hint={t('account.emailHint')}
        error={request.error?.errors?.email}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={send}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <FormFailure error={request.error ?? google?.error} />
      {google && (
        <Button
          variant="soft"
          label={t('account.google')}
          busy={google.isPending}
          onPress={() =>
            google.mutate(undefined, { onSuccess: (arrival) => arrival && onSignedIn(arrival) })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { gap: space.sm, padding: space.gutter } });
