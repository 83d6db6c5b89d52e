import { useTranslation } from 'react-i18next';
import { TileFallback } from '@/components/navigation/TileFallback';
import { DividedList } from '@/components/ui/DividedList';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useAdminLog } from '@/hooks/admin/useAdminLog';
import { AdminLogRow } from './AdminLogRow';

const RECENT_ENTRY_COUNT = 5;

export const RecentActivityTile = () => {
  const { t } = useTranslation();
  const query = useAdminLog();
  const label = t('admin.log.recent');
  if (!query.data) return <TileFallback label={label} query={query} />;

  return (
    <Tile label={label}>
      {query.data.length === 0 ? (
        <Text variant="secondary" color="muted">
          {t('admin.log.emptyMessage')}
        </Text>
      ) : (
        <DividedList>
          {query.data.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
            <AdminLogRow key={entry.id} entry={entry} />
          ))}
        </DividedList>
      )}
    </Tile>
  );
};
