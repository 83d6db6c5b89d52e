import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/navigation/ListScreen';
import { useAdminLog } from '@/hooks/admin/useAdminLog';
import { AdminLogRow } from './AdminLogRow';

export const AdminLogScreen = () => {
  const { t } = useTranslation();
  const query = useAdminLog();
  return (
    <ListScreen
      kind="detail"
      title={t('admin.log.title')}
      fallbackHref="/admin"
      query={query}
      separator="divider"
      renderItem={({ item }) => <AdminLogRow entry={item} />}
      empty={{
        icon: 'list-outline',
        title: t('admin.log.emptyTitle'),
        message: t('admin.log.emptyMessage'),
      }}
    />
  );
};
