import type { Report } from '@hourkin/domain/api/moderation';
import { recordAdminAction } from '../communities/adminLog';
import type { MemberContext } from '../context';
import { ApiError, requireFound } from '../errors';
import { publishChange } from '../live/messages';
import { notifyMembers, retractCommunityNotifications } from '../notifications/delivery';
import { notifyParties } from '../requests/notifications';
import { applyTransition, lockRequest } from '../requests/transitions';
import { ReviewEntity } from '../reviews/entities';
import { getReport } from './reports';

/** Keeps the review's stars and confirmed minutes, so no rating or balance changes. */
const removeReviewComment = async (context: MemberContext, report: Report): Promise<void> => {
  const review = requireFound(
    await context.db.findOne(ReviewEntity, {
      where: { id: report.subject_id },
      lock: { mode: 'pessimistic_write' },
    }),
  );
  if (review.comment === null) return;

  await context.db.update(ReviewEntity, review.id, { comment: null });
  await recordAdminAction(context, 'review_comment_removed', report.id);
  await notifyMembers(context, [review.from_id], {
    kind: 'review_comment_removed',
    actorId: context.userId,
    subjectType: review.subject_type,
    subjectId: review.subject_id,
  });
  const subjectTopic = review.subject_type === 'class' ? 'offer' : 'request';
  await publishChange(context, subjectTopic, review.subject_id, [review.from_id, review.to_id]);
  await publishChange(context, 'member', review.to_id);
};

const cancelOpenRequest = async (context: MemberContext, report: Report): Promise<void> => {
  const request = await lockRequest(context, report.subject_id);
  if (request.status === 'cancelled') return;
  if (request.status !== 'open') throw new ApiError(409, `request_is_${request.status}`);

  await applyTransition(context, request, 'cancel', { cancelled_at: new Date() });
  await recordAdminAction(context, 'request_cancelled', report.id);
  // These notifications would keep the reported title in every member's inbox.
  await retractCommunityNotifications(context, { kind: 'request_created', subjectId: request.id });
  await notifyParties(context, request, 'cancelled_by_admin', context.userId);
};

export const removeReportedContent = async (
  context: MemberContext,
  reportId: string,
): Promise<void> => {
  const report = await getReport(context, reportId);
  if (report.subject_type === 'review') return removeReviewComment(context, report);
  if (report.subject_type === 'request') return cancelOpenRequest(context, report);
  throw new ApiError(409, 'report_subject_not_removable');
};
