import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Divider } from './Divider';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card whose rows are separate items of a virtualized list. */
export const CardSlice = ({ isFirst, isLast, children }: CardSliceProps) => {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <View style={[styles.slice, surface, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  slice: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
