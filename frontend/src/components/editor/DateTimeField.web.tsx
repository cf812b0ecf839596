import { dhakaDate, dhakaDay, dhakaDayStart } from '@medha/core/time/dhaka';
import type { ReactElement } from 'react';

import { Field } from '@/components/ui';
import { radius, space, useColors } from '@/theme';
import { FONTS, TYPE } from '@/theme/type';

import type { DateTimeFieldProps } from './DateTimeField';

function dhakaWallTime(iso: string): string {
  const moment = Date.parse(iso);
  if (Number.isNaN(moment)) return '';
  const day = dhakaDay(moment);
  const sinceMidnight = new Date(moment - dhakaDayStart(day));
  return `${dhakaDate(day)}T${sinceMidnight.toISOString().slice(11, 16)}`;
}

export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Field {...field}>
      <input
        type="datetime-local"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        max="9999-12-31T23:59"
        value={dhakaWallTime(value)}
        onChange={({ target }) => onChange(target.value && `${target.value}:00+06:00`)}
        style={{
          boxSizing: 'border-box',
          minHeight: 52,
          paddingInline: space.lg,
          border: `1px solid ${field.error ? colors.wrong.text : colors.outline}`,
          borderRadius: radius.md,
          background: colors.card,
          color: colors.text,
          fontFamily: FONTS.regular,
          fontSize: TYPE.body.fontSize,
        }}
      />
    </Field>
  );
}
