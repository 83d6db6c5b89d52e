import { impactRoutes, type ImpactReport } from '@hourkin/domain/api/impact';
import { IMPACT_METHOD_NOTES } from '@hourkin/domain/impactFigures';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/navigation/QueryView';
import { Screen } from '@/components/navigation/Screen';
import { CategoryChart } from '@/components/profile/CategoryChart';
import { DateRangeFields } from '@/components/profile/DateRangeFields';
import { HoursGivenCard } from '@/components/profile/HoursGivenCard';
import { BarChart } from '@/components/ui/BarChart';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useDateRange } from '@/hooks/profile/useDateRange';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useHasSideColumn } from '@/hooks/useHasSideColumn';
import { useQuery } from '@/hooks/useQuery';
import { saveRouteFile } from '@/lib/api/files';
import { formatMonthYear } from '@/lib/format/dates';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { ImpactFigures } from './ImpactFigures';
import { SpreadsheetDownloads } from './SpreadsheetDownloads';

const ImpactCharts = ({ report }: { report: ImpactReport }) => {
  const { t } = useTranslation();
  if (report.clock_minutes === 0) return <Callout tone="neutral" message={t('impact.noHours')} />;
  return (
    <>
      <Tile label={t('impact.byMonth')}>
        <BarChart
          bars={report.months.map(({ month, clock_minutes }) => ({
            label: formatMonthYear(month),
            value: clock_minutes,
            valueText: formatHoursWithUnit(clock_minutes),
          }))}
        />
      </Tile>
      <CategoryChart categories={report.categories} />
    </>
  );
};

export const ImpactScreen = () => {
  const { t } = useTranslation();
  const { id, name } = useCurrentCommunity();
  const hasSideColumn = useHasSideColumn();
  const rangeState = useDateRange();
  const { range } = rangeState;
  const input = range && { params: { id }, query: range };
  const query = useQuery(impactRoutes.getImpactReport, input);
  const showErrorToast = useErrorToast();

  const downloadReport = async () => {
    if (!input) return;
    const fileName = t('impact.pdf.fileName', input.query);
    await saveRouteFile(impactRoutes.downloadImpactReport, input, fileName).catch(showErrorToast);
  };

  const appendix = (
    <>
      {range && <SpreadsheetDownloads range={range} />}
      <Tile label={t('impact.method.title')}>
        {IMPACT_METHOD_NOTES.map((note) => (
          <Text key={note} variant="caption" color="muted">
            {t(`impact.method.${note}`)}
          </Text>
        ))}
      </Tile>
    </>
  );

  return (
    <Screen
      kind="detail"
      title={t('impact.title')}
      fallbackHref="/admin"
      gap="lg"
      sideColumn={appendix}
      footer={
        <Button
          icon="download-outline"
          label={t('impact.pdf.download')}
          isDisabled={!query.data}
          onPress={downloadReport}
        />
      }
      onRefresh={query.refetch}
    >
      <Text variant="secondary" color="muted">
        {t('impact.introduction')}
      </Text>
      <DateRangeFields state={rangeState} />
      {range && (
        <QueryView query={query}>
          {(report) => (
            <>
              <HoursGivenCard
                minutes={report.clock_minutes}
                caption={t('impact.summary', { community: name })}
              />
              <ImpactFigures report={report} />
              <ImpactCharts report={report} />
            </>
          )}
        </QueryView>
      )}
      {!hasSideColumn && appendix}
    </Screen>
  );
};
