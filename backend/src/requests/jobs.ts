import { defineQuery } from '../db/query';
import type { Job } from '../jobs/job';
import { defineReviewReminders } from '../reviews/reminders';

const selectDueReviewers = defineQuery<{ user_id: string }>(`
  SELECT user_id FROM requests r, unnest(ARRAY[r.requester_id, r.volunteer_id]) AS user_id
  WHERE r.id = $1 AND r.status = 'completed'
    AND NOT EXISTS (SELECT FROM reviews WHERE subject_id = r.id AND from_id = user_id)`);

export const requestReminders = defineReviewReminders('request', async ({ db }, requestId) => {
  const rows = await selectDueReviewers(db, [requestId]);
  return rows.map((row) => row.user_id);
});

export const requestJobs: Job[] = [requestReminders.job];
