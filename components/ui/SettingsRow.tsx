import type { Href } from 'expo-router';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { usePendingPress } from '@/hooks/usePendingPress';
import { Chevron } from './Chevron';
import { CountBadge } from './CountBadge';
import { type IconName } from './Icon';
import { IconBox } from './IconBox';
import { PressArea } from './PressArea';
import { Row } from './Row';
import { Stack } from './Stack';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  badgeCount?: number;
  /** While a returned promise is pending, the row shows a spinner and ignores presses. */
  onPress?: () => unknown;
  href?: Href;
  /** Makes the whole row a switch. */
  toggle?: { isOn: boolean; onChange: (isOn: boolean) => unknown };
  isDestructive?: boolean;
}

export const SettingsRow = ({
  icon,
  label,
  description,
  value,
  badgeCount = 0,
  onPress,
  href,
  toggle,
  isDestructive = false,
}: SettingsRowProps) => {
  const { colors } = useTheme();
  const { isNarrow } = useTextScale();
  const { isPending, handlePress } = usePendingPress(
    toggle ? () => toggle.onChange(!toggle.isOn) : onPress,
  );
  const hasChevron = Boolean(href ?? onPress) && !isDestructive && !isPending;

  const content = (
    <>
      {!isNarrow && <IconBox icon={icon} tone={isDestructive ? 'danger' : 'brand'} />}
      <Stack gap="none" flex={1}>
        <Row justify="space-between" isWrapping style={styles.labelRow}>
          <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
          {value ? (
            <Text variant="secondary" color="muted">
              {value}
            </Text>
          ) : null}
        </Row>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </Stack>
      <CountBadge count={badgeCount} />
      {isPending && <ActivityIndicator color={colors.muted} aria-hidden />}
    </>
  );

  if (toggle) {
    return (
      <Touchable role="switch" aria-checked={toggle.isOn} onPress={handlePress} style={styles.row}>
        {content}
        <SwitchIndicator isOn={toggle.isOn} />
      </Touchable>
    );
  }
  return (
    <PressArea href={href} onPress={onPress && handlePress} style={styles.row}>
      {content}
      {hasChevron && <Chevron />}
    </PressArea>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  labelRow: { rowGap: 0 },
});
