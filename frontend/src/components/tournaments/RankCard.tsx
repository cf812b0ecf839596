import { percentileOf } from '@medha/core/tournaments/rules';
import type { Standing } from '@medha/core/tournaments/wire';
import MapPin from 'lucide-react-native/icons/map-pin';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { Banner, Card, FigureTile, Row, Text } from '@/components/ui';
import { useLocale } from '@/i18n';
import { space } from '@/theme';

export function RankCard({
  standing,
  final,
}: {
  standing: Standing;
  final: boolean;
}): ReactElement {
  const { t, format } = useLocale();
  const { rank, entrants, score, districtRank } = standing;
  return (
    <>
      <Banner style={{ padding: space.lg }}>
        <Text variant="label" color="onFill" center>
          {t(final ? 'tournament.final' : 'tournament.provisional')}
        </Text>
        <Text variant="display" color="onFill" center>
          {rank === null ? t('tournament.unranked') : format.number(rank)}
        </Text>
        {rank !== null && (
          <Text color="onFill" center>
            {t('tournament.outOf', { count: entrants })}
          </Text>
        )}
      </Banner>
      <Card>
        <Row wrap>
          <FigureTile
            icon={Target}
            tone="brand"
            label={t('tournament.score')}
            value={format.number(score)}
          />
          {rank !== null && (
            <FigureTile
              icon={TrendingUp}
              tone="right"
              label={t('tournament.percentile')}
              value={format.number(percentileOf(rank, entrants))}
            />
          )}
          {districtRank !== null && (
            <FigureTile
              icon={MapPin}
              tone="upcoming"
              label={t('tournament.districtRank')}
              value={format.number(districtRank)}
            />
          )}
        </Row>
      </Card>
    </>
  );
}
