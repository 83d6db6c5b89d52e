import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/navigation/ListScreen';
import { useCommitteeList } from '@/hooks/committees/useCommitteeList';
import { CommitteeCard } from './CommitteeCard';
import { CommitteesEmptyState } from './CommitteesEmptyState';
import { NewCommitteeButton } from './NewCommitteeButton';

export const CommitteesScreen = () => {
  const { t } = useTranslation();
  const query = useCommitteeList();

  return (
    <ListScreen
      kind="detail"
      title={t('events.views.committees')}
      fallbackHref="/events"
      query={query}
      renderItem={({ item }) => <CommitteeCard committee={item} />}
      empty={<CommitteesEmptyState />}
      floatingAction={<NewCommitteeButton />}
    />
  );
};
