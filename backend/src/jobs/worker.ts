import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { authJobs } from '../auth/jobs';
import type { ServiceContext } from '../context';
import { mediaJobs } from '../media/jobs';
import { notificationJobs } from '../notifications/jobs';
import { offerJobs } from '../offers/jobs';
import { requestJobs } from '../requests/jobs';
import type { Job } from './job';

const WORKER_CONCURRENCY = 4;

const allJobs: Job[] = [
  ...authJobs,
  ...mediaJobs,
  ...notificationJobs,
  ...offerJobs,
  ...requestJobs,
];

export const createWorkerLogger = (logger: Logger): WorkerLogger =>
  new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') logger.error(message);
    else if (level === 'warning') logger.warn(message);
    else logger.debug(message);
  });

export const startWorker = (services: ServiceContext, pool: pg.Pool): Promise<Runner> =>
  run({
    pgPool: pool,
    logger: createWorkerLogger(services.logger),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      allJobs.map((job) => [job.name, (payload: unknown) => job.run(services, payload)]),
    ),
    parsedCronItems: parseCronItems(
      allJobs.flatMap(({ name, cronSchedule }) =>
        cronSchedule ? [{ task: name, match: cronSchedule }] : [],
      ),
    ),
  });
