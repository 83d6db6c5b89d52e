import { useEffect, useState } from 'react';
import type { SkyPhase } from '@/constants/colors';

const UPDATE_INTERVAL_MS = 60_000;

const getCurrentSkyPhase = (): SkyPhase => {
  const hour = new Date().getHours();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 9) return 'dawn';
  return hour < 17 ? 'day' : 'dusk';
};

/** The part of the day by the device's clock. */
export const useSkyPhase = (): SkyPhase => {
  const [phase, setPhase] = useState(getCurrentSkyPhase);
  useEffect(() => {
    const timer = setInterval(() => setPhase(getCurrentSkyPhase()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return phase;
};
