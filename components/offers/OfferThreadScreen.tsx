import { offerThreadRoutes, type Offer } from '@hourkin/domain/api/offers';
import { getClassRole } from '@hourkin/domain/classRules';
import { useTranslation } from 'react-i18next';
import { ThreadScreen } from '@/components/messages/ThreadScreen';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/contexts/AccountContext';

interface OfferThreadScreenProps {
  offer: Offer;
}

export const OfferThreadScreen = ({ offer }: OfferThreadScreenProps) => {
  const { t } = useTranslation();
  const isInClass = getClassRole(offer, useCurrentUser().id) !== 'member';
  const offerHref = `/offers/${offer.id}`;
  const frame = { title: t('offers.thread.title'), eyebrow: offer.title, fallbackHref: offerHref };

  if (isInClass && offer.participants.length > 0) {
    return (
      <ThreadScreen
        {...frame}
        routes={offerThreadRoutes}
        subjectId={offer.id}
        emptyMessage={t('offers.thread.empty')}
      />
    );
  }

  const reason = isInClass ? 'nobodyJoined' : 'notJoined';
  return (
    <Screen {...frame} kind="detail">
      <EmptyState
        icon="chatbubbles-outline"
        title={t(`offers.thread.${reason}.title`)}
        message={t(`offers.thread.${reason}.message`)}
        action={{ label: t('offers.backToClass'), href: offerHref }}
      />
    </Screen>
  );
};
