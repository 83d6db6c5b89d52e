import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { MemberProviders, pressButton } from '@/components/__tests__/support';
import { NewEventScreen } from '../NewEventScreen';

const listPostedUrls = () =>
  fetch.mock.calls.filter(([, { method }]) => method === 'POST').map(([url]) => url);

const showPreview = async (role) => {
  renderRouter({
    index: () => (
      <MemberProviders role={role}>
        <NewEventScreen />
      </MemberProviders>
    ),
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Summer picnic');
  await pressButton('Next');
  await pressButton('Next');
};

const advancePastSubmitDelay = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => {
  global.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
});

it('does not publish on a double press of Next', async () => {
  await showPreview('admin');
  await pressButton('Publish event');
  expect(listPostedUrls()).toEqual([]);
});

it("sends a member's event as a proposal", async () => {
  await showPreview('member');
  await advancePastSubmitDelay();

  await pressButton('Send proposal');

  expect(listPostedUrls()).toEqual(['/api/v1/communities/riverside/event-proposals']);
});

it('keeps the event on screen when publishing fails offline', async () => {
  await showPreview('admin');
  await advancePastSubmitDelay();

  await pressButton('Publish event');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('Summer picnic')).toBeOnTheScreen();
});
