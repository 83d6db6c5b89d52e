import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Ignores the text scale, for an icon inside a shape of fixed size. */
  isFixedSize?: boolean;
}

/** Decorative: the control or text beside an icon carries its accessible name. */
export const Icon = ({ name, size = 20, color = 'text', isFixedSize = false }: IconProps) => {
  const { colors } = useTheme();
  const { layoutScale } = useTextScale();
  const scaledSize = isFixedSize ? size : Math.round(size * layoutScale);
  return <Ionicons name={name} size={scaledSize} color={colors[color]} aria-hidden />;
};
