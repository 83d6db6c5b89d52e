import { defineSqlMigration } from './sqlMigration';

export const moderationMigration = defineSqlMigration(
  'Moderation1799000000011',
  `
  -- reported_id is the reported member, or the author of the reported content.
  CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    reporter_id uuid NOT NULL REFERENCES users,
    reported_id uuid NOT NULL REFERENCES users,
    subject_type text NOT NULL
      CHECK (subject_type IN ('post', 'reply', 'request', 'review', 'member')),
    subject_id uuid NOT NULL,
    reason text NOT NULL,
    note text,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    resolved_at timestamptz(3),
    CHECK (reporter_id <> reported_id)
  );
  CREATE UNIQUE INDEX ON reports (community_id, subject_id, reporter_id) WHERE resolved_at IS NULL;

  CREATE TABLE attention_dismissals (
    community_id uuid NOT NULL REFERENCES communities,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    occurred_at timestamptz(3) NOT NULL,
    PRIMARY KEY (community_id, kind, subject_id, occurred_at)
  );

  -- These serve the admins' attention list.
  CREATE INDEX ON reports (community_id, created_at, id) WHERE resolved_at IS NULL;
  CREATE INDEX ON requests
    (community_id, status, coalesce(due_at, due_on::timestamp AT TIME ZONE 'UTC'), id)
    WHERE status IN ('open', 'accepted') AND addressee_id IS NULL;
  CREATE INDEX ON requests (community_id, completed_at, id) WHERE status = 'completed';
  CREATE INDEX ON requests (community_id, cancelled_at, id)
    WHERE status = 'cancelled' AND started_at IS NOT NULL;
  CREATE INDEX ON requests (community_id, closed_at, id)
    WHERE confirmed_minutes * 2 < actual_minutes;
  CREATE INDEX ON class_offers (community_id, held_at, id)
    WHERE status = 'held' AND settled_at IS NULL;
  CREATE INDEX ON memberships (community_id, role, joined_at, user_id) WHERE status = 'active';
  `,
);
