import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Text } from './Text';

interface DateBlockProps {
  month: string;
  day: string;
  /** Use `raised` inside a well. */
  background?: 'accentSoft' | 'raised';
}

export const DateBlock = ({ month, day, background = 'accentSoft' }: DateBlockProps) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.block, { backgroundColor: colors[background] }]}>
      <Text variant="label" color="accentText">
        {month}
      </Text>
      <Text variant="sheetTitle" style={styles.day}>
        {day}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  block: {
    minWidth: 50,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: spacing.md,
  },
  day: { fontSize: 20, lineHeight: 24 },
});
