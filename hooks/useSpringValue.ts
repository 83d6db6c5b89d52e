import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { motion } from '@/constants/theme';
import { useReducedMotion } from './useReducedMotion';

/** With the defaults, half of a spring's frames move the value by an invisible amount. */
const REST_THRESHOLDS = { restDisplacementThreshold: 0.005, restSpeedThreshold: 0.05 };

/** An animated value that springs to `target`, or jumps there under reduced motion. */
export const useSpringValue = (target: number, initialValue?: number): Animated.Value => {
  const [value] = useState(() => new Animated.Value(initialValue ?? target));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(target);
      return;
    }
    const animation = Animated.spring(value, {
      ...motion.spring,
      ...REST_THRESHOLDS,
      toValue: target,
      useNativeDriver: motion.useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, target, value]);

  return value;
};
