import { subDays } from 'date-fns/subDays';
import { LessThan } from 'typeorm';
import { defineCronJob, type Job } from '../jobs/job';
import { notifyCommunityJob, retractCommunityNotificationsJob } from './delivery';
import { NotificationEntity } from './entities';

const RETENTION_DAYS = 180;

/** Each new request adds a row for every member, so the table needs a bound. */
export const sweepNotificationsJob = defineCronJob(
  'sweep_notifications',
  '40 3 * * *',
  async ({ db }) => {
    const cutoff = subDays(new Date(), RETENTION_DAYS);
    await db.delete(NotificationEntity, { created_at: LessThan(cutoff) });
  },
);

export const notificationJobs: Job[] = [
  notifyCommunityJob,
  retractCommunityNotificationsJob,
  sweepNotificationsJob,
];
