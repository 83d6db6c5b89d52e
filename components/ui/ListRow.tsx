import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { PressArea, type OptionalPressProps } from './PressArea';
import { Row } from './Row';
import { RowBody } from './RowBody';
import { Text } from './Text';

interface ListRowProps extends OptionalPressProps {
  leading?: ReactNode;
  title: string;
  isTitleStrong?: boolean;
  /** Sets the title smaller, for rows whose title is a whole sentence. */
  isCompact?: boolean;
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
  isCompact = false,
  subtitle,
  trailing,
  action,
  ...pressProps
}: ListRowProps) => {
  const { isNarrow } = useTextScale();
  const titleVariant = isCompact ? 'secondary' : 'body';
  return (
    <Row gap="lg" justify="flex-end" isWrapping style={styles.row}>
      <PressArea {...pressProps} style={[styles.content, isNarrow && styles.wideContent]}>
        {leading}
        <RowBody>
          <Text variant={isTitleStrong ? `${titleVariant}Strong` : titleVariant}>{title}</Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </RowBody>
        {trailing}
      </PressArea>
      {action}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  // Leaves room for an icon button, and moves a labelled one onto the next line.
  wideContent: { minWidth: '80%' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    // Extends the hover tint past the text without moving the text.
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
});
