import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { motion } from '@/constants/theme';
import { useReducedMotion } from './useReducedMotion';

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
      toValue: target,
      useNativeDriver: motion.useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, target, value]);

  return value;
};
