import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/constants/theme';
import { PressArea, type OptionalPressProps } from './PressArea';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface ListRowProps extends OptionalPressProps {
  leading?: ReactNode;
  title: string;
  isTitleStrong?: boolean;
  /** A string is shown as a muted caption. */
  subtitle?: ReactNode;
  /** Static content inside the pressable area, such as an amount. */
  trailing?: ReactNode;
  /** A control of its own, rendered beside the pressable area. */
  action?: ReactNode;
}

export const ListRow = ({
  leading,
  title,
  isTitleStrong = false,
  subtitle,
  trailing,
  action,
  ...pressProps
}: ListRowProps) => (
  <Row gap="lg">
    <PressArea {...pressProps} style={styles.content}>
      {leading}
      <Stack gap="none" flex={1}>
        <Text variant={isTitleStrong ? 'bodyStrong' : 'body'}>{title}</Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Stack>
      {trailing}
    </PressArea>
    {action}
  </Row>
);

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    // Extends the hover tint past the text without moving the text.
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
});
