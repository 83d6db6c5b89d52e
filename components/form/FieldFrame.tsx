import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { FieldLabel } from './FieldLabel';
import type { Field } from './useField';

interface FieldFrameProps {
  field: Field;
  counter?: { length: number; limit: number };
  /** Set when `children` render the label and hint. */
  hasInlineLabel?: boolean;
  children: ReactNode;
}

export const FieldFrame = ({
  field,
  counter,
  hasInlineLabel = false,
  children,
}: FieldFrameProps) => {
  const { t } = useTranslation();
  const { label, hint, error, isOptional, isLabelHidden, hintId, errorId, frameRef } = field;
  const hasLabel = !hasInlineLabel && !isLabelHidden;

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(t('form.field_error', { label, error }));
  }, [error, label, t]);

  return (
    <View ref={frameRef} tabIndex={-1} collapsable={false} style={styles.frame}>
      {(hasLabel || counter) && (
        <View style={styles.header}>
          {hasLabel && <FieldLabel label={label} isOptional={isOptional} />}
          {counter && (
            <Text variant="caption" color={counter.length > counter.limit ? 'danger' : 'muted'}>
              {t('form.counter', counter)}
            </Text>
          )}
        </View>
      )}
      {children}
      {Boolean(error) && (
        <View id={errorId} role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="secondary" color="danger">
            {error}
          </Text>
        </View>
      )}
      {Boolean(hint) && !hasInlineLabel && (
        <Text id={hintId} variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, outlineStyle: 'solid', outlineWidth: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  error: { flexDirection: 'row', gap: spacing.xs },
});
