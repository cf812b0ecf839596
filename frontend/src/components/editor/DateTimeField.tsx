import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button, Field } from '@/components/ui';
import type { FieldProps } from '@/components/ui/Fields';
import { useLocale } from '@/i18n';

export interface DateTimeFieldProps extends FieldProps {
  /** An ISO time. It is shown and picked in Dhaka time, wherever the device is. */
  value: string;
  onChange: (value: string) => void;
}

const timeZoneName = 'Asia/Dhaka';

export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps): ReactElement {
  const { format } = useLocale();
  const onValueChange = (_: unknown, moment: Date): void => onChange(moment.toISOString());
  // Android has one dialog for the day and another for the time.
  const openDialogs = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      timeZoneName,
      onValueChange: (_, day) =>
        DateTimePickerAndroid.open({ mode: 'time', value: day, timeZoneName, onValueChange }),
    });
  return (
    <Field {...field}>
      {Platform.OS === 'android' ? (
        <Button
          variant="soft"
          icon={Calendar}
          label={format.dateTime(value)}
          onPress={openDialogs}
        />
      ) : (
        <DateTimePicker
          mode="datetime"
          accessibilityLabel={field.label}
          value={new Date(value)}
          timeZoneName={timeZoneName}
          onValueChange={onValueChange}
        />
      )}
    </Field>
  );
}
