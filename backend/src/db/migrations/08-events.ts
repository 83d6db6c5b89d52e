import { defineSqlMigration } from './sqlMigration';

export const eventsMigration = defineSqlMigration(
  'Events1799000000008',
  `
  CREATE TABLE committees (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    name text NOT NULL,
    chair_id uuid REFERENCES users,
    created_at timestamptz(3) NOT NULL DEFAULT now()
  );
  CREATE UNIQUE INDEX ON committees (community_id, fold_text(name));

  CREATE TABLE committee_members (
    committee_id uuid NOT NULL REFERENCES committees ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (committee_id, user_id)
  );
  CREATE INDEX ON committee_members (user_id);

  CREATE TABLE events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    committee_id uuid REFERENCES committees ON DELETE SET NULL,
    type text NOT NULL CHECK (type IN ('event', 'fundraiser', 'meeting')),
    status text NOT NULL
      CHECK (status IN ('proposed', 'declined', 'withdrawn', 'published', 'cancelled')),
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    starts_at timestamptz(3) NOT NULL,
    ends_at timestamptz(3) NOT NULL,
    location text,
    goal_amount numeric(15, 3) CHECK (goal_amount > 0),
    donation_url text,
    decline_note text,
    sequence integer NOT NULL DEFAULT 0,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    CHECK (ends_at > starts_at)
  );
  CREATE INDEX ON events (community_id, starts_at, id);
  CREATE INDEX ON events (community_id, (ends_at - starts_at));
  CREATE INDEX ON events (community_id, starts_at, id) WHERE status IN ('proposed', 'declined');
  CREATE INDEX ON events (committee_id, community_id, starts_at, id);
  CREATE INDEX ON events (committee_id, ends_at) WHERE status = 'published';

  CREATE TABLE rsvps (
    event_id uuid NOT NULL REFERENCES events,
    user_id uuid NOT NULL REFERENCES users,
    answer text NOT NULL CHECK (answer IN ('yes', 'no', 'maybe')),
    answered_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (event_id, user_id)
  );
  CREATE INDEX ON rsvps (user_id);
  CREATE INDEX ON rsvps (event_id, answer, answered_at, user_id);

  CREATE TABLE donations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    event_id uuid NOT NULL REFERENCES events,
    amount numeric(15, 3) NOT NULL CHECK (amount > 0),
    note text,
    recorded_by uuid NOT NULL REFERENCES users,
    created_at timestamptz(3) NOT NULL DEFAULT now()
  );
  CREATE INDEX ON donations (event_id, created_at, id);
  CREATE INDEX ON donations (recorded_by);
  `,
);
