import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import { colorsByScheme, inkColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { RingPattern } from './RingPattern';

/** A navy card in both schemes. Its children get the dark palette, so they need no overrides. */
export const InkCard = ({ style, children, ...viewProps }: ViewProps) => (
  <ThemeProvider scheme="dark">
    <LinearGradient
      {...viewProps}
      colors={[inkColors.navy, inkColors.midnight]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <RingPattern />
      {children}
    </LinearGradient>
  </ThemeProvider>
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: inkColors.navy,
    borderWidth: 1,
    borderColor: colorsByScheme.dark.line,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
