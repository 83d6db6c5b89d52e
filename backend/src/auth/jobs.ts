import { IDEMPOTENCY_KEY_LIFETIME_DAYS } from '../db/idempotency';
import { defineCronJob, type Job } from '../jobs/job';
import { SESSION_IDLE_TIMEOUT_DAYS } from './sessions';
import { sendConfirmationMailJob } from './signInMail';

const deleteExpiredRowsJob = defineCronJob('delete_expired_rows', '17 * * * *', async ({ db }) => {
  await db.query(`
      DELETE FROM email_codes WHERE expires_at < now();
      DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000;
      DELETE FROM sessions
        WHERE last_used_at < now() - interval '${SESSION_IDLE_TIMEOUT_DAYS} days';
      DELETE FROM idempotency_keys
        WHERE created_at < now() - interval '${IDEMPOTENCY_KEY_LIFETIME_DAYS} days'`);
});

export const authJobs: Job[] = [sendConfirmationMailJob, deleteExpiredRowsJob];
