import type { ReactElement } from 'react';

import { ListRow, Notice, Screen, Section, Text } from '@/components/ui';
import { useLocale } from '@/i18n';

const CREDITS = {
  fonts: {
    'Noto Sans Bengali': 'The Noto Project Authors · SIL Open Font License 1.1',
    Fraunces: 'The Fraunces Project Authors · SIL Open Font License 1.1',
  },
  libraries: {
    'React, React Native, Expo': 'MIT',
    'MathJax, PDF.js': 'Apache 2.0',
    Lucide: 'ISC',
    SQLite: 'Public domain',
    'TanStack Query, Zustand, i18next, Axios, Socket.IO, Zod, ts-fsrs, react-native-svg, react-native-pdf':
      'MIT',
  },
};

export function CreditsScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen title={t('settings.credits')}>
      <Section title={t('settings.content')}>
        <Notice tone="warning" message={t('onboarding.starterBank')} />
        <Text variant="small" color="secondary">
          {t('settings.contentCredits')}
        </Text>
      </Section>
      {(['fonts', 'libraries'] as const).map((group) => (
        <Section key={group} title={t(`settings.${group}`)}>
          {Object.entries(CREDITS[group]).map(([title, licence]) => (
            <ListRow key={title} title={title} subtitle={licence} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
