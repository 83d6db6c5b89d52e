import { moderationRoutes, type Report } from '@hourkin/domain/api/moderation';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/navigation/QueryView';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useCloseForm } from '@/hooks/useCloseForm';
import { useCommand } from '@/hooks/useCommand';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useGoBack } from '@/hooks/useGoBack';
import { useQuery } from '@/hooks/useQuery';
import { useResourceCommunity } from '@/hooks/useResourceCommunity';
import { formatRelativeDateTime, formatShortDate } from '@/lib/format/dates';
import { PersonRow } from './PersonRow';
import { ReportActions } from './ReportActions';
import { ReportedContentTile } from './ReportedContentTile';

interface ReportScreenProps {
  reportId: string;
}

const ReportDetails = ({ report }: { report: Report }) => {
  const { t } = useTranslation();
  const { reporter, note, created_at, resolved_at } = report;
  return (
    <>
      {resolved_at ? (
        <Callout
          tone="success"
          message={t('admin.report.resolvedOn', { date: formatShortDate(resolved_at) })}
        />
      ) : null}
      <ReportedContentTile report={report} />
      <Tile label={t('admin.report.reportedBy')}>
        <PersonRow member={reporter} subtitle={formatRelativeDateTime(created_at)} />
        {note ? <Text>{note}</Text> : null}
      </Tile>
      <ReportActions report={report} />
    </>
  );
};

export const ReportScreen = ({ reportId }: ReportScreenProps) => {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const showErrorToast = useErrorToast();
  const goBack = useGoBack('/admin/attention');
  const params = { id: reportId };
  const query = useQuery(moderationRoutes.getReport, { params });
  const resolveReport = useCommand(moderationRoutes.resolveReport);
  const { data } = query;
  useResourceCommunity(data?.community_id);

  const handleResolve = async () => {
    await resolveReport({ params });
    closeForm(t('admin.report.resolved'), goBack);
  };

  return (
    <Screen
      kind="detail"
      title={data ? t(`moderation.reasons.${data.reason}`) : t('admin.report.title')}
      eyebrow={data && t('admin.report.title')}
      fallbackHref="/admin/attention"
      footer={
        data?.resolved_at === null && (
          <Button
            label={t('admin.report.resolve')}
            onPress={() => handleResolve().catch(showErrorToast)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(report) => <ReportDetails report={report} />}</QueryView>
    </Screen>
  );
};
