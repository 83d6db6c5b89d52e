import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { HoursField } from '../HoursField';

const renderHoursField = ({ minutes = 60, max = 1440 } = {}) => {
  const onChange = jest.fn();
  const StatefulField = () => {
    const [value, setValue] = useState(minutes);
    return (
      <HoursField
        label="Hours"
        max={max}
        value={value}
        onChange={(nextValue) => {
          setValue(nextValue);
          onChange(nextValue);
        }}
      />
    );
  };
  render(<StatefulField />);
  return { onChange, input: screen.getByLabelText('Hours') };
};

test.each(['1.5', '1,5', '1:30'])('parses %s as 90 minutes', (text) => {
  const { input, onChange } = renderHoursField();
  fireEvent.changeText(input, text);
  expect(onChange).toHaveBeenLastCalledWith(90);
});

test('emits NaN for unparsable text', () => {
  const { input, onChange } = renderHoursField();
  fireEvent.changeText(input, 'two');
  expect(onChange).toHaveBeenLastCalledWith(NaN);
});

test.each([
  ['1:30', '1.50'],
  ['two', 'two'],
])('shows %s as %s after blur', (text, expected) => {
  const { input } = renderHoursField();
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
  expect(input).toHaveDisplayValue(expected);
});

test('increments an off-step value to the next quarter hour', () => {
  const { onChange } = renderHoursField({ minutes: 66 });
  fireEvent.press(screen.getByLabelText('Increase Hours'));
  expect(onChange).toHaveBeenLastCalledWith(75);
});

test('disables the increment button at max', () => {
  renderHoursField({ minutes: 150, max: 150 });
  expect(screen.getByLabelText('Increase Hours')).toBeDisabled();
});
