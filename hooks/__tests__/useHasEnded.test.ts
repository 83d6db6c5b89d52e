import { act, renderHook } from '@testing-library/react-native';
import { useHasEnded } from '../events/useHasEnded';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-13T11:59:00Z') }));
afterEach(() => jest.useRealTimers());

it('becomes true when the event ends', () => {
  const { result } = renderHook(() => useHasEnded({ ends_at: '2027-03-13T12:00:00.000Z' }));
  expect(result.current).toBe(false);

  act(() => jest.advanceTimersByTime(62_000));

  expect(result.current).toBe(true);
});
