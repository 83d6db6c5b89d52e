import { StyleSheet } from 'react-native';
import { tones, type Tone } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { PressArea, type OptionalPressProps } from './PressArea';
import { Text } from './Text';

interface CalloutProps extends OptionalPressProps {
  /** A whole sentence, set in bold before `message`. */
  title?: string;
  message: string;
  /** `danger` is announced to screen readers as an alert. */
  tone?: Tone;
  icon?: IconName;
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  brand: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
};

export const Callout = ({ title, message, tone = 'accent', icon, onPress, href }: CalloutProps) => {
  const { colors } = useTheme();
  const { isNarrow } = useTextScale();
  const { background, foreground } = tones[tone];
  return (
    <PressArea
      onPress={onPress}
      href={href}
      style={[styles.callout, { backgroundColor: colors[background] }]}
    >
      {!isNarrow && <Icon name={icon ?? TONE_ICONS[tone]} color={foreground} />}
      <Text variant="secondary" role={tone === 'danger' ? 'alert' : undefined} style={styles.text}>
        {title ? <Text variant="secondaryStrong">{`${title} `}</Text> : null}
        {message}
      </Text>
      {onPress || href ? <Icon name="chevron-forward" size={18} /> : null}
    </PressArea>
  );
};

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});
