import { defineSqlMigration } from './sqlMigration';

export const accountsMigration = defineSqlMigration(
  'Accounts1799000000001',
  `
  CREATE EXTENSION IF NOT EXISTS unaccent;

  -- Folds case, width and accents for search, in any script and under any database locale.
  -- The pattern matches Hebrew and Arabic vowel marks, which unaccent keeps.
  CREATE FUNCTION fold_text(input text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN upper(unaccent('unaccent', regexp_replace(
      normalize(input, NFKD), '[\\u0591-\\u05C7\\u0640\\u064B-\\u065F\\u0670]', '', 'g'
    )) COLLATE "und-x-icu");

  CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text UNIQUE,
    email_confirmed_at timestamptz(3),
    password_hash text,
    display_name text,
    search_name text GENERATED ALWAYS AS (fold_text(display_name)) STORED,
    avatar_key text,
    push_token text,
    bio text NOT NULL DEFAULT '',
    offered_skills text[] NOT NULL DEFAULT '{}',
    muted_notification_kinds text[] NOT NULL DEFAULT '{}',
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    deleted_at timestamptz(3),
    CHECK ((deleted_at IS NULL) = (email IS NOT NULL)),
    CHECK ((deleted_at IS NULL) = (display_name IS NOT NULL))
  );
  CREATE INDEX ON users (display_name COLLATE "und-x-icu", id);

  CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    token_hash text NOT NULL UNIQUE,
    user_agent text NOT NULL,
    code_verified_at timestamptz(3),
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    last_used_at timestamptz(3) NOT NULL DEFAULT now()
  );
  CREATE INDEX ON sessions (user_id);

  CREATE TABLE email_codes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    scope_hash text NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz(3) NOT NULL
  );
  CREATE INDEX ON email_codes (scope_hash);

  CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users,
    key text NOT NULL,
    request_path text NOT NULL,
    resource_id text,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, key)
  );

  CREATE UNLOGGED TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );

  CREATE TABLE user_blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
  );
  `,
);
