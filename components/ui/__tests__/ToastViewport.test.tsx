import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { ToastProvider, useToast } from '@/contexts/ToastContext';
import { Button } from '../Button';
import { ToastViewport } from '../ToastViewport';

const Page = ({ isSheetOpen }) => {
  const { showToast } = useToast();
  return (
    <>
      <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
      <ToastViewport />
      <View testID="sheet">{isSheetOpen && <ToastViewport />}</View>
    </>
  );
};

beforeEach(async () => {
  jest.useFakeTimers();
  render(<Page isSheetOpen />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Saved');
});

it('shows the toast in the topmost viewport', () => {
  expect(within(screen.getByTestId('sheet')).getByText('Saved')).toBeOnTheScreen();
});

it('keeps the toast when the topmost viewport unmounts', async () => {
  screen.rerender(<Page isSheetOpen={false} />);
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});
