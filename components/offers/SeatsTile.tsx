import type { Offer } from '@hourkin/domain/api/offers';
import { useTranslation } from 'react-i18next';
import { MemberGrid } from '@/components/ui/MemberGrid';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { formatSeatsLeft } from './offerText';

interface SeatsTileProps {
  offer: Offer;
}

/** Who has a seat. Once the class is held, only who came. */
export const SeatsTile = ({ offer }: SeatsTileProps) => {
  const { t } = useTranslation();
  const isHeld = offer.status === 'held';
  const seats = offer.participants.filter((seat) => !isHeld || seat.attended);
  const takenText = t('offers.seats.taken', { taken: seats.length, count: offer.seats });

  return (
    <Tile
      label={t(isHeld ? 'offers.seats.whoCame' : 'offers.seats.whoIsComing')}
      trailing={isHeld ? t('offers.seats.people', { count: seats.length }) : formatSeatsLeft(offer)}
    >
      {!isHeld && <ProgressBar progress={seats.length / offer.seats} label={takenText} />}
      {seats.length === 0 ? (
        <Text variant="secondary" color="muted">
          {t('offers.seats.empty')}
        </Text>
      ) : (
        <MemberGrid members={seats.map((seat) => seat.member)} />
      )}
    </Tile>
  );
};
