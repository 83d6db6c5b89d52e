import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { skyColors } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { useSkyPhase } from '@/hooks/useSkyPhase';
import { RingPattern } from './RingPattern';

/** Covers the top of its parent with a sky that follows the time of day. */
export const SkyBackdrop = () => {
  const { colors, scheme } = useTheme();
  const phase = useSkyPhase();
  // The keyword `transparent` is transparent black, which greys a native gradient.
  const transparentCanvas = `${colors.canvas}00`;
  return (
    <LinearGradient colors={skyColors[scheme][phase]} locations={[0, 0.6]} style={styles.sky}>
      <RingPattern />
      <LinearGradient
        colors={[transparentCanvas, colors.canvas]}
        locations={[0.35, 1]}
        style={StyleSheet.absoluteFill}
      />
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0, height: 380, pointerEvents: 'none' },
});
