import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as v from 'valibot';
import { pressButton } from '@/components/__tests__/support';
import { ToastProvider } from '@/contexts/ToastContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { InlineComposer } from '../InlineComposer';

const RESPONSE_DELAY_MS = 5000;

const SlowComposer = () => {
  const form = useSchemaForm({
    schema: v.object({ body: v.string() }),
    defaultValues: { body: '' },
    shouldResetOnSuccess: true,
    onSubmit: () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS)),
  });
  return <InlineComposer form={form} label="Message" placeholder="" sendLabel="Send" />;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps the text that is typed while a message is being sent', async () => {
  render(<SlowComposer />, { wrapper: ToastProvider });
  const input = screen.getByLabelText('Message');
  fireEvent.changeText(input, 'Is ten fine?');
  await pressButton('Send');

  fireEvent.changeText(input, 'Is ten fine? Or eleven');
  await act(() => jest.runAllTimersAsync());

  expect(input).toHaveDisplayValue('Or eleven');
});
