import { getAttendeeIds, getClassEnd, isScheduled } from '@hourkin/domain/classRules';
import { addHours } from 'date-fns/addHours';
import * as v from 'valibot';
import type { CommunityScope } from '../context';
import { defineTransactionalJob, type Job } from '../jobs/job';
import { defineReviewReminders } from '../reviews/reminders';
import type { ClassOfferRow } from './entities';
import { lockOffer, notifyAboutOffer } from './lockedOffer';

/** Hours after the end of the class. */
const ATTENDANCE_REMINDER_DELAYS_HOURS = [0, 24, 72];

const attendanceReminderJob = defineTransactionalJob(
  'remind_class_attendance',
  v.object({ communityId: v.string(), offerId: v.string() }),
  async ({ db }, { communityId, offerId }) => {
    const scope = { db, communityId };
    const offer = await lockOffer(scope, offerId);
    if (!isScheduled(offer) || offer.participants.length === 0) return;
    await notifyAboutOffer(scope, offer, {
      kind: 'attendance_due',
      actorId: null,
      recipientIds: [offer.teacher_id],
    });
  },
);

/** Schedules the reminders that are still ahead, replacing those of an earlier time of the class. */
export const scheduleAttendanceReminders = async (
  { db, communityId }: CommunityScope,
  offer: Pick<ClassOfferRow, 'id' | 'starts_at' | 'minutes'>,
): Promise<void> => {
  for (const delayHours of ATTENDANCE_REMINDER_DELAYS_HOURS) {
    const runAt = addHours(getClassEnd(offer), delayHours);
    if (runAt < new Date()) continue;
    const jobKey = `${attendanceReminderJob.name}:${offer.id}:${delayHours}`;
    await attendanceReminderJob.enqueue(db, { communityId, offerId: offer.id }, { runAt, jobKey });
  }
};

/** Reminders stop at the first review: after it, no hours wait on the other attendees. */
export const classReviewReminders = defineReviewReminders('class', async (scope, offerId) => {
  const offer = await lockOffer(scope, offerId);
  return offer.settled_at ? [] : getAttendeeIds(offer);
});

export const offerJobs: Job[] = [attendanceReminderJob, classReviewReminders.job];
