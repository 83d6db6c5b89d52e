import { defineSqlMigration } from './sqlMigration';

export const notificationsMigration = defineSqlMigration(
  'Notifications1799000000003',
  `
  CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL,
    actor_id uuid REFERENCES users,
    subject_type text NOT NULL,
    subject_id uuid NOT NULL,
    minutes integer,
    badge_code text,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    read_at timestamptz(3)
  );
  CREATE INDEX ON notifications (user_id, created_at, id);
  CREATE INDEX ON notifications (user_id, community_id) WHERE read_at IS NULL;
  CREATE INDEX ON notifications (subject_id, user_id);
  CREATE INDEX ON notifications USING brin (created_at);
  CREATE INDEX ON users USING hash (push_token);
  `,
);
