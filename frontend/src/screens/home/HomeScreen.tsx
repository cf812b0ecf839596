import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';

import { Card, ListRow, Screen } from '@/components/ui';
import { useLocale } from '@/i18n';

export function HomeScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen tab title={t('common.appName')}>
      <Card>
        <ListRow
          icon={PencilLine}
          title={t('common.practice')}
          onPress={() => router.navigate('/practice')}
        />
      </Card>
    </Screen>
  );
}
