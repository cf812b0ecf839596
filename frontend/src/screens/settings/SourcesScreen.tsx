import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Column, Icon, ListRow, Notice, Screen } from '@/components/ui';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLocale } from '@/i18n';

import { PORTALS } from './portals';

export function SourcesScreen(): ReactElement {
  const { t, nameOf } = useLocale();
  const onError = useFailureToast();
  return (
    <Screen title={t('settings.sources')}>
      <Notice message={t('onboarding.disclaimer')} />
      <Column gap="xs">
        {PORTALS.map(([name, nameEn, host]) => (
          <ListRow
            key={host}
            role="link"
            title={nameOf({ name, nameEn })}
            subtitle={host}
            trailing={<Icon icon={ExternalLink} color="muted" size={18} />}
            onPress={() => Linking.openURL(`https://${host}`).catch(onError)}
          />
        ))}
      </Column>
    </Screen>
  );
}
