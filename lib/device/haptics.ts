import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTIC_EFFECTS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const triggerHaptic = (effect: keyof typeof HAPTIC_EFFECTS): void => {
  // Browsers only offer the vibration motor, which is too coarse for touch feedback.
  if (Platform.OS !== 'web') void HAPTIC_EFFECTS[effect]();
};
