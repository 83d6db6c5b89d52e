import { Animated, StyleSheet, View } from 'react-native';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useSpringValue } from '@/hooks/useSpringValue';

interface SwitchIndicatorProps {
  isOn: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Draws the state only. The enclosing row is the switch, so that all of it is the target. */
export const SwitchIndicator = ({ isOn }: SwitchIndicatorProps) => {
  const { colors } = useTheme();
  const translateX = useSpringValue(isOn ? THUMB_TRAVEL : 0);
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.brand : colors.edge }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.card, transform: [{ translateX }] }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
