import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/contexts/ThemeContext';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its accessible name. */
export const Icon = ({ name, size = 20, color = 'text' }: IconProps) => {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
};
