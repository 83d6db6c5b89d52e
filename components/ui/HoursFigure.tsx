import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/constants/colors';
import { typography } from '@/constants/theme';
import { Text } from './Text';

interface HoursFigureProps {
  /** The formatted number without its unit, such as `+7.50`. */
  value: string;
  variant?: keyof typeof UNIT_FONT_SIZES;
  color?: ColorName;
}

const UNIT_FONT_SIZES = { hero: 27, heroSmall: 20, detailTitle: 15 };
/** Longer values shrink, so that `+1,234.50` stays on one line at 320 points. */
const FULL_SIZE_CHARACTER_COUNT = 6;

/** A large number of hours with a small unit. */
export const HoursFigure = ({
  value,
  variant = 'detailTitle',
  color = 'text',
}: HoursFigureProps) => {
  const { t } = useTranslation();
  const scale = Math.min(1, FULL_SIZE_CHARACTER_COUNT / value.length);
  return (
    <Text
      variant={variant}
      color={color}
      style={{ flexShrink: 0, fontSize: typography[variant].fontSize * scale }}
    >
      {value}
      <Text
        variant={variant}
        color={color}
        style={{ fontSize: UNIT_FONT_SIZES[variant], letterSpacing: 0 }}
      >
        {` ${t('ui.hoursUnit')}`}
      </Text>
    </Text>
  );
};
