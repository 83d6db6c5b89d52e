import { getSeatStatus } from '@hourkin/domain/classRules';
import { formatShortHours } from '@hourkin/domain/hours';
import type { CommunityScope, MemberContext } from '../context';
import { ApiError } from '../errors';
import { hasBlocked } from '../moderation/blockChecks';
import { ClassSeatEntity } from './entities';
import { lockOfferForAction, notifyAboutOffer, saveOffer, type LockedOffer } from './lockedOffer';

/** `maxMinutes` is the cost that the caller saw. The caller's balance is never checked. */
export const joinOffer = async (
  context: MemberContext,
  offerId: string,
  maxMinutes = Infinity,
): Promise<void> => {
  const { db, userId, locale } = context;
  const offer = await lockOfferForAction(context, offerId, 'join');
  if (await hasBlocked(db, offer.teacher_id, userId)) throw new ApiError(403, 'member_blocked');
  if (offer.minutes > maxMinutes) {
    const values = { hours: formatShortHours(offer.minutes, locale) };
    throw new ApiError(409, 'class_cost_changed', { values });
  }

  await db.insert(ClassSeatEntity, {
    offer_id: offerId,
    offer_starts_at: offer.starts_at,
    member_id: userId,
  });
  await saveOffer(context, offer, {
    status: getSeatStatus(offer.seats, offer.participants.length + 1),
  });
  await notifyAboutOffer(context, offer, {
    kind: 'class_joined',
    actorId: userId,
    recipientIds: [offer.teacher_id],
  });
};

/** Frees the seat of `userId` in an open or full class. */
export const releaseSeat = async (
  scope: CommunityScope,
  offer: LockedOffer,
  userId: string,
): Promise<void> => {
  await scope.db.delete(ClassSeatEntity, { offer_id: offer.id, member_id: userId });
  await saveOffer(scope, offer, { status: 'open' });
  await notifyAboutOffer(scope, offer, {
    kind: 'class_left',
    actorId: userId,
    recipientIds: [offer.teacher_id],
  });
};

export const leaveOffer = async (context: MemberContext, offerId: string): Promise<void> =>
  releaseSeat(context, await lockOfferForAction(context, offerId, 'leave'), context.userId);
