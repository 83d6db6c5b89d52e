import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Button } from 'react-native';
import { pressButton } from '@/components/__tests__/support';
import { ToastProvider } from '@/contexts/ToastContext';
import { useCloseForm } from '../useCloseForm';

const RESPONSE_DELAY_MS = 3000;

const SlowForm = () => {
  const closeForm = useCloseForm();
  const saveForm = () => setTimeout(() => closeForm('Saved', router.back), RESPONSE_DELAY_MS);
  return <Button title="Save" onPress={saveForm} />;
};

const receiveResponse = () => act(() => jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS));

beforeEach(async () => {
  const routes = {
    _layout: () => <Stack />,
    index: () => null,
    detail: () => null,
    edit: SlowForm,
  };
  renderRouter(routes, { wrapper: ToastProvider });
  act(() => router.push('/detail'));
  act(() => router.push('/edit'));
  await pressButton(/save/i);
});

test('closes the form', async () => {
  await receiveResponse();

  expect(screen).toHavePathname('/detail');
});

test('does not navigate when the user has already left the form', async () => {
  act(() => router.back());

  await receiveResponse();

  expect(screen).toHavePathname('/detail');
});
