import type { DateRange } from '@hourkin/domain/api/dateRange';
import { impactRoutes } from '@hourkin/domain/api/impact';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { saveRouteFile } from '@/lib/api/files';

interface SpreadsheetDownloadsProps {
  range: DateRange;
}

const DOWNLOADS = [
  { name: 'ledger', icon: 'grid-outline', route: impactRoutes.downloadLedgerCsv },
  { name: 'members', icon: 'people-outline', route: impactRoutes.downloadMembersCsv },
] as const;

export const SpreadsheetDownloads = ({ range }: SpreadsheetDownloadsProps) => {
  const { t } = useTranslation();
  const { id } = useCurrentCommunity();
  const showErrorToast = useErrorToast();
  const input = { params: { id }, query: range };

  return (
    <RowGroup label={t('impact.downloads.title')} hint={t('impact.downloads.hint')}>
      {DOWNLOADS.map(({ name, icon, route }) => (
        <SettingsRow
          key={name}
          icon={icon}
          label={t(`impact.downloads.${name}`)}
          description={t(`impact.downloads.${name}Hint`)}
          onPress={() =>
            saveRouteFile(route, input, t(`impact.downloads.${name}FileName`, range)).catch(
              showErrorToast,
            )
          }
        />
      ))}
    </RowGroup>
  );
};
