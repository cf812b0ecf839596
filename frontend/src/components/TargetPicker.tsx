import { TRACKS, type Track } from '@medha/core/bank/exams';
import type { ReactElement } from 'react';

import { CheckRow, Column } from '@/components/ui';
import { useLocale } from '@/i18n';

import { TRACK_EMBLEMS } from './emblems';

interface TargetPickerProps {
  value: readonly Track[];
  onChange: (tracks: Track[]) => void;
}

export function TargetPicker({ value, onChange }: TargetPickerProps): ReactElement {
  const { t } = useLocale();
  return (
    <Column gap="sm">
      {TRACKS.map((track) => (
        <CheckRow
          key={track}
          {...TRACK_EMBLEMS[track]}
          title={t(`track.${track}`)}
          subtitle={t(`track.${track}Exams`)}
          value={value.includes(track)}
          onChange={(on) =>
            onChange(TRACKS.filter((each) => (each === track ? on : value.includes(each))))
          }
        />
      ))}
    </Column>
  );
}
