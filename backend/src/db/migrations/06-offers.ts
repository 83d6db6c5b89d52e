import { defineSqlMigration } from './sqlMigration';

export const offersMigration = defineSqlMigration(
  'Offers1799000000006',
  `
  CREATE TABLE class_offers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    teacher_id uuid NOT NULL REFERENCES users,
    title text NOT NULL,
    description text NOT NULL,
    skill text NOT NULL,
    seats integer NOT NULL CHECK (seats BETWEEN 1 AND 50),
    minutes integer NOT NULL,
    starts_at timestamptz(3) NOT NULL,
    place text,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'full', 'held', 'cancelled')),
    revision integer NOT NULL DEFAULT 0,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    held_at timestamptz(3),
    settled_at timestamptz(3),
    UNIQUE (id, starts_at)
  );
  CREATE INDEX ON class_offers (community_id, starts_at, id);
  CREATE INDEX ON class_offers (teacher_id, community_id, starts_at, id);
  CREATE INDEX ON class_offers (community_id, teacher_id) WHERE status IN ('open', 'full');
  CREATE INDEX ON class_offers (community_id, held_at);

  -- offer_starts_at is a copy that the foreign key keeps current. It orders a member's classes.
  CREATE TABLE class_seats (
    offer_id uuid NOT NULL,
    offer_starts_at timestamptz(3) NOT NULL,
    member_id uuid NOT NULL REFERENCES users,
    attended boolean NOT NULL DEFAULT false,
    joined_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (offer_id, member_id),
    FOREIGN KEY (offer_id, offer_starts_at) REFERENCES class_offers (id, starts_at)
      ON UPDATE CASCADE
  );
  CREATE INDEX ON class_seats (member_id, offer_starts_at);
  `,
);
