import { useTranslation } from 'react-i18next';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface BarChartProps {
  /** Each `label` is unique. `valueText` is the formatted `value`. */
  bars: readonly { label: string; value: number; valueText: string }[];
  color?: 'accent' | 'brand';
}

/** Horizontal bars, so that every label and value stays legible at any width and text size. */
export const BarChart = ({ bars, color = 'brand' }: BarChartProps) => {
  const { t } = useTranslation();
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  return (
    <Stack>
      {bars.map(({ label, value, valueText }) => (
        <Stack
          key={label}
          gap="xs"
          accessible
          role="img"
          aria-label={t('ui.chartBar', { label, value: valueText })}
        >
          <Row justify="space-between" isWrapping>
            <Text variant="secondary">{label}</Text>
            <Text variant="secondaryStrong" color={value > 0 ? 'text' : 'muted'}>
              {valueText}
            </Text>
          </Row>
          <ProgressBar label={label} color={color} progress={value > 0 ? value / maxValue : 0} />
        </Stack>
      ))}
    </Stack>
  );
};
