import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { DividedList } from './DividedList';
import { Stack } from './Stack';
import { Text } from './Text';
import { TileLabel } from './TileLabel';

interface RowGroupProps {
  label?: string;
  /** Explanatory text under the group. */
  hint?: string;
  /** SettingsRow or ListRow elements. */
  children: ReactNode;
}

export const RowGroup = ({ label, hint, children }: RowGroupProps) => {
  const { colors } = useTheme();
  return (
    <Stack gap="sm">
      {label ? (
        <View style={styles.label}>
          <TileLabel label={label} />
        </View>
      ) : null}
      <View style={[styles.rows, { backgroundColor: colors.card, borderColor: colors.line }]}>
        <DividedList>{children}</DividedList>
      </View>
      {hint ? (
        <Text variant="caption" color="muted" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
};

const styles = StyleSheet.create({
  label: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
  rows: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  hint: { paddingHorizontal: spacing.xs },
});
