import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Text } from './Text';

interface CountBadgeProps {
  count: number;
}

const MAX_DISPLAYED_COUNT = 99;

export const CountBadge = ({ count }: CountBadgeProps) => {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.gold }]}>
      <Text variant="captionStrong" color="onGold" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
  },
  count: { fontSize: 12 },
});
