import { sessionOf, TRACKS, type Track } from '@medha/core/bank/exams';
import { shelvesOf, type Shelf } from '@medha/core/bank/shelves';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';

import { TRACK_EMBLEMS } from '@/components/emblems';
import {
  Artwork,
  Card,
  Column,
  FilterTabs,
  Icon,
  IconButton,
  List,
  Loaded,
  Row,
  Screen,
  Text,
  Touchable,
} from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { usePreferences } from '@/hooks/usePreferences';
import { useLocale } from '@/i18n';
import { paperName } from '@/lib/paperName';
import { radius, space, themedStyles } from '@/theme';

function SearchPill(): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Touchable style={styles.pill} onPress={() => router.push('/search')}>
      <Icon icon={Search} color="muted" />
      <Text color="muted" grow>
        {t('bank.search')}
      </Text>
    </Touchable>
  );
}

function ShelfCard({ shelf, track }: { shelf: Shelf; track: Track }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { id, past, model } = shelf;
  const [last, first] = [...new Set([past[0]?.year, past.at(-1)?.year])].map(
    (year) => year && format.digits(sessionOf(year)),
  );
  const sessions = first && last ? t('bank.sessions', { first, last }) : last;
  const models = model.length > 0 && t('bank.modelCount', { count: model.length });
  const [lead, rest] = sessions
    ? [t('bank.pastCount', { count: past.length }), sessions]
    : [models || t('bank.newMock'), t('bank.noPast')];
  return (
    <Card onPress={() => router.push(`/exam/${encodeURIComponent(id)}`)}>
      <Row gap="lg">
        <Artwork {...TRACK_EMBLEMS[track]} size={64} />
        <Column gap="none" grow>
          <Text bold>{paperName({ ...shelf, year: null }, locale)}</Text>
          <Text variant="label" color={sessions ? 'brand' : 'secondary'}>
            {lead}
          </Text>
          <Text variant="caption" color="muted">
            {rest}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="muted" />
      </Row>
    </Card>
  );
}

export function BankScreen(): ReactElement {
  const { t } = useLocale();
  const tracks = [...new Set([...usePreferences().targets, ...TRACKS])];
  const [chosen, choose] = useState<Track>();
  const track = chosen ?? tracks[0]!;
  return (
    <Screen
      tab
      scroll={false}
      title={t('common.bank')}
      actions={
        <IconButton
          icon={Download}
          label={t('bank.downloads')}
          onPress={() => router.push('/downloads')}
        />
      }
    >
      <Loaded inset query={useCatalog()}>
        {({ papers }) => (
          <List
            data={shelvesOf(papers).filter((shelf) => shelf.tracks.includes(track))}
            keyExtractor={({ id }) => id}
            header={
              <>
                <SearchPill />
                <FilterTabs
                  options={tracks.map((value) => ({ value, label: t(`track.${value}`) }))}
                  value={track}
                  onChange={choose}
                />
              </>
            }
            renderItem={({ item }) => <ShelfCard shelf={item} track={track} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
