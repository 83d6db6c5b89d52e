import type { Offer } from '@hourkin/domain/api/offers';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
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
        <Row gap="none" isWrapping>
          {seats.map(({ member }) => (
            <Touchable key={member.id} href={`/members/${member.id}`} style={styles.member}>
              <Avatar member={member} size={30} />
              <Text variant="secondary" numberOfLines={2} style={styles.name}>
                {member.display_name}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </Tile>
  );
};

const styles = StyleSheet.create({
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '50%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingEnd: spacing.sm,
    borderRadius: radii.button,
  },
  name: { flexShrink: 1 },
});
