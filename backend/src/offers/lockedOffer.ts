import { getClassRefusal, type ClassAction, type ClassRefusal } from '@hourkin/domain/classRules';
import type { NotificationKind } from '@hourkin/domain/notifications';
import type { CommunityScope, MemberContext } from '../context';
import { ApiError, requireFound } from '../errors';
import { publishChange } from '../live/messages';
import { notifyMembers } from '../notifications/delivery';
import { ReviewEntity, type ReviewRow } from '../reviews/entities';
import {
  ClassOfferEntity,
  ClassSeatEntity,
  type ClassOfferRow,
  type ClassSeatRow,
} from './entities';

export interface LockedOffer extends ClassOfferRow {
  participants: ClassSeatRow[];
  reviews: ReviewRow[];
}

const ROLE_REFUSALS: ClassRefusal[] = ['is_teacher', 'not_teacher', 'not_joined', 'not_attendee'];

/** Seats and reviews are read after the lock, so that they include a concurrent writer's. */
export const lockOffer = async (
  { db, communityId }: CommunityScope,
  offerId: string,
): Promise<LockedOffer> => {
  const offer = await db.findOne(ClassOfferEntity, {
    where: { id: offerId, community_id: communityId },
    lock: { mode: 'pessimistic_write' },
  });
  return {
    ...requireFound(offer),
    participants: await db.findBy(ClassSeatEntity, { offer_id: offerId }),
    reviews: await db.findBy(ReviewEntity, { subject_id: offerId }),
  };
};

/** Throws a 403 when the caller's role refuses `action`, and a 409 when the class's state does. */
export const lockOfferForAction = async (
  context: MemberContext,
  offerId: string,
  action: ClassAction,
): Promise<LockedOffer> => {
  const offer = await lockOffer(context, offerId);
  const refusal = getClassRefusal(offer, action, context.userId, new Date());
  if (refusal) throw new ApiError(ROLE_REFUSALS.includes(refusal) ? 403 : 409, `class_${refusal}`);
  return offer;
};

/** Writes `columns` and announces the change to the community. */
export const saveOffer = async (
  scope: CommunityScope,
  offer: LockedOffer,
  columns: Partial<ClassOfferRow>,
): Promise<void> => {
  await scope.db.update(ClassOfferEntity, offer.id, columns);
  await publishChange(scope, 'offer', offer.id);
};

export const getParticipantIds = (offer: LockedOffer): string[] =>
  offer.participants.map((seat) => seat.member_id);

export const notifyAboutOffer = (
  scope: CommunityScope,
  offer: LockedOffer,
  notice: { kind: NotificationKind; actorId: string | null; recipientIds: string[] },
): Promise<void> =>
  notifyMembers(scope, notice.recipientIds, {
    kind: notice.kind,
    actorId: notice.actorId,
    subjectType: 'class',
    subjectId: offer.id,
  });
