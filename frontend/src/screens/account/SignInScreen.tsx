import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ProfileForm } from '@/components/account/ProfileForm';
import { useUser } from '@/hooks/useAccount';
import type { Arrival } from '@/hooks/useSignIn';
import { useLocale } from '@/i18n';
import { goBack } from '@/lib/navigation';

import { CodeStep } from './CodeStep';
import { EmailStep, type SentCode } from './EmailStep';
import { MergeStep } from './MergeStep';

/** Address, code, the guest's records, a new account's name, and then back to where it was opened. */
export function SignInScreen(): ReactElement {
  const { t } = useLocale();
  const user = useUser();
  const [wasSignedIn] = useState(user !== null);
  const [typed, setTyped] = useState<string>();
  const [sent, setSent] = useState<SentCode>();
  const [arrival, setArrival] = useState<Arrival>();

  function goOn(left: Arrival): void {
    if (left.guest || left.isNew) setArrival(left);
    else goBack();
  }

  if (wasSignedIn) return <Redirect href="/" />;
  if (user && arrival?.guest) {
    return <MergeStep records={arrival.guest} onDone={() => goOn({ ...arrival, guest: null })} />;
  }
  if (user && arrival)
    return <ProfileForm user={user} title={t('account.nameTitle')} onSaved={goBack} />;
  if (sent) return <CodeStep {...sent} onBack={() => setSent(undefined)} onSignedIn={goOn} />;
  return (
    <EmailStep
      typed={typed}
      onSignedIn={goOn}
      onSent={(code) => {
        setTyped(code.email);
        setSent(code);
      }}
    />
  );
}
