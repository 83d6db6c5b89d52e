import type { adminRoutes } from '@hourkin/domain/api/admin';
import type { RouteBody } from '@hourkin/domain/api/route';
import { MISSING_REVIEW_DELAY_DAYS } from '@hourkin/domain/attention';
import { getAttendeeIds } from '@hourkin/domain/classRules';
import { millisecondsInDay } from 'date-fns/constants';
import { recordAdminAction } from '../communities/adminLog';
import { isActiveMember } from '../communities/queries';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { lockOffer, notifyAboutOffer } from '../offers/lockedOffer';
import { insertClassReview, settleOffer } from '../offers/settlement';
import { submitRequestReview } from '../requests/reviewing';
import { getPartyIds, lockRequest } from '../requests/transitions';
import { publishAttentionChange } from './attentionChanges';

type MissingReview = RouteBody<typeof adminRoutes.enterMissingReview>;

interface ReviewSubject {
  partyIds: string[];
  /** The members whose review would count toward the credit. */
  reviewerIds: string[];
  /** Null unless the subject's hours wait on a review. */
  dueSince: Date | null;
}

const requireEligible = async (
  context: MemberContext,
  reviewerId: string,
  { partyIds, reviewerIds, dueSince }: ReviewSubject,
): Promise<void> => {
  if (partyIds.includes(context.userId)) throw new ApiError(403, 'missing_review_own_exchange');
  if (!dueSince || !reviewerIds.includes(reviewerId)) {
    throw new ApiError(409, 'missing_review_not_due');
  }
  const isLate = Date.now() - dueSince.getTime() >= MISSING_REVIEW_DELAY_DAYS * millisecondsInDay;
  if (!isLate && (await isActiveMember(context, reviewerId))) {
    const values = { days: MISSING_REVIEW_DELAY_DAYS };
    throw new ApiError(409, 'missing_review_too_early', { values });
  }
};

const enterRequestReview = async (context: MemberContext, review: MissingReview): Promise<void> => {
  const request = await lockRequest(context, review.subject_id);
  const partyIds = getPartyIds(request);
  await requireEligible(context, review.reviewer_id, {
    partyIds,
    reviewerIds: partyIds,
    dueSince: request.status === 'completed' ? request.completed_at : null,
  });
  await submitRequestReview(context, request.id, review.reviewer_id, review);
};

const enterClassReview = async (context: MemberContext, review: MissingReview): Promise<void> => {
  const offer = await lockOffer(context, review.subject_id);
  const attendeeIds = getAttendeeIds(offer);
  await requireEligible(context, review.reviewer_id, {
    partyIds: [offer.teacher_id, ...attendeeIds],
    reviewerIds: attendeeIds,
    dueSince: offer.status === 'held' && !offer.settled_at ? offer.held_at : null,
  });

  await insertClassReview(context, offer, review.reviewer_id, review);
  await notifyAboutOffer(context, offer, {
    kind: 'review_entered',
    actorId: context.userId,
    recipientIds: [offer.teacher_id, review.reviewer_id],
  });
  await settleOffer(context, offer);
};

export const enterMissingReview = async (
  context: MemberContext,
  review: MissingReview,
): Promise<void> => {
  if (review.subject_type === 'request') await enterRequestReview(context, review);
  else await enterClassReview(context, review);
  await recordAdminAction(context, 'review_entered', review.subject_id);
  await publishAttentionChange(context, review.subject_id);
};
