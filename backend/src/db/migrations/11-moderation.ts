import { defineSqlMigration } from './sqlMigration';

export const moderationMigration = defineSqlMigration(
  'Moderation1799000000011',
  `
  CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    reporter_id uuid NOT NULL REFERENCES users,
    subject_type text NOT NULL
      CHECK (subject_type IN ('post', 'reply', 'request', 'review', 'member')),
    subject_id uuid NOT NULL,
    note text,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    resolved_at timestamptz(3)
  );
  CREATE INDEX ON reports (community_id, created_at, id) WHERE resolved_at IS NULL;
  `,
);
