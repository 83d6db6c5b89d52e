import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
}

export const Tag = ({ label, tone = 'brand' }: TagProps) => {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: colors[tones[tone].background] }]}>
        <Text variant="captionStrong" color={tones[tone].foreground}>
          {label}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Keeps the tag at its label's width in a column without overriding a row's alignment.
  container: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
});
