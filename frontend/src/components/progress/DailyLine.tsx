import { dhakaDayStart } from '@medha/core/time/dhaka';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { Card, Column, Row, Text } from '@/components/ui';
import { DAYS_SHOWN, type DailyCount } from '@/hooks/useProgress';
import { useLocale } from '@/i18n';
import { useColors } from '@/theme';

const HEIGHT = 120;
/** Puts the top and bottom rules level with the middle of their labels. */
const INSET = 9;
const SCALE_STEP = 10;

export function DailyLine({ days }: { days: DailyCount[] }): ReactElement {
  const { t, format } = useLocale();
  const { brand, neutral, card } = useColors();
  const [width, setWidth] = useState(0);
  const top = SCALE_STEP * Math.ceil(Math.max(1, ...days.map((day) => day.answered)) / SCALE_STEP);
  const ticks = [top, top / 2, 0];
  const x = (at: number): number => INSET + (at * (width - 2 * INSET)) / (days.length - 1);
  const y = (count: number): number => HEIGHT - INSET - (count * (HEIGHT - 2 * INSET)) / top;
  const points = days.map(({ answered }, at) => `${x(at)},${y(answered)}`).join(' ');
  const dateOf = ({ day }: DailyCount): string => format.date(dhakaDayStart(day));
  const spoken = days.map((day) => `${dateOf(day)}: ${format.number(day.answered)}`).join('; ');
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" bold>
          {t('progress.daily')}
        </Text>
        <Text variant="small" color="muted">
          {t('progress.lastDays', { days: DAYS_SHOWN, count: days.at(-1)!.answered })}
        </Text>
      </Column>
      <Row accessible role="img" aria-label={spoken} gap="xs" align="flex-start">
        <Column gap="none" justify="space-between" align="flex-end" style={{ minHeight: HEIGHT }}>
          {ticks.map((tick) => (
            <Text key={tick} variant="caption" color="muted">
              {format.number(tick)}
            </Text>
          ))}
        </Column>
        <Column gap="xs" grow>
          <View
            style={{ height: HEIGHT }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {width > 0 && (
              <Svg width={width} height={HEIGHT}>
                <Polygon
                  points={`${x(0)},${y(0)} ${points} ${x(days.length - 1)},${y(0)}`}
                  fill={brand.fill}
                  opacity={0.12}
                />
                {ticks.map((tick) => (
                  <Line
                    key={tick}
                    x2={width}
                    y1={y(tick)}
                    y2={y(tick)}
                    stroke={neutral.fill}
                    opacity={0.25}
                  />
                ))}
                <Polyline
                  points={points}
                  fill="none"
                  stroke={brand.fill}
                  strokeWidth={2}
                  strokeLinejoin="round"
                />
                {days.map(({ day, answered }, at) => (
                  <Circle
                    key={day}
                    cx={x(at)}
                    cy={y(answered)}
                    r={4}
                    fill={brand.fill}
                    stroke={card}
                    strokeWidth={2}
                  />
                ))}
              </Svg>
            )}
          </View>
          <Row>
            <Text variant="caption" color="muted" grow>
              {dateOf(days[0]!)}
            </Text>
            <Text variant="caption" color="muted">
              {t('progress.today')}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
