import type { BadgeCode } from '@hourkin/domain/badges';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';

/** `thanks` is the face of a public thank-you, which is no badge. */
type DialCode = BadgeCode | 'thanks';

interface BadgeDialProps {
  code: DialCode;
  /** From 0 to 1. The badge is drawn as earned at 1. */
  progress: number;
  size?: number;
  /** The accessible name. Without it the dial is decorative. */
  label?: string;
}

const RING_RADIUS = 47;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const TICK_RADIUS = 38.5;
const TICK_WIDTH = 1.6;
const TICK_GAP = (2 * Math.PI * TICK_RADIUS) / 12 - TICK_WIDTH;

export const BadgeDial = ({ code, progress, size = 56, label }: BadgeDialProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const faces: Record<DialCode, { text?: string; icon?: IconName }> = {
    first_help: { text: t('ui.firstBadgeFace') },
    hours_10: { text: '10' },
    hours_50: { text: '50' },
    hours_100: { text: '100' },
    first_class: { icon: 'school' },
    five_stars: { text: '5', icon: 'star' },
    thanks: { icon: 'heart' },
  };
  const { text, icon } = faces[code];
  const isEarned = progress >= 1;
  const faceColor = isEarned ? 'onGold' : 'accentText';

  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={30} fill={isEarned ? colors.gold : colors.accentSoft} />
        <G transform="rotate(-90)" fill="none" stroke={colors.accent} strokeWidth={5}>
          <Circle r={RING_RADIUS} strokeOpacity={0.25} />
          <Circle
            r={TICK_RADIUS}
            strokeDasharray={[TICK_WIDTH, TICK_GAP]}
            strokeDashoffset={TICK_WIDTH / 2}
            strokeOpacity={isEarned ? 0.9 : 0.35}
          />
          {progress > 0 && (
            <Circle
              r={RING_RADIUS}
              strokeLinecap="round"
              strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
            />
          )}
        </G>
      </Svg>
      <Row gap="none" justify="center" style={StyleSheet.absoluteFill}>
        {text ? (
          <Text
            variant="headline"
            color={faceColor}
            allowFontScaling={false}
            style={{ fontSize: size * 0.26, lineHeight: size * 0.36 }}
          >
            {text}
          </Text>
        ) : null}
        {icon && (
          <Icon name={icon} size={size * (text ? 0.2 : 0.34)} color={faceColor} isFixedSize />
        )}
      </Row>
    </View>
  );
};
