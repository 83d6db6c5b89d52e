import { defineSqlMigration } from './sqlMigration';

export const messagesMigration = defineSqlMigration(
  'Messages1799000000007',
  `
  CREATE TABLE messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    thread_id uuid NOT NULL,
    author_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
  );
  CREATE INDEX ON messages (thread_id, created_at, id);
  CREATE INDEX ON messages (author_id);

  -- read_until is the created_at of the newest message that the member has seen.
  CREATE TABLE thread_reads (
    thread_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    read_until timestamptz(3) NOT NULL,
    PRIMARY KEY (user_id, thread_id)
  );
  `,
);
