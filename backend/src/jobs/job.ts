import type { EntityManager } from 'typeorm';
import * as v from 'valibot';
import type { ServiceContext } from '../context';
import { defineQuery } from '../db/query';

export interface Job {
  name: string;
  /** A cron expression in UTC, for a job that runs on a schedule. */
  cronSchedule?: string;
  run: (services: ServiceContext, payload?: unknown) => Promise<void>;
}

const addJob = defineQuery(`
  SELECT 1 FROM graphile_worker.add_job(
    $1::text, $2::json, run_at => $3::timestamptz, job_key => $4::text)`);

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

/** One process runs `execute` at each time that `cronSchedule` matches. */
export const defineCronJob = (
  name: string,
  cronSchedule: string,
  execute: (context: ServiceContext) => Promise<void>,
): Job => ({ ...defineJob(name, v.unknown(), execute), cronSchedule });
