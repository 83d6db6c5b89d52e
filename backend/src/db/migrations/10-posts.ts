import { defineSqlMigration } from './sqlMigration';

export const postsMigration = defineSqlMigration(
  'Posts1799000000010',
  `
  CREATE TABLE posts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    author_id uuid NOT NULL REFERENCES users,
    type text NOT NULL DEFAULT 'message' CHECK (type IN ('message', 'achievement', 'event')),
    body text NOT NULL,
    committee_id uuid REFERENCES committees ON DELETE SET NULL,
    event_id uuid REFERENCES events,
    hidden boolean NOT NULL DEFAULT false,
    pinned_at timestamptz(3),
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3)
  );
  CREATE INDEX ON posts (community_id, created_at, id) WHERE NOT hidden;
  CREATE INDEX ON posts (author_id);

  CREATE TABLE attachments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    storage_key text NOT NULL UNIQUE REFERENCES uploads ON DELETE CASCADE,
    sort_index integer NOT NULL,
    description text
  );
  CREATE INDEX ON attachments (post_id);

  CREATE TABLE replies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now()
  );
  CREATE INDEX ON replies (post_id, created_at, id);
  CREATE INDEX ON replies (author_id);

  CREATE TABLE post_thanks (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (post_id, user_id)
  );
  `,
);
