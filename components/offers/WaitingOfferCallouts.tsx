import { getClassViewer, isScheduled } from '@hourkin/domain/classRules';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useOfferList } from '@/hooks/offers/useOfferList';

interface WaitingOfferCalloutsProps {
  now: Date;
}

/** Calls out the classes that wait for the user to record attendance, or to review. */
export const WaitingOfferCallouts = ({ now }: WaitingOfferCalloutsProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: waitingOffers = [] } = useOfferList('waiting');

  // The filters also drop a cached class that the user has dealt with since the list was fetched.
  const groups = [
    {
      reason: 'attendance',
      icon: 'checkbox-outline',
      offers: waitingOffers.filter(isScheduled),
    },
    {
      reason: 'review',
      icon: 'star-outline',
      offers: waitingOffers.filter((offer) =>
        getClassViewer(offer, user.id, now).isAllowed('review'),
      ),
    },
  ] as const;

  return groups.map(({ reason, icon, offers }) => {
    const oldestOffer = offers.at(-1);
    if (!oldestOffer) return null;
    const values = { count: offers.length, title: oldestOffer.title };
    return (
      <Callout
        key={reason}
        icon={icon}
        href={`/offers/${oldestOffer.id}`}
        title={t(`offers.waiting.${reason}`, values)}
        message={t('offers.waiting.message', values)}
      />
    );
  });
};
