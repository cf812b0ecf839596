import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, Modal, Platform } from 'react-native';

import { confirm } from '@/store/confirmation';

import { DateTimeField } from '../editor/DateTimeField';
import { Sheet } from '../ui';
import { ConfirmDialog } from '../ui/ConfirmDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => jest.useFakeTimers());

test("a question goes to the phone's dialog, and dismissing it answers no", async () => {
  const alert = jest.spyOn(Alert, 'alert');
  render(<ConfirmDialog />);
  const answers = [];
  const ask = () => act(() => void answers.push(confirm({ title: 'Sure?', confirmLabel: 'Yes' })));
  ask();
  act(() => alert.mock.lastCall[2].find(({ text }) => text === 'Yes').onPress());
  ask();
  act(() => alert.mock.lastCall[3].onDismiss());
  expect(await Promise.all(answers)).toEqual([true, false]);
});

test('the back button closes a sheet', () => {
  const onClose = jest.fn();
  render(<Sheet visible title="Sheet" onClose={onClose} />);
  screen.UNSAFE_getByType(Modal).props.onRequestClose();
  expect(onClose).toHaveBeenCalled();
});

test('a day and a time are picked in Dhaka time', () => {
  const onChange = jest.fn();
  const picked = new Date('2027-02-03T15:00:00.000Z');
  render(<DateTimeField label="Start" value="2027-01-01T00:00:00Z" onChange={onChange} />);
  if (Platform.OS === 'android') {
    fireEvent.press(screen.getByRole('button'));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked);
    expect(onChange).not.toHaveBeenCalled();
  }
  const picker = Platform.select({ android: DateTimePickerAndroid.open, ios: DateTimePicker });
  const [{ timeZoneName, onValueChange }] = picker.mock.lastCall;
  onValueChange({}, picked);
  expect([timeZoneName, ...onChange.mock.calls]).toEqual(['Asia/Dhaka', [picked.toISOString()]]);
});
