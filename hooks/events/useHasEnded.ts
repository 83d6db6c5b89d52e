import type { CommunityEvent } from '@hourkin/domain/api/events';
import { hasEnded } from '@hourkin/domain/events';
import { useCallback, useSyncExternalStore } from 'react';

const CLOCK_TOLERANCE_MS = 1000;
/** A timer with a longer delay fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Like `hasEnded`, and renders the caller again when the event ends. */
export const useHasEnded = ({ ends_at }: Pick<CommunityEvent, 'ends_at'>): boolean => {
  const subscribe = useCallback(
    (onEnd: () => void) => {
      const delayMs = Date.parse(ends_at) - Date.now() + CLOCK_TOLERANCE_MS;
      const timer = setTimeout(onEnd, Math.min(delayMs, MAX_DELAY_MS));
      return () => clearTimeout(timer);
    },
    [ends_at],
  );
  return useSyncExternalStore(subscribe, () => hasEnded({ ends_at }));
};
