import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { useLocale } from '@/i18n';

export default function Tab(): ReactElement {
  return <Screen tab title={useLocale().t('common.bank')} />;
}
