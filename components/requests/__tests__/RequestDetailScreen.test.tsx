import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { MemberProviders } from '@/components/__tests__/support';
import { RequestDetailScreen } from '../RequestDetailScreen';
import { ACCEPTED, COMPLETED, OPEN, TIMESTAMP } from './fixtures';

const renderDetail = (request, userId) =>
  renderRouter({
    index: () => (
      <MemberProviders userId={userId}>
        <RequestDetailScreen request={request} query={{ data: request, errorMessage: null }} />
      </MemberProviders>
    ),
  });

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test.each([
  ['priya', 'Accept', OPEN],
  ['walter', 'Edit request', OPEN],
  ['priya', 'Add to calendar', { ...ACCEPTED, due_at: '2131-03-14' }],
  ['denise', 'See open requests', ACCEPTED],
])('offers %s "%s"', async (userId, name, request) => {
  renderDetail(request, userId);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('offers no Unassign once the work has started', async () => {
  renderDetail({ ...ACCEPTED, started_at: TIMESTAMP }, 'walter');

  await pressButton('More options');

  expect(await screen.findByText('Cancel request')).toBeOnTheScreen();
  expect(screen.queryByText('Unassign Priya')).toBeNull();
});

test('rejects a confirmation above the logged hours', async () => {
  renderDetail(COMPLETED, 'walter');
  await pressButton('Review and confirm hours');

  fireEvent.changeText(await screen.findByLabelText('Hours to credit'), '3');
  await pressButton('Send review');

  expect(
    await screen.findByText('This is more than the hours that were logged.'),
  ).toBeOnTheScreen();
});
