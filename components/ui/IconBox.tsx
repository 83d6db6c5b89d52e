import { tones, type Tone } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconBox = ({ icon, tone = 'brand', size = 36 }: IconBoxProps) => {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} isFixedSize />
    </Stack>
  );
};
