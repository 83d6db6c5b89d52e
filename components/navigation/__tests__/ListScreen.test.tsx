import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from '@/components/ui/Text';
import { ListScreen } from '../ListScreen';

const renderList = (queryOverrides) =>
  renderRouter({
    index: () => (
      <ListScreen
        kind="tab"
        title="Requests"
        query={{
          errorMessage: null,
          isOffline: false,
          isNotFound: false,
          refetch: jest.fn(),
          ...queryOverrides,
        }}
        renderItem={({ item }) => <Text>{item.title}</Text>}
        empty={{ icon: 'leaf', title: 'No requests', message: 'Ask for help.' }}
      />
    ),
  });

it('shows a skeleton before the first response', async () => {
  renderList({ data: undefined });
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

it('shows the empty state for a list without items', async () => {
  renderList({ data: [] });
  expect(await screen.findByText('No requests')).toBeOnTheScreen();
});

it('refetches from the error state', async () => {
  const refetch = jest.fn();
  renderList({ errorMessage: 'The server is busy.', refetch });
  fireEvent.press(await screen.findByText('Try again'));
  expect(refetch).toHaveBeenCalledTimes(1);
});

it('keeps cached items under a banner while offline', async () => {
  renderList({ data: [{ id: '1', title: 'Rehang a gate' }], isOffline: true });
  expect(await screen.findByText('Rehang a gate')).toBeOnTheScreen();
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});
