// Import this before the app's modules, which read the motion setting when they load.
import { AccessibilityInfo, Modal, Platform } from 'react-native';

// The preset ends each native animation after 16 ms, so a looping skeleton would render constantly.
AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

// The preset's Modal lacks the event by which iOS reports a finished dismissal.
Modal.prototype.componentDidUpdate = function emitDismissal(previousProps) {
  const wasHidden = previousProps.visible && !this.props.visible;
  if (Platform.OS === 'ios' && wasHidden) this.props.onDismiss();
};
