import type { ImpactReport } from '@hourkin/domain/api/impact';
import { listImpactFigures } from '@hourkin/domain/impactFigures';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { estimateFigureWidth } from '@/components/profile/figureWidth';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/contexts/TextScaleContext';
import { getFormatLocale } from '@/lib/i18n';

interface ImpactFiguresProps {
  report: ImpactReport;
}

const FIGURE_MIN_WIDTH = 110;

export const ImpactFigures = ({ report }: ImpactFiguresProps) => {
  const { t } = useTranslation();
  const { textScale } = useTextScale();
  const getMinWidth = (value: string) =>
    Math.max(FIGURE_MIN_WIDTH, estimateFigureWidth(value)) * textScale;
  const figures = listImpactFigures(report, getFormatLocale(), (unit, count) =>
    t(`impact.wait.${unit}`, { count }),
  );

  return (
    <Card>
      <Row role="list" gap="lg" align="flex-start" isWrapping>
        {figures.map(({ name, value }) => (
          <Stack
            key={name + value}
            role="listitem"
            accessible
            gap="none"
            style={[styles.figure, { flexBasis: getMinWidth(value) }]}
          >
            <Text variant="number" color="brand">
              {value}
            </Text>
            <Text variant="caption" color="muted">
              {t(`impact.figures.${name}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  figure: { flexShrink: 1, minWidth: '46%' },
});
