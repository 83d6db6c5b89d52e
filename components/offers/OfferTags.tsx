import type { Offer } from '@hourkin/domain/api/offers';
import { getClassEnd, getClassViewer, isScheduled } from '@hourkin/domain/classRules';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/constants/colors';
import { useCurrentUser } from '@/contexts/AccountContext';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { formatSeatsLeft } from './offerText';

interface OfferTagsProps {
  offer: Offer;
  now: Date;
}

const STATUS_TONES = {
  teaching: 'brand',
  joined: 'success',
  attendanceDue: 'accent',
  reviewDue: 'accent',
  awaitingReview: 'neutral',
  credited: 'success',
  attended: 'neutral',
  missed: 'neutral',
  ended: 'neutral',
  cancelled: 'neutral',
} satisfies Record<string, Tone>;

const getStatusName = (
  offer: Offer,
  userId: string,
  now: Date,
): keyof typeof STATUS_TONES | null => {
  const { role, isAttendee, isAllowed } = getClassViewer(offer, userId, now);
  if (offer.status === 'cancelled') return 'cancelled';
  if (role === 'member') return null;

  if (offer.status === 'held') {
    if (role === 'teacher') return offer.settled_at ? 'credited' : 'awaitingReview';
    if (isAllowed('review')) return 'reviewDue';
    return isAttendee ? 'attended' : 'missed';
  }
  if (isAllowed('hold') && offer.participants.length > 0) return 'attendanceDue';
  if (getClassEnd(offer) <= now) return 'ended';
  return role === 'teacher' ? 'teaching' : 'joined';
};

/** Where a class stands for the user, and its free seats until it is over. */
export const OfferTags = ({ offer, now }: OfferTagsProps) => {
  const { t } = useTranslation();
  const statusName = getStatusName(offer, useCurrentUser().id, now);
  const isFull = offer.status === 'full';
  const areSeatsShown = isScheduled(offer) && getClassEnd(offer) > now;

  return (
    <>
      {areSeatsShown && <Tag tone={isFull ? 'accent' : 'neutral'} label={formatSeatsLeft(offer)} />}
      {statusName && (
        <Tag
          tone={STATUS_TONES[statusName]}
          label={t(`offers.tags.${statusName}`, {
            hours: formatHoursWithUnit(offer.ledger_minutes),
          })}
        />
      )}
    </>
  );
};
