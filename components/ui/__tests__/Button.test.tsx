import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from '../Button';

const pressButton = () => userEvent.press(screen.getByRole('button'));

it('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Accept" onPress={onPress} />);
  await pressButton();
  await pressButton();
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts another press once the first has settled', async () => {
  const onPress = jest.fn(async () => {});
  render(<Button label="Accept" onPress={onPress} />);
  await pressButton();
  await screen.findByRole('button', { busy: false });
  await pressButton();
  await screen.findByRole('button', { busy: false });
  expect(onPress).toHaveBeenCalledTimes(2);
});
