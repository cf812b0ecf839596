import type { CatalogPaper } from '@medha/core/bank/catalog';
import { TRACKS, type Track } from '@medha/core/bank/exams';
import { fromHundredths } from '@medha/core/quiz/score';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Badge, Card, FilterTabs, List, Loaded, Notice, Row, Screen, Text } from '@/components/ui';
import { paperBests } from '@/db/history/totals';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useInstalledPacks } from '@/hooks/usePacks';
import { usePreferences } from '@/hooks/usePreferences';
import { useLocale } from '@/i18n';
import { paperName } from '@/lib/paperName';

import { paperFormat } from './paperFormat';

function PaperCard({ paper }: { paper: CatalogPaper }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const best = useLocalQuery('history', ['paper-bests'], paperBests).data?.[paper.id];
  const downloaded = useInstalledPacks().data?.some(({ id }) => id === paper.packId);
  return (
    <Card onPress={() => router.push(`/paper/${paper.id}`)}>
      <Text bold>{paperName(paper, locale)}</Text>
      <Text variant="small" color="muted">
        {paperFormat(paper, locale)}
      </Text>
      <Row wrap>
        <Badge
          tone={downloaded ? 'right' : 'neutral'}
          label={downloaded ? t('bank.downloaded') : format.bytes(paper.packBytes)}
        />
        {best !== undefined && (
          <Badge tone="brand" label={t('bank.best', { score: fromHundredths(best) })} />
        )}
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
    <Screen tab scroll={false} title={t('common.bank')}>
      <Loaded inset query={useCatalog()}>
        {({ papers }) => {
          const [past = [], model = []] = (['past', 'model'] as const).map((kind) =>
            papers.filter((paper) => paper.track === track && paper.kind === kind),
          );
          return (
            <List
              data={[...past, ...model]}
              keyExtractor={({ id }) => id}
              header={
                <>
                  <FilterTabs
                    options={tracks.map((value) => ({ value, label: t(`track.${value}`) }))}
                    value={track}
                    onChange={choose}
                  />
                  {past.length === 0 && <Notice tone="neutral" message={t('bank.noPast')} />}
                </>
              }
              renderItem={({ item }) => (
                <>
                  {(item === past[0] || item === model[0]) && (
                    <Text variant="heading">{t(`bank.${item.kind}`)}</Text>
                  )}
                  <PaperCard paper={item} />
                </>
              )}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
