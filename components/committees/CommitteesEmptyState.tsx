import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentCommunity } from '@/contexts/AccountContext';

export const CommitteesEmptyState = () => {
  const { t } = useTranslation();
  const { role } = useCurrentCommunity();
  return (
    <EmptyState
      icon="people-outline"
      title={t('committees.empty.title')}
      message={t(`committees.empty.${role}`)}
    />
  );
};
