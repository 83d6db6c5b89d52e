import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { sizes } from '@/constants/theme';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useRequestList } from '@/hooks/requests/useRequestList';
import { formatShortHoursWithUnit } from '@/lib/format/hours';
import { formatDueDate } from '@/lib/format/requests';

const MAX_ROW_COUNT = 3;

/** The newest open requests of other members. */
export const OpenRequestsTile = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data, errorMessage } = useRequestList({ filter: 'open' });
  const requests = (data ?? []).filter((request) => request.requester_id !== user.id);
  const emptyMessage = data ? t('requests.tile.empty') : errorMessage;

  if (requests.length === 0) {
    return (
      <Tile label={t('requests.tile.label')}>
        {emptyMessage ? (
          <Text variant="secondary" color="muted">
            {emptyMessage}
          </Text>
        ) : (
          <Skeleton height={sizes.touchTarget} />
        )}
      </Tile>
    );
  }

  return (
    <Tile label={t('requests.tile.label')}>
      <DividedList>
        {requests.slice(0, MAX_ROW_COUNT).map((request) => (
          <ListRow
            key={request.id}
            isCompact
            href={`/requests/${request.id}`}
            leading={<Avatar member={request.requester} />}
            title={request.title}
            subtitle={formatDueDate(request.due_at)}
            trailing={
              <Text variant="numberSmall" color="brand">
                {formatShortHoursWithUnit(request.est_minutes)}
              </Text>
            }
          />
        ))}
      </DividedList>
    </Tile>
  );
};
