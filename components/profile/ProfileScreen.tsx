import { useTranslation } from 'react-i18next';
import { SkyBackdrop } from '@/components/brand/SkyBackdrop';
import { ReviewsSection } from '@/components/members/ReviewsSection';
import { QueryView } from '@/components/navigation/QueryView';
import { Screen } from '@/components/navigation/Screen';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useWallet } from '@/hooks/profile/useWallet';
import { useHasSideColumn } from '@/hooks/useHasSideColumn';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { invalidateQueries } from '@/lib/api/queries';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { BadgesTile } from './BadgesTile';
import { BalanceHero } from './BalanceHero';
import { FigureTiles } from './FigureTiles';
import { LedgerTile } from './LedgerTile';
import { MonthsTile } from './MonthsTile';
import { ProfileHeaderMenu } from './ProfileHeaderMenu';
import { ProfileMenu } from './ProfileMenu';
import { SkillsTile } from './SkillsTile';

export const ProfileScreen = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isDesktop = useLayoutSize() === 'desktop';
  const hasSideColumn = useHasSideColumn();
  const walletQuery = useWallet();

  const refreshTiles = () => {
    invalidateQueries(['wallet']);
    return walletQuery.refetch();
  };

  return (
    <Screen
      kind="tab"
      title={t('navigation.tabs.profile')}
      isTitleHidden={!isDesktop}
      backdrop={<SkyBackdrop />}
      sideColumn={<ProfileMenu />}
      onRefresh={refreshTiles}
      headerAction={!hasSideColumn && <ProfileHeaderMenu />}
    >
      <QueryView query={walletQuery}>
        {(wallet) => (
          <>
            <BalanceHero wallet={wallet} />
            <FigureTiles
              figures={[
                {
                  label: t('profile.balance.given'),
                  value: formatHoursWithUnit(wallet.given_minutes),
                },
                {
                  label: t('profile.balance.received'),
                  value: formatHoursWithUnit(wallet.received_minutes),
                },
              ]}
            />
            <BadgesTile badges={wallet.badge_progress} />
            <LedgerTile />
            <MonthsTile months={wallet.months} />
            <SkillsTile userId={user.id} />
            <ReviewsSection userId={user.id} />
          </>
        )}
      </QueryView>
      {!hasSideColumn && <ProfileMenu />}
    </Screen>
  );
};
