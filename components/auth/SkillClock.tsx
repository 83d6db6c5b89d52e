import type { Skill } from '@hourkin/domain/skills';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { SKILL_ICONS } from '@/constants/icons';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface SkillClockProps {
  size: number;
}

/** Clockwise from 12 o'clock. */
const DIAL_SKILLS: Skill[] = [
  'gardening',
  'cooking',
  'languages',
  'errands',
  'arts',
  'tutoring',
  'companionship',
  'pets',
  'transport',
  'technology',
  'repairs',
  'childcare',
];
const HOUR = 8;
const DEGREES_PER_HOUR = 360 / DIAL_SKILLS.length;

// Lengths are in percent of `size`.
const TICK_RADIUS = 46;
const TICK_WIDTH = 0.4;
const TICK_GAP = (2 * Math.PI * TICK_RADIUS) / 60 - TICK_WIDTH;
const MARKER_ORBIT_RADIUS = 35;
const MARKER_SIZE = 15;
const ICON_SIZE = 8.5;

const getMarkerPosition = (index: number) => {
  const angle = (index * DEGREES_PER_HOUR * Math.PI) / 180;
  const origin = 50 - MARKER_SIZE / 2;
  return {
    left: `${origin + MARKER_ORBIT_RADIUS * Math.sin(angle)}%`,
    top: `${origin - MARKER_ORBIT_RADIUS * Math.cos(angle)}%`,
  } as const;
};

/** A decorative clock with a skill in place of each numeral. */
export const SkillClock = ({ size }: SkillClockProps) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle
          r={49}
          fill={colors.canvas}
          fillOpacity={0.7}
          stroke={colors.accent}
          strokeWidth={0.9}
        />
        <Circle
          r={TICK_RADIUS}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.6}
          strokeWidth={1.8}
          strokeDasharray={[TICK_WIDTH, TICK_GAP]}
        />
        <Circle r={24} fill={colors.brandSoft} fillOpacity={0.7} />
        <G stroke={colors.text} strokeWidth={1.5} strokeLinecap="round">
          <Line y2={-21} />
          <Line y2={-15} transform={`rotate(${HOUR * DEGREES_PER_HOUR})`} />
        </G>
        <Circle r={2.2} fill={colors.gold} />
      </Svg>
      {DIAL_SKILLS.map((skill, index) => {
        const isHighlighted = index === 0 || index === HOUR;
        return (
          <View
            key={skill}
            style={[
              styles.marker,
              getMarkerPosition(index),
              isHighlighted && { backgroundColor: colors.gold },
            ]}
          >
            <Icon
              name={SKILL_ICONS[skill]}
              size={Math.round((size * ICON_SIZE) / 100)}
              color={isHighlighted ? 'onGold' : 'brand'}
              isFixedSize
            />
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: `${MARKER_SIZE}%`,
    height: `${MARKER_SIZE}%`,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
