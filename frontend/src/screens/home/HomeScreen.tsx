import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';

import { SyncLine } from '@/components/account/SyncLine';
import { RevisionLinks } from '@/components/practice/RevisionLinks';
import { WeeklyCard } from '@/components/progress/WeeklyCard';
import { ContinueCard } from '@/components/quiz/ContinueCard';
import { Card, Column, IconButton, ListRow, Screen, Section } from '@/components/ui';
import { useUser } from '@/hooks/useAccount';
import { useProgress } from '@/hooks/useProgress';
import { RemindersHint } from '@/components/tournaments/Reminders';
import { NextTournamentCard } from '@/components/tournaments/TournamentCard';
import { useLocale } from '@/i18n';
import { space } from '@/theme';

const PLACES = [
  { place: 'books', icon: BookOpen, tone: 'right' },
  { place: 'generator', icon: Sparkles, tone: 'upcoming' },
  { place: 'downloads', icon: Download, tone: 'brand' },
  { place: 'editor', icon: SquarePen, tone: 'warning' },
] as const;

export function HomeScreen(): ReactElement {
  const { t } = useLocale();
  const user = useUser();
  const week = useProgress().data?.week;
  return (
    <Screen
      tab
      title={t('common.appName')}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <ContinueCard
        otherwise={
          <Card tone="brand" style={{ paddingVertical: space.md }}>
            <ListRow
              icon={PencilLine}
              title={t('home.start')}
              subtitle={t('home.startHint')}
              onPress={() => router.navigate('/practice')}
            />
          </Card>
        }
      />
      <NextTournamentCard />
      <RemindersHint />
      <SyncLine />
      <RevisionLinks />
      {week && <WeeklyCard week={week} />}
      <Section title={t('home.more')}>
        <Column gap="xs">
          {PLACES.filter(({ place }) => place !== 'editor' || user?.isEditor).map(
            ({ place, ...emblem }) => (
              <ListRow
                key={place}
                {...emblem}
                title={t(`home.${place}`)}
                subtitle={t(`home.${place}Hint`)}
                onPress={() => router.push(`/${place}`)}
              />
            ),
          )}
        </Column>
      </Section>
    </Screen>
  );
}
