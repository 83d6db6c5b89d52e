import type { CategoryHours } from '@hourkin/domain/api/wallet';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/ui/BarChart';
import { Tile } from '@/components/ui/Tile';
import { formatHoursWithUnit } from '@/lib/format/hours';

interface CategoryChartProps {
  categories: readonly CategoryHours[];
}

export const CategoryChart = ({ categories }: CategoryChartProps) => {
  const { t } = useTranslation();
  return (
    <Tile label={t('profile.categories')}>
      <BarChart
        color="accent"
        bars={categories.map(({ skill, clock_minutes }) => ({
          label: t(`skills.${skill}`),
          value: clock_minutes,
          valueText: formatHoursWithUnit(clock_minutes),
        }))}
      />
    </Tile>
  );
};
