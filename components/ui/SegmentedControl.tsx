import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { triggerHaptic } from '@/lib/device/haptics';
import type { SingleChoiceProps } from './singleChoice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between a few views. Segments wrap onto more rows when their labels do not fit. */
export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) => {
  const { colors } = useTheme();
  const { isNarrow } = useTextScale();
  const thumbColors = { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` };

  const selectSegment = (nextValue: Value) => {
    triggerHaptic('selection');
    onChange(nextValue);
  };

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.well }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectSegment(option.value)}
            style={[styles.segment, isNarrow && styles.paddedSegment]}
          >
            {isSelected && <View style={[styles.thumb, thumbColors]} />}
            <Text
              variant={isSelected ? 'secondaryStrong' : 'secondary'}
              color={isSelected ? 'text' : 'muted'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const THUMB_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.button },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  paddedSegment: { paddingHorizontal: spacing.md },
  thumb: { position: 'absolute', inset: THUMB_INSET, borderRadius: radii.button - THUMB_INSET },
});
