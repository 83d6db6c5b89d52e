import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HowItWorks } from '@/components/auth/HowItWorks';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import type { PostFilter } from '@/hooks/feed/usePostLists';
import { FirstSteps } from './FirstSteps';

interface EmptyFeedProps {
  filter: PostFilter;
}

const ICONS = {
  all: 'newspaper-outline',
  achievement: 'ribbon-outline',
  event: 'calendar-outline',
  committee: 'people-outline',
} as const;

const ACTION_HREFS = { achievement: '/profile/badges', event: '/events' };

export const EmptyFeed = ({ filter: { type, committee_id } }: EmptyFeedProps) => {
  const { t } = useTranslation();
  const isAdmin = useCurrentCommunity().role === 'admin';
  const listName = committee_id ? 'committee' : (type ?? 'all');
  if (listName === 'all' && isAdmin) return <FirstSteps />;

  return (
    <View>
      {listName === 'all' && (
        <Card>
          <HowItWorks />
        </Card>
      )}
      <EmptyState
        icon={ICONS[listName]}
        title={t(`feed.empty.${listName}.title`)}
        message={t(`feed.empty.${listName}.message`)}
        action={type && { label: t(`feed.empty.${type}.action`), href: ACTION_HREFS[type] }}
      />
    </View>
  );
};
