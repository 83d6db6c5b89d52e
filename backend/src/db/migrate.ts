import { runMigrations, type Logger } from 'graphile-worker';
import type pg from 'pg';
import type { DataSource } from 'typeorm';

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export const migrateDatabase = async (
  dataSource: DataSource,
  pool: pg.Pool,
  workerLogger: Logger,
): Promise<void> => {
  const lockClient = await pool.connect();
  try {
    await lockClient.query(`SELECT pg_advisory_lock(hashtext('hourkin_migrations'))`);
    await runMigrations({ pgPool: pool, logger: workerLogger });
    await dataSource.runMigrations({ transaction: 'all' });
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
};
