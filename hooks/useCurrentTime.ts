import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const UPDATE_INTERVAL_MS = 10_000;

/** The time, for a screen whose content changes when a deadline passes. It stops while unfocused. */
export const useCurrentTime = (): Date => {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const delayMs = UPDATE_INTERVAL_MS - Math.abs(Date.now() - now.getTime());
      const timer = setTimeout(() => setNow(new Date()), Math.max(0, delayMs));
      return () => clearTimeout(timer);
    }, [now]),
  );
  return now;
};
