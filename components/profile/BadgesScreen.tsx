import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/navigation/QueryView';
import { Screen } from '@/components/navigation/Screen';
import { Text } from '@/components/ui/Text';
import { useWallet } from '@/hooks/profile/useWallet';
import { BadgeCard } from './BadgeCard';
import { sortByProgress } from './badgeProgress';

export const BadgesScreen = () => {
  const { t } = useTranslation();
  const query = useWallet();
  return (
    <Screen
      kind="detail"
      title={t('profile.badges.title')}
      fallbackHref="/profile"
      onRefresh={query.refetch}
    >
      <Text variant="secondary" color="muted">
        {t('profile.badges.hint')}
      </Text>
      <QueryView query={query}>
        {({ badge_progress }) =>
          sortByProgress(badge_progress).map((badge) => (
            <BadgeCard key={badge.code} badge={badge} />
          ))
        }
      </QueryView>
    </Screen>
  );
};
