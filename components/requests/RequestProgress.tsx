import type { HelpRequest } from '@hourkin/domain/api/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { radii, spacing } from '@/constants/theme';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { useTheme } from '@/contexts/ThemeContext';
import { listProgressSteps, type ProgressStep } from './progressSteps';

interface RequestProgressProps {
  request: HelpRequest;
  /** A control shown under the current step. */
  stepAction: ReactNode;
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
      aria-label={t(`requests.progress.states.${state}`)}
      style={[styles.marker, stateStyles[state]]}
    >
      {state === 'done' && <Icon name="checkmark" size={15} color="onBrand" />}
      {state === 'cancelled' && <Icon name="close" size={15} color="onBrand" />}
    </View>
  );
};

export const RequestProgress = ({ request, stepAction }: RequestProgressProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const steps = listProgressSteps(request, useCurrentUser().id, useCurrentCommunity().time_zone);

  return (
    <Tile label={t('requests.progress.label')} trailing={t(`requests.statuses.${request.status}`)}>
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
    </Tile>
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
