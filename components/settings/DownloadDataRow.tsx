import { accountRoutes } from '@hourkin/domain/api/account';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useErrorToast } from '@/hooks/useErrorToast';
import { saveRouteFile } from '@/lib/api/files';

export const DownloadDataRow = () => {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const fileName = t('settings.export.fileName');
  return (
    <SettingsRow
      icon="download-outline"
      label={t('settings.export.action')}
      description={t('settings.export.detail')}
      onPress={() => saveRouteFile(accountRoutes.exportAccount, {}, fileName).catch(showErrorToast)}
    />
  );
};
