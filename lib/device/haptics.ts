import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, impactAsync and selectionAsync run the motor even when touch feedback is turned off.
const TOUCH_EFFECTS = Platform.select({
  android: {
    tap: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
    selection: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
  },
  default: {
    tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    selection: () => Haptics.selectionAsync(),
  },
});

const HAPTIC_EFFECTS = {
  ...TOUCH_EFFECTS,
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const triggerHaptic = (effect: keyof typeof HAPTIC_EFFECTS): void => {
  void HAPTIC_EFFECTS[effect]();
};
