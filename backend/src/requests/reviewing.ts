import { randomUUID } from 'node:crypto';
import type { requestRoutes } from '@hourkin/domain/api/requests';
import type { RouteBody } from '@hourkin/domain/api/route';
import { formatHours } from '@hourkin/domain/hours';
import type { MemberContext } from '../context';
import { ApiError, requireFound } from '../errors';
import { writeLedgerTransfer } from '../ledger/writer';
import { publishChange } from '../live/messages';
import { markNotificationsRead } from '../notifications/service';
import { ReviewEntity } from '../reviews/entities';
import { notifyParties } from './notifications';
import {
  applyTransition,
  getPartyIds,
  lockRequest,
  requireAllowed,
  type LockedRequest,
} from './transitions';
import { getAudienceIds, requireVisible } from './visibility';

type RequestReviewInput = RouteBody<typeof requestRoutes.reviewRequest> & {
  expectedRevision?: number;
};

const validateConfirmedMinutes = (
  { locale }: MemberContext,
  request: LockedRequest,
  confirmedMinutes: number | null = null,
): number => {
  const field = 'confirmed_minutes';
  if (confirmedMinutes === null) throw new ApiError(400, 'request_confirmation_missing', { field });

  const actualMinutes = requireFound(request.actual_minutes);
  if (confirmedMinutes > actualMinutes) {
    const values = { hours: formatHours(actualMinutes, locale) };
    throw new ApiError(400, 'request_confirmation_too_high', { field, values });
  }
  return confirmedMinutes;
};

/** Publishes both reviews and credits the minutes that the requester confirmed. */
const closeRequest = async (context: MemberContext, request: LockedRequest): Promise<void> => {
  const requesterReview = await context.db.findOneByOrFail(ReviewEntity, {
    subject_id: request.id,
    from_id: request.requester_id,
  });
  const minutes = requireFound(requesterReview.confirmed_minutes);

  await context.db.update(ReviewEntity, { subject_id: request.id }, { is_published: true });
  await applyTransition(context, request, 'close', {
    closed_at: new Date(),
    confirmed_minutes: minutes,
  });
  await writeLedgerTransfer(context, {
    subjectType: 'request',
    subjectId: request.id,
    skill: request.category,
    workedOn: requireFound(request.worked_on),
    giverId: requireFound(request.volunteer_id),
    receiverIds: [request.requester_id],
    minutesPerReceiver: minutes,
    clockMinutes: minutes,
  });
};

/**
 * Writes or edits the review of `reviewerId`, and closes the request if it is the second one.
 *
 * When `reviewerId` is not the caller, the review must be missing, `entered_by` records the caller
 * and both parties get a `review_entered` notice. The admin route checks the caller's eligibility.
 */
export const submitRequestReview = async (
  context: MemberContext,
  requestId: string,
  reviewerId: string,
  input: RequestReviewInput,
): Promise<void> => {
  const isOwnReview = reviewerId === context.userId;
  const request = await lockRequest(context, requestId);
  requireVisible(request, reviewerId);
  requireAllowed(request, 'review', reviewerId, input.expectedRevision);

  const existingReview = request.reviews.find((review) => review.from_id === reviewerId);
  if (existingReview && !isOwnReview) throw new ApiError(409, 'request_review_exists');

  const isRequester = reviewerId === request.requester_id;
  const content = {
    stars: input.stars,
    comment: input.comment ?? null,
    confirmed_minutes: isRequester
      ? validateConfirmedMinutes(context, request, input.confirmed_minutes)
      : null,
    entered_by: isOwnReview ? null : context.userId,
  };

  if (existingReview) {
    await context.db.update(ReviewEntity, existingReview.id, content);
  } else {
    await context.db.insert(ReviewEntity, {
      ...content,
      id: randomUUID(),
      community_id: context.communityId,
      subject_type: 'request',
      subject_id: request.id,
      from_id: reviewerId,
      to_id: isRequester ? requireFound(request.volunteer_id) : request.requester_id,
    });
    if (isOwnReview)
      await markNotificationsRead(context, { kind: 'review_due', subject_id: request.id });
    else await notifyParties(context, request, 'review_entered', context.userId);

    const isSecondReview = request.reviews.length > 0;
    if (isSecondReview) return closeRequest(context, request);
    // The requester was notified at completion. The volunteer was not: it was their own action.
    if (isRequester && isOwnReview) await notifyParties(context, request, 'review_due', reviewerId);
  }

  await publishChange(context, 'request', request.id, getAudienceIds(request));
  await publishChange(context, 'wallet', context.communityId, getPartyIds(request));
};
