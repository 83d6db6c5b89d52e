import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';

const CELL_SIZE = 44;
const RING_RADIUS = 25;
// A pattern clips to its cell, so each cell also draws the overlap of its four neighbours.
const RING_OFFSETS = [
  [0, 0],
  [-1, 0],
  [1, 0],
  [0, -1],
  [0, 1],
] as const;

/** A faint field of linked rings that fills its parent. */
export const RingPattern = () => {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={CELL_SIZE}
            height={CELL_SIZE}
            patternUnits="userSpaceOnUse"
          >
            {RING_OFFSETS.map(([column, row]) => (
              <Circle
                key={`${column},${row}`}
                cx={(column + 0.5) * CELL_SIZE}
                cy={(row + 0.5) * CELL_SIZE}
                r={RING_RADIUS}
                fill="none"
                stroke={colors.accent}
              />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, opacity: 0.09, pointerEvents: 'none' },
});
