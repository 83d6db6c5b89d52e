import type { ExchangeType } from '@hourkin/domain/ledger';
import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';
import type { CommunityScope } from '../context';
import { defineTransactionalJob } from '../jobs/job';
import { notifyMembers } from '../notifications/delivery';

const REMINDER_DELAYS_DAYS = [1, 3, 7];

/**
 * Defines the review reminders of one subject type. Register `job` with the worker and call
 * `scheduleReminders` when the reviews become due. `listDueReviewerIds` runs at each reminder,
 * so a reminder never needs to be cancelled.
 */
export const defineReviewReminders = (
  subjectType: ExchangeType,
  listDueReviewerIds: (scope: CommunityScope, subjectId: string) => Promise<string[]>,
) => {
  const job = defineTransactionalJob(
    `remind_${subjectType}_review`,
    v.object({ communityId: v.string(), subjectId: v.string() }),
    async ({ db }, { communityId, subjectId }) => {
      const scope = { db, communityId };
      await notifyMembers(scope, await listDueReviewerIds(scope, subjectId), {
        kind: 'review_due',
        actorId: null,
        subjectType,
        subjectId,
      });
    },
  );

  const scheduleReminders = async (
    { db, communityId }: CommunityScope,
    subjectId: string,
  ): Promise<void> => {
    for (const delayDays of REMINDER_DELAYS_DAYS) {
      const runAt = new Date(Date.now() + delayDays * millisecondsInDay);
      const jobKey = `${job.name}:${subjectId}:${delayDays}`;
      await job.enqueue(db, { communityId, subjectId }, { runAt, jobKey });
    }
  };

  return { job, scheduleReminders };
};
