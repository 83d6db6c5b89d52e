import { useEffect, useState } from 'react';
import { Animated, type DimensionValue } from 'react-native';
import { motion, radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.35;
const MAX_OPACITY = 0.7;

export const Skeleton = ({ width = '100%', height = 14, radius }: SkeletonProps) => {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(MAX_OPACITY));

  useEffect(() => {
    if (isMotionReduced) return;
    const fades = [MIN_OPACITY, MAX_OPACITY].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: motion.useNativeDriver,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      aria-busy
      style={{
        width,
        height,
        opacity,
        borderRadius: radius ?? radii.tag,
        backgroundColor: colors.line,
      }}
    />
  );
};
