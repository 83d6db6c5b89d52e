import { useEffect, useRef, useState } from 'react';
import { Animated, useWindowDimensions, type GestureResponderHandlers } from 'react-native';
import { motion } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface SheetAnimationOptions {
  isOpen: boolean;
  isVisible: boolean;
  onExited: () => void;
  onClose: () => void;
}

const EXIT_DURATION_MS = 180;
const CLOSE_DISTANCE = 96;
/** In points per millisecond. */
const CLOSE_VELOCITY = 0.8;

const createEnterAnimation = (progress: Animated.Value) =>
  Animated.spring(progress, {
    ...motion.spring,
    toValue: 1,
    overshootClamping: true,
    useNativeDriver: motion.useNativeDriver,
  });

/** `progress` runs from 0 (one window height below its position) to 1 (open). */
export const useSheetAnimation = ({
  isOpen,
  isVisible,
  onExited,
  onClose,
}: SheetAnimationOptions) => {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [isDragging, setIsDragging] = useState(false);
  const dragStartRef = useRef({ pageY: 0, timestamp: 0 });

  useEffect(() => {
    if (!isVisible || (isDragging && isOpen)) return;
    const animation =
      isOpen && !isMotionReduced
        ? createEnterAnimation(progress)
        : Animated.timing(progress, {
            toValue: isOpen ? 1 : 0,
            duration: isMotionReduced ? 0 : EXIT_DURATION_MS,
            useNativeDriver: motion.useNativeDriver,
          });
    animation.start(({ finished }) => {
      if (!finished || isOpen) return;
      setIsDragging(false);
      onExited();
    });
    return () => animation.stop();
  }, [isOpen, isVisible, isDragging, isMotionReduced, onExited, progress]);

  const dragHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageY, timestamp } }) => {
      dragStartRef.current = { pageY, timestamp };
      setIsDragging(true);
    },
    onResponderMove: ({ nativeEvent: { pageY } }) => {
      if (isOpen) progress.setValue(1 - Math.max(0, pageY - dragStartRef.current.pageY) / height);
    },
    onResponderRelease: ({ nativeEvent: { pageY, timestamp } }) => {
      const distance = pageY - dragStartRef.current.pageY;
      const velocity = distance / (timestamp - dragStartRef.current.timestamp);
      setIsDragging(false);
      if (distance > CLOSE_DISTANCE || velocity > CLOSE_VELOCITY) onClose();
    },
    onResponderTerminate: () => setIsDragging(false),
  };

  return { progress, dragHandlers };
};
