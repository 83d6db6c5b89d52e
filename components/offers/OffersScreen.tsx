import { useTranslation } from 'react-i18next';
import { FloatingButton } from '@/components/navigation/FloatingButton';
import { ListScreen } from '@/components/navigation/ListScreen';
import { BalanceTile } from '@/components/profile/BalanceTile';
import { OpenRequestsTile } from '@/components/requests/OpenRequestsTile';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { IconName } from '@/constants/icons';
import { useOfferList } from '@/hooks/offers/useOfferList';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { OfferCard } from './OfferCard';
import { WaitingOfferCallouts } from './WaitingOfferCallouts';

export const OFFER_TABS = ['upcoming', 'joined', 'teaching'] as const;
type OfferTab = (typeof OFFER_TABS)[number];

interface OffersScreenProps {
  filter: OfferTab;
  onFilterChange: (filter: OfferTab) => void;
}

const EMPTY_STATE_ICONS: Record<OfferTab, IconName> = {
  upcoming: 'school-outline',
  joined: 'people-outline',
  teaching: 'easel-outline',
};

export const OffersScreen = ({ filter, onFilterChange }: OffersScreenProps) => {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const query = useOfferList(filter);
  const browseAction = { label: t('offers.browse'), onPress: () => onFilterChange('upcoming') };

  return (
    <ListScreen
      kind="tab"
      title={t('navigation.tabs.offers')}
      query={query}
      renderItem={({ item }) => <OfferCard offer={item} now={now} />}
      header={
        <>
          <SegmentedControl
            label={t('offers.filters.label')}
            options={OFFER_TABS.map((value) => ({ value, label: t(`offers.filters.${value}`) }))}
            value={filter}
            onChange={onFilterChange}
          />
          <WaitingOfferCallouts now={now} />
        </>
      }
      empty={{
        icon: EMPTY_STATE_ICONS[filter],
        title: t(`offers.empty.${filter}.title`),
        message: t(`offers.empty.${filter}.message`),
        action: filter === 'joined' ? browseAction : undefined,
      }}
      sideColumn={
        <>
          <BalanceTile />
          <OpenRequestsTile />
        </>
      }
      floatingAction={<FloatingButton label={t('offers.newOffer')} href="/offers/new" />}
    />
  );
};
