import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ToastProvider } from '@/contexts/ToastContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { createOfflineError } from '@/lib/api/errors';
import { ConfirmSheet } from '../ConfirmSheet';
import { MenuSheet } from '../MenuSheet';

const PostActions = ({ onConfirm }) => {
  const { openSheet, getSheetProps } = useActiveSheet();
  return (
    <>
      <Button label="More" onPress={() => openSheet('menu')} />
      <MenuSheet
        {...getSheetProps('menu')}
        title="Post"
        items={[{ icon: 'trash-outline', label: 'Delete', onPress: () => openSheet('delete') }]}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title="Delete this post?"
        message="This cannot be undone."
        confirmLabel="Delete post"
        onConfirm={onConfirm}
      />
    </>
  );
};

const pressButton = async (name) => {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await act(() => jest.runAllTimersAsync());
};

const chooseDeleteFromMenu = async (onConfirm = jest.fn()) => {
  render(
    <ToastProvider>
      <PostActions onConfirm={onConfirm} />
    </ToastProvider>,
  );
  await pressButton('More');
  await pressButton('Delete');
};

const emitNativeMenuDismissal = () => {
  if (Platform.OS === 'ios') act(() => screen.UNSAFE_getAllByType(Modal)[0].props.onDismiss());
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('presents the next sheet only after the previous one is dismissed', async () => {
  await chooseDeleteFromMenu();
  expect(screen.queryAllByText('Delete this post?')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  emitNativeMenuDismissal();
  expect(screen.getByText('Delete this post?')).toBeOnTheScreen();
});

test('closes the confirmation when onConfirm resolves', async () => {
  await chooseDeleteFromMenu();
  emitNativeMenuDismissal();
  await pressButton('Delete post');
  expect(screen.queryByText('Delete this post?')).toBeNull();
});

test('shows the error in the confirmation when onConfirm rejects', async () => {
  const error = createOfflineError();
  await chooseDeleteFromMenu(jest.fn().mockRejectedValue(error));
  emitNativeMenuDismissal();
  await pressButton('Delete post');
  expect(screen.getByText(error.message)).toBeOnTheScreen();
});
