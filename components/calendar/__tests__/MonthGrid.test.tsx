import { fireEvent, render, screen } from '@testing-library/react-native';
import { MonthGrid } from '../MonthGrid';

it("starts the week on the device's first weekday", () => {
  render(<MonthGrid current="2027-03-01" />);
  const weekdays = screen.getAllByText(/^[A-Z][a-z]{2}$/, { includeHiddenElements: true });
  expect(weekdays[0]).toHaveTextContent('Mon');
});

it('reports the day that is pressed', () => {
  const onDayPress = jest.fn();
  const markedDates = { '2027-03-13': { accessibilityLabel: 'Saturday 13 March, 1 event' } };
  render(<MonthGrid current="2027-03-01" markedDates={markedDates} onDayPress={onDayPress} />);

  fireEvent.press(screen.getByLabelText('Saturday 13 March, 1 event'));

  expect(onDayPress).toHaveBeenCalledWith(expect.objectContaining({ dateString: '2027-03-13' }));
});
