import { DURATION_STEP_MINUTES } from '@hourkin/domain/limits';
import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const COUNT_DELAY_MS = 200;
const COUNT_DURATION_MS = 700;

/** Counts from `startMinutes` to `endMinutes` in quarter hours. Reduced motion skips the count. */
export const useCountedMinutes = (startMinutes: number, endMinutes: number): number => {
  const [minutes, setMinutes] = useState(startMinutes);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const remainingSteps = new Animated.Value((endMinutes - startMinutes) / DURATION_STEP_MINUTES);
    remainingSteps.addListener(({ value }) =>
      setMinutes(endMinutes - Math.round(value) * DURATION_STEP_MINUTES),
    );
    const animation = Animated.timing(remainingSteps, {
      toValue: 0,
      delay: COUNT_DELAY_MS,
      duration: COUNT_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [startMinutes, endMinutes]);

  return isMotionReduced ? endMinutes : minutes;
};
