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
  `,
);
