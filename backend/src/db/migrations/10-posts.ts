import { defineSqlMigration } from './sqlMigration';

export const postsMigration = defineSqlMigration(
  'Posts1799000000010',
  `
  -- body holds one U+FFFC for each of mention_ids, so it never stores a mentioned member's name.
  -- notified_ids are the members who were ever notified of this post.
  -- achievement_facts are computed from the ledger once, when the post is published.
  CREATE TABLE posts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    author_id uuid NOT NULL REFERENCES users,
    type text NOT NULL DEFAULT 'message' CHECK (type IN ('message', 'achievement', 'event')),
    body text NOT NULL,
    mention_ids uuid[] NOT NULL DEFAULT '{}',
    notified_ids uuid[] NOT NULL DEFAULT '{}',
    committee_id uuid REFERENCES committees ON DELETE SET NULL,
    event_id uuid REFERENCES events,
    celebrated_id uuid REFERENCES users,
    badge_code text,
    request_id uuid REFERENCES requests,
    achievement_facts jsonb,
    hidden boolean NOT NULL DEFAULT false,
    pinned_at timestamptz(3),
    attachment_count integer NOT NULL DEFAULT 0,
    reply_count integer NOT NULL DEFAULT 0,
    thanks_count integer NOT NULL DEFAULT 0,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    edited_at timestamptz(3),
    CHECK ((type = 'event') = (event_id IS NOT NULL)),
    CHECK ((type = 'achievement') = (celebrated_id IS NOT NULL)),
    CHECK (num_nonnulls(badge_code, request_id) = num_nonnulls(celebrated_id))
  );
  CREATE INDEX ON posts (community_id, created_at, id) WHERE NOT hidden;
  CREATE INDEX ON posts (community_id, type, created_at, id) WHERE NOT hidden;
  CREATE INDEX ON posts (committee_id, community_id, created_at, id) WHERE committee_id IS NOT NULL;
  CREATE INDEX ON posts (community_id, created_at, id) WHERE hidden;
  CREATE INDEX ON posts (community_id, created_at, id) WHERE pinned_at IS NOT NULL;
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
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (post_id, user_id)
  );
  CREATE INDEX ON post_thanks (user_id);

  -- Maintains the posts column named by the trigger's argument, also through cascading deletes.
  CREATE FUNCTION update_post_counter() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    EXECUTE format('UPDATE posts SET %1$I = %1$I + $1 WHERE id = $2', TG_ARGV[0])
      USING CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END, coalesce(NEW.post_id, OLD.post_id);
    RETURN NULL;
  END $$;

  CREATE TRIGGER count_attachments AFTER INSERT OR DELETE ON attachments
    FOR EACH ROW EXECUTE FUNCTION update_post_counter('attachment_count');
  CREATE TRIGGER count_replies AFTER INSERT OR DELETE ON replies
    FOR EACH ROW EXECUTE FUNCTION update_post_counter('reply_count');
  CREATE TRIGGER count_thanks AFTER INSERT OR DELETE ON post_thanks
    FOR EACH ROW EXECUTE FUNCTION update_post_counter('thanks_count');
  `,
);
