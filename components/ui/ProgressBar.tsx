import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: 'accent' | 'brand' | 'success';
}

export const ProgressBar = ({ progress, label, color = 'accent' }: ProgressBarProps) => {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.well }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
});
