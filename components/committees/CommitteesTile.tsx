import type { Committee } from '@hourkin/domain/api/committees';
import { useTranslation } from 'react-i18next';
import { DividedList } from '@/components/ui/DividedList';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';

interface CommitteesTileProps {
  committees: readonly Committee[];
}

export const CommitteesTile = ({ committees }: CommitteesTileProps) => {
  const { t } = useTranslation();
  if (committees.length === 0) return null;
  return (
    <Tile label={t('events.views.committees')}>
      <DividedList>
        {committees.map(({ id, name, upcoming_event_count: count }) => (
          <ListRow
            key={id}
            href={`/committees/${id}`}
            leading={<IconBox icon="people-outline" />}
            title={name}
            subtitle={t('committees.eventCount', { count })}
          />
        ))}
      </DividedList>
    </Tile>
  );
};
