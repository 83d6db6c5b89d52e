import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { Text } from './Text';

interface CountBadgeProps {
  count: number;
}

const MAX_DISPLAYED_COUNT = 99;
const DIAMETER = 20;
const MAX_FONT_SCALE = 1.3;

export const CountBadge = ({ count }: CountBadgeProps) => {
  const { colors } = useTheme();
  const minWidth = DIAMETER * Math.min(useTextScale().textScale, MAX_FONT_SCALE);
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { minWidth, backgroundColor: colors.gold }]}>
      <Text
        variant="captionStrong"
        color="onGold"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
  },
  count: { fontSize: 12 },
});
