import { toAsciiDigits } from '@medha/core/text/normalise';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactElement } from 'react';

import { FormFailure } from '@/components/account/FormFailure';
import { Artwork, Button, Screen, Text, TextField } from '@/components/ui';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useNow } from '@/hooks/useNow';
import { useRequestCode, useVerifyCode, type Arrival } from '@/hooks/useSignIn';
import { useLocale } from '@/i18n';
import { showToast } from '@/store/toast';

import type { SentCode } from './EmailStep';

const CODE_LENGTH = 6;
/** A new code ends the one that may still be on its way. */
const RESEND_AFTER_S = 30;

function Resend({ email }: { email: string }): ReactElement {
  const { t } = useLocale();
  const onError = useFailureToast();
  const request = useRequestCode();
  const now = useNow();
  const [sentAt, setSentAt] = useState(now);
  const wait = RESEND_AFTER_S - Math.round((now - sentAt) / 1000);
  function onSuccess(): void {
    setSentAt(Date.now());
    showToast(t('account.resent'));
  }
  return (
    <Button
      variant="plain"
      label={
        wait > 0
          ? t('account.resendIn', { count: Math.min(wait, RESEND_AFTER_S) })
          : t('account.resend')
      }
      disabled={wait > 0}
      busy={request.isPending}
      onPress={() => request.mutate(email, { onSuccess, onError })}
    />
  );
}

interface CodeStepProps extends SentCode {
  onBack: () => void;
  onSignedIn: (arrival: Arrival) => void;
}

export function CodeStep({ email, codeDelivery, onBack, onSignedIn }: CodeStepProps): ReactElement {
  const { t } = useLocale();
  const [code, setCode] = useState('');
  const verify = useVerifyCode();
  const busy = verify.isPending || verify.isSuccess;
  function submit(entered: string): void {
    if (!busy) verify.mutate({ email, code: entered }, { onSuccess: onSignedIn });
  }
  function type(entered: string): void {
    setCode(entered);
    const digitsIn = (text: string): string => toAsciiDigits(text).replace(/\D/g, '');
    const digits = digitsIn(entered);
    if (digits.length === CODE_LENGTH && digits !== digitsIn(code)) submit(digits);
  }
  return (
    <Screen
      title={t('account.codeTitle')}
      onBack={onBack}
      footer={<Button label={t('account.verify')} busy={busy} onPress={() => submit(code)} />}
    >
      <Artwork icon={MailOpen} />
      <Text color="secondary">
        {t(codeDelivery === 'mail' ? 'account.codeSent' : 'account.codeInConsole', { email })}
      </Text>
      <TextField
        label={t('account.code')}
        error={verify.error?.errors?.code}
        value={code}
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FormFailure error={verify.error} />
      <Resend email={email} />
    </Screen>
  );
}
