import * as Haptics from 'expo-haptics';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { CurrentUserContext } from '@/contexts/AccountContext';
import { CelebrationCard } from '../CelebrationCard';

const CREDIT = {
  kind: 'credited',
  previousMinutes: 480,
  currentMinutes: 600,
  newBadges: [],
  exchange: { subject_type: 'request', subject_id: 'request-1', title: 'Rehang a gate' },
};
const SHARE_LABEL = 'Share with the community';

const renderCard = async (changeOverrides) => {
  renderRouter({
    index: () => (
      <CurrentUserContext value={{ id: 'user-1' }}>
        <CelebrationCard change={{ ...CREDIT, ...changeOverrides }} onDone={jest.fn()} />
      </CurrentUserContext>
    ),
    'posts/new': () => null,
  });
  await screen.findByText('Done');
};

beforeEach(() => Haptics.notificationAsync.mockClear());

it('counts from the previous balance to the current one', async () => {
  await renderCard();
  expect(screen.getByText(/\+8\.00/, { includeHiddenElements: true })).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.getByText(/\+10\.00/, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('triggers one success haptic for a credit', async () => {
  await renderCard();
  act(() => jest.advanceTimersByTime(2000));
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

it('shares the last new badge', async () => {
  await renderCard({ newBadges: ['first_help', 'hours_10'] });
  fireEvent.press(screen.getByText(SHARE_LABEL));
  expect(screen).toHavePathnameWithParams('/posts/new?badge=hours_10&member=user-1');
});

it.each(['credited', 'debited'])('shares the request that was %s', async (kind) => {
  await renderCard({ kind });
  fireEvent.press(screen.getByText(SHARE_LABEL));
  expect(screen).toHavePathnameWithParams('/posts/new?request=request-1');
});

it('does not offer to share a correction', async () => {
  await renderCard({ kind: 'corrected' });
  expect(screen.queryByText(SHARE_LABEL)).not.toBeOnTheScreen();
});
