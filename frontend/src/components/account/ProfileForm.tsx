import { DISTRICT_NAMES, DISTRICTS } from '@medha/core/accounts/districts';
import type { District } from '@medha/core/accounts/districts';
import type { User } from '@medha/core/accounts/user';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { Button, Screen, SelectField, TextField } from '@/components/ui';
import { useSaveProfile } from '@/hooks/useAccount';
import { useLocale } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { confirm } from '@/store/confirmation';

import { FormFailure } from './FormFailure';

interface ProfileFormProps {
  user: User;
  title: string;
  onSaved: () => void;
  onLeave?: () => void;
  children?: ReactNode;
}

export function ProfileForm({
  user,
  title,
  onSaved,
  onLeave = goBack,
  children,
}: ProfileFormProps): ReactElement {
  const { t, language } = useLocale();
  const save = useSaveProfile();
  const [edits, setEdits] = useState<{ displayName?: string; district?: District | null }>({});
  const { displayName, district } = { ...user, ...edits };
  // On Hermes each comparison is a call into the system, too slow to repeat at every keystroke.
  const districts = useMemo(
    () =>
      DISTRICTS.map((value) => ({
        value,
        label: language === 'bn' ? DISTRICT_NAMES[value] : value,
      })).sort((a, b) => a.label.localeCompare(b.label, language)),
    [language],
  );

  const submit = (): void =>
    save.mutate(edits, {
      onSuccess() {
        setEdits({});
        onSaved();
      },
    });
  async function leave(): Promise<void> {
    const untouched = displayName === user.displayName && district === user.district;
    const question = {
      title: t('account.discardTitle'),
      confirmLabel: t('account.discard'),
      destructive: true,
    };
    if (untouched || (await confirm(question))) onLeave();
  }

  return (
    <Screen
      title={title}
      onBack={leave}
      footer={<Button label={t('common.save')} busy={save.isPending} onPress={submit} />}
    >
      <TextField
        label={t('account.name')}
        hint={t('account.nameHint')}
        error={save.error?.errors?.displayName}
        value={displayName}
        onChangeText={(text) => setEdits({ ...edits, displayName: text })}
        onSubmitEditing={submit}
        autoComplete="name"
        autoCapitalize="words"
        selectTextOnFocus
      />
      <SelectField<District | null>
        label={t('account.district')}
        hint={t('account.districtHint')}
        error={save.error?.errors?.district}
        options={[{ value: null, label: t('account.noDistrict') }, ...districts]}
        value={district}
        onChange={(chosen) => setEdits({ ...edits, district: chosen })}
      />
      <FormFailure error={save.error} />
      {children}
    </Screen>
  );
}
