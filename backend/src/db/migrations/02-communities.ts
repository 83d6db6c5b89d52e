import { defineSqlMigration } from './sqlMigration';

export const communitiesMigration = defineSqlMigration(
  'Communities1799000000002',
  `
  CREATE TABLE communities (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    description text NOT NULL,
    logo_key text,
    join_code char(6) NOT NULL UNIQUE,
    time_zone text NOT NULL,
    currency char(3) NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    owner_id uuid NOT NULL REFERENCES users,
    created_at timestamptz(3) NOT NULL DEFAULT now()
  );

  -- A member who left has status 'removed' and has_left true, and may rejoin with the code.
  CREATE TABLE memberships (
    community_id uuid NOT NULL REFERENCES communities,
    user_id uuid NOT NULL REFERENCES users,
    role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'admin')),
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'removed')),
    has_left boolean NOT NULL DEFAULT false,
    joined_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (community_id, user_id),
    CHECK (status = 'removed' OR NOT has_left)
  );
  CREATE INDEX ON memberships (user_id);

  -- A table of its own, so that joining or leaving does not lock the community's row.
  CREATE TABLE member_counts (
    community_id uuid PRIMARY KEY REFERENCES communities ON DELETE CASCADE,
    member_count integer NOT NULL
  );

  CREATE FUNCTION update_member_count() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO member_counts AS stored VALUES (
      coalesce(NEW.community_id, OLD.community_id),
      (NEW.status = 'active' IS TRUE)::integer - (OLD.status = 'active' IS TRUE)::integer)
    ON CONFLICT (community_id)
      DO UPDATE SET member_count = stored.member_count + excluded.member_count;
    RETURN NULL;
  END $$;

  CREATE TRIGGER count_members AFTER INSERT OR UPDATE OF status OR DELETE ON memberships
    FOR EACH ROW EXECUTE FUNCTION update_member_count();

  CREATE TABLE admin_log_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    actor_id uuid NOT NULL REFERENCES users,
    action text NOT NULL,
    subject_id uuid NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
  );
  CREATE INDEX ON admin_log_entries (community_id, created_at, id);
  `,
);
