import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { inkColors } from '@/constants/colors';

interface BrandMarkProps {
  size?: number;
}

/** Two linked rings with clock hands. The geometry matches assets/mark.svg. */
export const BrandMark = ({ size = 36 }: BrandMarkProps) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={inkColors.navy} />
      <G
        fill="none"
        stroke={inkColors.paper}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={23.5} cy={32} r={14} />
        <Circle cx={40.5} cy={32} r={14} stroke={inkColors.gold} />
        <Path d="M28.29 18.84A14 14 0 0 1 35.62 25" />
        <Path d="M42.5 24.5V32l5 3.5" strokeWidth={2.5} />
      </G>
    </Svg>
  </View>
);
