import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// One subscription for the app's lifetime, so that components know the value on first render.
const useReducedMotionStore = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => set(isEnabled));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) => set(isEnabled));
  return false;
});

export const useReducedMotion = (): boolean => useReducedMotionStore();
