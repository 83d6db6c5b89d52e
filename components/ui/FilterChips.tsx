import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { triggerHaptic } from '@/lib/device/haptics';
import { Row } from './Row';
import type { SingleChoiceProps } from './singleChoice';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_MAX_WIDTH = 280;

/** Scrolls from edge to edge on a phone, and wraps on wider screens, where a mouse is likely. */
export const FilterChips = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) => {
  const { colors } = useTheme();
  const { textScale } = useTextScale();
  const isPhone = useLayoutSize() === 'phone';

  const chips = (
    <Row role="radiogroup" aria-label={label} isWrapping={!isPhone} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.target, { maxWidth: CHIP_MAX_WIDTH * textScale }]}
            onPress={() => {
              triggerHaptic('selection');
              onChange(option.value);
            }}
          >
            <View
              style={[styles.chip, { backgroundColor: isSelected ? colors.brand : colors.well }]}
            >
              <Text
                variant={isSelected ? 'secondaryStrong' : 'secondary'}
                color={isSelected ? 'onBrand' : 'text'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );

  if (!isPhone) return chips;
  return (
    <ScrollView
      horizontal
      // A mouse needs the scrollbar in a narrow or zoomed browser window.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -sizes.screenEdge, marginVertical: -spacing.sm },
  // The vertical padding leaves room for the focus ring.
  scrollContent: { paddingHorizontal: sizes.screenEdge, paddingVertical: spacing.xs },
  group: { rowGap: 0 },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
