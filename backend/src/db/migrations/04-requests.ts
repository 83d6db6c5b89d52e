import { defineSqlMigration } from './sqlMigration';

export const requestsMigration = defineSqlMigration(
  'Requests1799000000004',
  `
  -- thread_id is new for each assignment, so a replacement volunteer gets an empty thread.
  -- confirmed_minutes is copied from the requester's review when the request closes.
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
    confirmed_minutes integer CHECK (confirmed_minutes <= actual_minutes),
    due_on date,
    due_at timestamptz(3),
    place text,
    private_details text,
    status text NOT NULL DEFAULT 'open'
      CHECK (status IN ('open', 'accepted', 'completed', 'closed', 'cancelled')),
    revision integer NOT NULL DEFAULT 1,
    thread_id uuid NOT NULL DEFAULT gen_random_uuid(),
    search_text text GENERATED ALWAYS AS
      (fold_text(title || ' ' || description || ' ' || coalesce(place, ''))) STORED,
    worked_on date,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3),
    declined_at timestamptz(3),
    accepted_at timestamptz(3),
    started_at timestamptz(3),
    completed_at timestamptz(3),
    closed_at timestamptz(3),
    cancelled_at timestamptz(3),
    CHECK (volunteer_id <> requester_id),
    CHECK (addressee_id <> requester_id),
    CHECK (addressee_id = volunteer_id),
    CHECK (due_on IS NULL OR due_at IS NULL)
  );
  CREATE INDEX ON requests (community_id, status, created_at, id);
  CREATE INDEX ON requests (requester_id, community_id, created_at, id);
  CREATE INDEX ON requests (volunteer_id, community_id, created_at, id);

  -- These serve the "waiting" filter, whatever the length of a member's history.
  CREATE INDEX ON requests (requester_id) WHERE status IN ('open', 'accepted', 'completed');
  CREATE INDEX ON requests (volunteer_id) WHERE status IN ('accepted', 'completed');
  CREATE INDEX ON requests (addressee_id) WHERE status = 'open';
  `,
);
