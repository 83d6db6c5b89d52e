import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ToastProvider } from '@/contexts/ToastContext';
import { DateTimeField } from '../DateTimeField';

const renderField = async (value) => {
  const onChange = jest.fn();
  await renderAsync(<DateTimeField label="Starts" value={value} onChange={onChange} />, {
    wrapper: ToastProvider,
  });
  return onChange;
};

const pickValue = async (label, date) => {
  await fireEventAsync.press(screen.getByLabelText(label));
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    return;
  }
  await fireEventAsync(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await fireEventAsync.press(screen.getByText('Done'));
};

test('keeps the local time when the date changes', async () => {
  const onChange = await renderField(new Date(2027, 2, 9, 9, 15).toISOString());
  await pickValue('Starts: date', new Date(2027, 5, 1));
  expect(onChange).toHaveBeenCalledWith(new Date(2027, 5, 1, 9, 15).toISOString());
});

test('emits an empty string for a time without a date', async () => {
  const onChange = await renderField(null);
  await pickValue('Starts: time', new Date(2027, 5, 1, 18, 30));
  expect(onChange).toHaveBeenCalledWith('');
});
