import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { runSql } from '../../../../dev/database';

export const RECOVERY_TIMEOUT = { timeout: 40_000, interval: 100 };

/** Makes every write to `table` wait, which pauses a request or a job inside its transaction. */
export const blockWrites = async ({ environment }, table: string) => {
  const client = new pg.Client({ connectionString: environment.DATABASE_URL });
  // startDatabaseOutage terminates this connection too.
  client.on('error', () => client.end());
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);

  const countBlockedWrites = async () => {
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount;
  };

  return {
    waitForBlockedWrite: async () => {
      await expect.poll(countBlockedWrites, RECOVERY_TIMEOUT).toBeGreaterThan(0);
    },
    unblockWrites: () => client.end(),
  };
};

/** Terminates the connections of the deployment's own database, and refuses new ones. */
export const startDatabaseOutage = async ({ environment }) => {
  const serverUrl = new URL(environment.DATABASE_URL);
  const name = serverUrl.pathname.slice(1);
  serverUrl.pathname = 'postgres';

  await runSql(serverUrl.href, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runSql(
    serverUrl.href,
    // A session that waits for a lock is terminated before the session that holds the lock.
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1
    ORDER BY cardinality(pg_blocking_pids(pid)) DESC`,
    [name],
  );

  return {
    endOutage: () => runSql(serverUrl.href, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
  };
};
