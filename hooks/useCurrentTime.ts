import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 10_000;

/** The time, for a screen whose content changes when a deadline passes. */
export const useCurrentTime = (): Date => {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
};
