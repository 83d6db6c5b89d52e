import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';

interface RingIllustrationProps {
  icon: IconName;
}

/** The brand's linked rings, with `icon` in the first and clock hands in the second. */
export const RingIllustration = ({ icon }: RingIllustrationProps) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={160} height={92}>
        <Circle cx={46} cy={46} r={43} fill={colors.brandSoft} />
        <Circle cx={114} cy={46} r={43} fill={colors.accentSoft} />
        <G
          fill="none"
          stroke={colors.brand}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={46} cy={46} r={43} />
          <Circle cx={114} cy={46} r={43} stroke={colors.accent} />
          <Path d="M46 3a43 43 0 0 1 43 43" />
          <Path d="M118 27v19l13 9" stroke={colors.accent} />
        </G>
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={34} color="brand" isFixedSize />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 0, bottom: 0, left: 24, justifyContent: 'center' },
});
