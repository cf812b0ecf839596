import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SyncLine } from '@/components/account/SyncLine';
import { DailyLine } from '@/components/progress/DailyLine';
import { SubjectBars } from '@/components/progress/SubjectBars';
import { WeeklyCard } from '@/components/progress/WeeklyCard';
import { Button, Loaded, Screen } from '@/components/ui';
import { useProgress } from '@/hooks/useProgress';
import { useLocale } from '@/i18n';

export function ProgressScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen tab title={t('common.progress')}>
      <SyncLine />
      <Loaded query={useProgress()}>
        {({ week, days }) => (
          <>
            <WeeklyCard week={week} />
            {week.answered === 0 && (
              <Button label={t('home.start')} onPress={() => router.navigate('/practice')} />
            )}
            <SubjectBars />
            <DailyLine days={days} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
