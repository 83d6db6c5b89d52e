import { defineSqlMigration } from './sqlMigration';

export const jobsMigration = defineSqlMigration(
  'Jobs1799000000012',
  `
  -- A transactional job inserts its id in the transaction of its own writes.
  CREATE TABLE completed_jobs (
    job_id text PRIMARY KEY,
    completed_at timestamptz(3) NOT NULL DEFAULT now()
  );
  `,
);
