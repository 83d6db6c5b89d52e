import { randomUUID } from 'node:crypto';
import type { offerRoutes } from '@hourkin/domain/api/offers';
import type { RouteBody } from '@hourkin/domain/api/route';
import { getAttendeeIds } from '@hourkin/domain/classRules';
import { getCalendarDate } from '@hourkin/domain/dates';
import { In } from 'typeorm';
import { getCommunityRow } from '../communities/queries';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { syncBadges } from '../ledger/badges';
import { writeLedgerTransfer } from '../ledger/writer';
import { publishChange } from '../live/messages';
import { retractNotifications } from '../notifications/delivery';
import { markNotificationsRead } from '../notifications/service';
import { ReviewEntity } from '../reviews/entities';
import { ClassSeatEntity } from './entities';
import { classReviewReminders } from './jobs';
import {
  getParticipantIds,
  lockOfferForAction,
  notifyAboutOffer,
  saveOffer,
  type LockedOffer,
} from './lockedOffer';

type ClassReviewInput = RouteBody<typeof offerRoutes.reviewOffer>;

/** Asks the newly ticked for a review, and stops asking those who are no longer ticked. */
const updateReviewNotices = async (
  context: MemberContext,
  offer: LockedOffer,
  attendeeIds: string[],
): Promise<void> => {
  const previousIds = getAttendeeIds(offer);
  const removedIds = previousIds.filter((id) => !attendeeIds.includes(id));
  await retractNotifications(context, removedIds, { kind: 'review_due', subjectId: offer.id });
  await notifyAboutOffer(context, offer, {
    kind: 'review_due',
    actorId: context.userId,
    recipientIds: attendeeIds.filter((id) => !previousIds.includes(id)),
  });
};

/** Marks the class held with exactly `attendeeIds` ticked. It moves no hours. */
export const holdOffer = async (
  context: MemberContext,
  offerId: string,
  attendeeIds: string[],
): Promise<void> => {
  const { db, communityId, userId } = context;
  const offer = await lockOfferForAction(context, offerId, 'hold');
  const participantIds = getParticipantIds(offer);
  if (!attendeeIds.every((id) => participantIds.includes(id))) {
    throw new ApiError(400, 'class_attendee_unknown', { field: 'attendee_ids' });
  }

  const allSeats = { offer_id: offerId };
  await db.update(ClassSeatEntity, allSeats, { attended: false });
  await db.update(ClassSeatEntity, { ...allSeats, member_id: In(attendeeIds) }, { attended: true });
  await saveOffer(context, offer, { status: 'held', held_at: offer.held_at ?? new Date() });

  await updateReviewNotices(context, offer, attendeeIds);
  await classReviewReminders.scheduleReminders(context, offerId);
  await markNotificationsRead(context, { kind: 'attendance_due', subject_id: offerId });
  await publishChange(context, 'wallet', communityId, [userId, ...participantIds]);
};

/** The caller holds the lock on `offer`, which is held and not yet settled. */
export const settleOffer = async (context: MemberContext, offer: LockedOffer): Promise<void> => {
  const { time_zone } = await getCommunityRow(context);
  await saveOffer(context, offer, { settled_at: new Date() });
  await writeLedgerTransfer(context, {
    subjectType: 'class',
    subjectId: offer.id,
    skill: offer.skill,
    workedOn: getCalendarDate(offer.starts_at, time_zone),
    giverId: offer.teacher_id,
    receiverIds: getAttendeeIds(offer),
    minutesPerReceiver: offer.minutes,
    clockMinutes: offer.minutes,
  });
};

/** When `reviewerId` is not the caller, `entered_by` records the caller. */
export const insertClassReview = async (
  { db, userId }: MemberContext,
  offer: LockedOffer,
  reviewerId: string,
  { stars, comment }: ClassReviewInput,
): Promise<void> => {
  await db.insert(ReviewEntity, {
    id: randomUUID(),
    community_id: offer.community_id,
    subject_type: 'class',
    subject_id: offer.id,
    from_id: reviewerId,
    to_id: offer.teacher_id,
    stars,
    comment,
    entered_by: reviewerId === userId ? null : userId,
    is_published: true,
  });
};

/** Publishes the caller's review. The first review of a class settles it for every attendee. */
export const reviewOffer = async (
  context: MemberContext,
  offerId: string,
  review: ClassReviewInput,
): Promise<void> => {
  const offer = await lockOfferForAction(context, offerId, 'review');
  await insertClassReview(context, offer, context.userId, review);
  await markNotificationsRead(context, { kind: 'review_due', subject_id: offerId });
  if (!offer.settled_at) return settleOffer(context, offer);

  await syncBadges(context, [offer.teacher_id]);
  await publishChange(context, 'offer', offerId);
};
