import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type pg from 'pg';
import type { ServiceContext } from '../context';
import { startRunner } from './runner';

const RESTART_DELAY_MS = 1000;
const RECOVERY_INTERVAL_MS = 5000;

// graphile-worker keeps the jobs of a crashed runner locked for 4 hours. Each runner therefore
// holds an advisory lock on its id, which PostgreSQL releases when the connection ends.
const LOCK_RUNNER_ID_SQL = 'SELECT pg_advisory_lock(hashtextextended($1, 0))';

const UNLOCK_ORPHANED_JOBS_SQL = `
  SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
  FROM (SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_by <> $1) AS runners
  WHERE pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`;

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
const waitUnlessAborted = (delayMs: number, signal: AbortSignal) =>
  Promise.allSettled([waitForTimeout(delayMs, undefined, { signal })]);

/** Runs jobs until `stopSignal` is aborted, the runner fails or `lockClient` is disconnected. */
const runJobs = async (
  services: ServiceContext,
  pool: pg.Pool,
  lockClient: pg.PoolClient,
  stopSignal: AbortSignal,
): Promise<void> => {
  const failure = new AbortController();
  const signal = AbortSignal.any([stopSignal, failure.signal]);
  const { runner, runnerId } = await startRunner(services, pool);
  runner.events.once('stop', () => failure.abort());
  lockClient.once('error', () => failure.abort());

  try {
    await lockClient.query(LOCK_RUNNER_ID_SQL, [runnerId]);
    while (!signal.aborted) {
      await lockClient.query(UNLOCK_ORPHANED_JOBS_SQL, [runnerId]);
      await waitUnlessAborted(RECOVERY_INTERVAL_MS, signal);
    }
  } finally {
    // stop() rejects when the runner has already stopped itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
  }
};

/** Runs jobs until `stop` is called, with a new runner after each loss of the database. */
export const startWorker = (services: ServiceContext, pool: pg.Pool) => {
  const controller = new AbortController();
  const { signal } = controller;

  const superviseRunners = async () => {
    while (!signal.aborted) {
      try {
        const lockClient = await pool.connect();
        await runJobs(services, pool, lockClient, signal).finally(() => lockClient.release(true));
      } catch (error) {
        services.logger.warn({ err: error }, 'Job runner failed');
      }
      await waitUnlessAborted(RESTART_DELAY_MS, signal);
    }
  };
  const supervision = superviseRunners();

  return {
    /** Waits for the running jobs to finish. */
    stop: (): Promise<void> => {
      controller.abort();
      return supervision;
    },
  };
};
