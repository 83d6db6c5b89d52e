import type { Wallet } from '@hourkin/domain/api/wallet';
import { formatShortHours } from '@hourkin/domain/hours';
import { LEDGER_SIDES, type LedgerSide } from '@hourkin/domain/ledger';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatDateBlock, formatMonthYear } from '@/lib/format/dates';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { getFormatLocale } from '@/lib/i18n';

interface MonthsTileProps {
  months: Wallet['months'];
}

interface BarProps {
  side: LedgerSide;
  minutes: number;
  /** The largest value on this side of the axis. */
  peakMinutes: number;
  pointsPerMinute: number;
}

const SIDE_COLORS = { given: 'accent', received: 'brand' } as const;
const PLOT_HEIGHT = 110;
/** The least that the plot spans, so that a first hour does not fill it. */
const PLOT_MIN_MINUTES = 5 * 60;
const VALUE_LABEL_HEIGHT = 22;
const LABEL_MAX_FONT_SCALE = 1.2;

const Bar = ({ side, minutes, peakMinutes, pointsPerMinute }: BarProps) => {
  const { colors } = useTheme();
  if (peakMinutes === 0) return null;
  const barStyle = {
    height: minutes * pointsPerMinute,
    backgroundColor: colors[SIDE_COLORS[side]],
  };
  return (
    <View style={[styles[side], { height: peakMinutes * pointsPerMinute + VALUE_LABEL_HEIGHT }]}>
      {minutes > 0 && (
        <>
          <View style={[styles.bar, barStyle]} />
          <Text
            variant="captionStrong"
            align="center"
            style={styles.value}
            maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
          >
            {formatShortHours(minutes, getFormatLocale())}
          </Text>
        </>
      )}
    </View>
  );
};

/** Hours given rise above the axis and hours received hang below it, on one scale. */
export const MonthsTile = ({ months }: MonthsTileProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const peakGiven = Math.max(...months.map((month) => month.given_minutes));
  const peakReceived = Math.max(...months.map((month) => month.received_minutes));
  if (peakGiven + peakReceived === 0) return null;
  const pointsPerMinute = PLOT_HEIGHT / Math.max(PLOT_MIN_MINUTES, peakGiven + peakReceived);

  const legend = LEDGER_SIDES.map((side) => (
    <Row key={side} gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[SIDE_COLORS[side]] }]} />
      <Text variant="caption" color="muted">
        {t(`profile.balance.${side}`)}
      </Text>
    </Row>
  ));

  return (
    <Tile
      label={t('profile.months.title')}
      trailing={
        <Row gap="md" aria-hidden>
          {legend}
        </Row>
      }
    >
      <Row gap="none" align="flex-start">
        {months.map(({ month, given_minutes, received_minutes }) => (
          <Stack
            key={month}
            gap="none"
            flex={1}
            accessible
            role="img"
            aria-label={t('profile.months.summary', {
              month: formatMonthYear(month),
              given: formatHoursWithUnit(given_minutes),
              received: formatHoursWithUnit(received_minutes),
            })}
          >
            <Bar
              side="given"
              minutes={given_minutes}
              peakMinutes={peakGiven}
              pointsPerMinute={pointsPerMinute}
            />
            <Divider />
            <Bar
              side="received"
              minutes={received_minutes}
              peakMinutes={peakReceived}
              pointsPerMinute={pointsPerMinute}
            />
            <Text
              variant="caption"
              color="muted"
              align="center"
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
              style={styles.month}
            >
              {formatDateBlock(month).month}
            </Text>
          </Stack>
        ))}
      </Row>
    </Tile>
  );
};

const styles = StyleSheet.create({
  given: { alignItems: 'center', flexDirection: 'column-reverse' },
  received: { alignItems: 'center' },
  bar: { width: '52%', maxWidth: 40, minHeight: 2, marginVertical: 2, borderRadius: 6 },
  // Wider than a column on a small phone, so that a long value does not wrap.
  value: { minWidth: 56 },
  month: { paddingTop: spacing.xs },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
