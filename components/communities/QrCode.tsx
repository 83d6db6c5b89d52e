import { buildQrPath } from '@hourkin/domain/qrPath';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { inkColors } from '@/constants/colors';

interface QrCodeProps {
  text: string;
  /** The accessible name. */
  label: string;
}

const SIZE = 196;
const QUIET_ZONE_MODULES = 4;

/** Dark on white in both schemes, because some scanners cannot read an inverted code. */
export const QrCode = ({ text, label }: QrCodeProps) => {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES });
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2.5} fill={inkColors.paper} />
        <Path d={buildQrPath(data)} fill={inkColors.midnight} />
      </Svg>
    </View>
  );
};
