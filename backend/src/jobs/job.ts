import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import * as v from 'valibot';
import type { ServiceContext } from '../context';
import { defineQuery } from '../db/query';
import { runInTransaction } from '../db/transaction';

export interface Job {
  name: string;
  /** A cron expression in UTC, for a job that runs on a schedule. */
  cronSchedule?: string;
  run: (services: ServiceContext, payload?: unknown, jobId?: string) => Promise<void>;
}

const addJob = defineQuery(`
  SELECT 1 FROM graphile_worker.add_job(
    $1::text, $2::json, run_at => $3::timestamptz, job_key => $4::text)`);

const insertCompletedJob = defineQuery<{ job_id: string }>(
  'INSERT INTO completed_jobs (job_id) VALUES ($1) ON CONFLICT DO NOTHING RETURNING job_id',
);

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
}

/** `execute` runs outside a transaction and at least once: again after an error or a crash. */
export const defineJob = <Schema extends v.GenericSchema>(
  name: string,
  payloadSchema: Schema,
  execute: (context: ServiceContext, payload: v.InferOutput<Schema>) => Promise<void>,
) => ({
  name,

  run: (services: ServiceContext, payload?: unknown): Promise<void> =>
    execute(services, v.parse(payloadSchema, payload)),

  /** The job is committed or rolled back with the transaction of `db`. */
  enqueue: async (
    db: EntityManager,
    payload: v.InferInput<Schema>,
    { runAt, jobKey }: EnqueueOptions = {},
  ): Promise<void> => {
    await addJob(db, [name, JSON.stringify(payload), runAt, jobKey]);
  },
});

/**
 * `execute` runs in a transaction that commits exactly once, even when the queue repeats the job
 * after a crash. It must have no effect outside the database.
 */
export const defineTransactionalJob = <Schema extends v.GenericSchema>(
  name: string,
  payloadSchema: Schema,
  execute: (context: ServiceContext, payload: v.InferOutput<Schema>) => Promise<void>,
) => {
  const job = defineJob(name, payloadSchema, execute);
  return {
    ...job,
    run: (services: ServiceContext, payload?: unknown, jobId: string = randomUUID()) =>
      runInTransaction(services, async (context) => {
        const insertedRows = await insertCompletedJob(context.db, [jobId]);
        if (insertedRows.length > 0) await job.run(context, payload);
      }),
  };
};

/** One process runs `execute` at each time that `cronSchedule` matches. */
export const defineCronJob = (
  name: string,
  cronSchedule: string,
  execute: (context: ServiceContext) => Promise<void>,
): Job => ({ ...defineJob(name, v.unknown(), execute), cronSchedule });

export const pruneCompletedJobsJob = defineCronJob(
  'prune_completed_jobs',
  '29 3 * * *',
  async ({ db }) => {
    await db.query(`DELETE FROM completed_jobs WHERE completed_at < now() - interval '30 days'`);
  },
);
