import { useId } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { sizes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useSpringValue } from '@/hooks/useSpringValue';

interface TabGlowProps {
  tabIndex: number;
  tabWidth: number;
}

export const TabGlow = ({ tabIndex, tabWidth }: TabGlowProps) => {
  const { colors } = useTheme();
  const gradientId = useId();
  const translateX = Animated.multiply(useSpringValue(tabIndex), tabWidth);
  return (
    <Animated.View aria-hidden style={[styles.glow, { transform: [{ translateX }] }]}>
      <Svg width={tabWidth} height={sizes.tabBar}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.activeTab} stopOpacity={0.18} />
            <Stop offset={1} stopColor={colors.activeTab} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={tabWidth} height={sizes.tabBar} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
