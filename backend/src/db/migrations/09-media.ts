import { defineSqlMigration } from './sqlMigration';

export const mediaMigration = defineSqlMigration(
  'Media1799000000009',
  `
  CREATE TABLE uploads (
    storage_key text PRIMARY KEY,
    uploader_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('image', 'document')),
    file_name text NOT NULL,
    bytes integer NOT NULL,
    mime text NOT NULL,
    width integer,
    height integer,
    placeholder text,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    attached_at timestamptz(3)
  );
  CREATE INDEX ON uploads (uploader_id);
  CREATE INDEX ON uploads (created_at) WHERE attached_at IS NULL;
  `,
);
