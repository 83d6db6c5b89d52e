import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface ProgressStep {
  state: 'done' | 'current' | 'upcoming' | 'cancelled';
  title: string;
  caption?: string;
}

interface ProgressStepsProps {
  steps: readonly ProgressStep[];
  /** A control shown under the current step. */
  stepAction?: ReactNode;
}

const StepMarker = ({ state }: Pick<ProgressStep, 'state'>) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stateStyles = {
    done: { backgroundColor: colors.brand },
    current: { borderWidth: 6, borderColor: colors.accent },
    upcoming: { borderWidth: 2, borderColor: colors.line },
    cancelled: { backgroundColor: colors.muted },
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t(`ui.stepStates.${state}`)}
      style={[styles.marker, stateStyles[state]]}
    >
      {state === 'done' && <Icon name="checkmark" size={15} color="onBrand" isFixedSize />}
      {state === 'cancelled' && <Icon name="close" size={15} color="onBrand" isFixedSize />}
    </View>
  );
};

export const ProgressSteps = ({ steps, stepAction }: ProgressStepsProps) => {
  const { colors } = useTheme();
  return (
    <View role="list" aria-live="polite" style={styles.list}>
      {steps.map(({ state, title, caption }, index) => {
        const isLast = index === steps.length - 1;
        const isUpcoming = state === 'upcoming';
        const lineColor = state === 'done' ? colors.brand : colors.line;
        return (
          <Row key={index} role="listitem" gap="md" align="stretch">
            <Stack gap="none" align="center">
              <StepMarker state={state} />
              {!isLast && <View style={[styles.line, { backgroundColor: lineColor }]} />}
            </Stack>
            <Stack gap="none" flex={1} style={!isLast && styles.spacedStep}>
              <Text
                variant={isUpcoming ? 'body' : 'bodyStrong'}
                color={isUpcoming ? 'muted' : 'text'}
              >
                {title}
              </Text>
              {caption ? (
                <Text variant="caption" color="muted">
                  {caption}
                </Text>
              ) : null}
              {state === 'current' && stepAction ? (
                <Row style={styles.action}>{stepAction}</Row>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs },
  marker: {
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  line: { flex: 1, width: 2 },
  spacedStep: { paddingBottom: spacing.md },
  action: { paddingTop: spacing.sm },
});
