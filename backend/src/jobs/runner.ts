import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { authJobs } from '../auth/jobs';
import type { ServiceContext } from '../context';
import { mediaJobs } from '../media/jobs';
import { notificationJobs } from '../notifications/jobs';
import { offerJobs } from '../offers/jobs';
import { requestJobs } from '../requests/jobs';
import { pruneCompletedJobsJob, type Job } from './job';

const WORKER_CONCURRENCY = 4;

const allJobs: Job[] = [
  pruneCompletedJobsJob,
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

/** Starts a graphile-worker runner. `runnerId` is the `locked_by` value of the jobs it takes. */
export const startRunner = async (services: ServiceContext, pool: pg.Pool) => {
  const events: WorkerEvents = new EventEmitter();
  const runnerId = new Promise<string>((resolve) => {
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id));
  });
  const createTask =
    (job: Job): Task =>
    (payload, helpers) =>
      job.run(services, payload, helpers.job.id);

  const runner = await run({
    pgPool: pool,
    events,
    logger: createWorkerLogger(services.logger),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to store a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(allJobs.map((job) => [job.name, createTask(job)])),
    parsedCronItems: parseCronItems(
      allJobs.flatMap(({ name, cronSchedule }) =>
        cronSchedule ? [{ task: name, match: cronSchedule }] : [],
      ),
    ),
  });
  return { runner, runnerId: await runnerId };
};
