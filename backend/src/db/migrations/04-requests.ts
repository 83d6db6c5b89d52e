import { defineSqlMigration } from './sqlMigration';

export const requestsMigration = defineSqlMigration(
  'Requests1799000000004',
  `
  CREATE TABLE requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    requester_id uuid NOT NULL REFERENCES users,
    volunteer_id uuid REFERENCES users,
    addressee_id uuid REFERENCES users,
    title text NOT NULL,
    description text NOT NULL,
    category text NOT NULL,
    est_minutes integer NOT NULL,
    actual_minutes integer,
    due_on date,
    due_at timestamptz(3),
    place text,
    private_details text,
    status text NOT NULL DEFAULT 'open'
      CHECK (status IN ('open', 'accepted', 'completed', 'closed', 'cancelled')),
    worked_on date,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    accepted_at timestamptz(3),
    started_at timestamptz(3),
    completed_at timestamptz(3),
    closed_at timestamptz(3),
    cancelled_at timestamptz(3),
    CHECK (volunteer_id <> requester_id),
    CHECK (due_on IS NULL OR due_at IS NULL)
  );
  CREATE INDEX ON requests (community_id, status, created_at, id);
  CREATE INDEX ON requests (requester_id, community_id, created_at, id);
  CREATE INDEX ON requests (volunteer_id, community_id, created_at, id);
  `,
);
