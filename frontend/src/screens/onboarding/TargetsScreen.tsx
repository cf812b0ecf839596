import type { Track } from '@medha/core/bank/exams';
import { useState, type ReactElement } from 'react';

import { TargetPicker } from '@/components/TargetPicker';
import { Button, Column, Screen, Text } from '@/components/ui';
import { useFailureToast } from '@/hooks/useFailureToast';
import { savePreferences } from '@/hooks/usePreferences';
import { useLocale } from '@/i18n';
import { space } from '@/theme';

export function TargetsScreen(): ReactElement {
  const { t } = useLocale();
  const onFailure = useFailureToast();
  const [targets, setTargets] = useState<Track[]>([]);
  return (
    <Screen
      footer={
        <Button
          label={t('common.continue')}
          disabled={targets.length === 0}
          onPress={() => savePreferences({ targets }).catch(onFailure)}
        />
      }
    >
      <Column gap="xs" style={{ paddingTop: space.xl }}>
        <Text role="heading" variant="title">
          {t('onboarding.targetsTitle')}
        </Text>
        <Text color="secondary">{t('onboarding.targetsHelp')}</Text>
      </Column>
      <TargetPicker value={targets} onChange={setTargets} />
    </Screen>
  );
}
