import { defineSqlMigration } from './sqlMigration';

export const memberIndexesMigration = defineSqlMigration(
  'MemberIndexes1799000000014',
  `
  -- A member's seats in unheld classes, without those in the classes that they attended.
  CREATE INDEX ON class_seats (member_id) WHERE NOT attended;

  -- A departing member's proposals and texts.
  CREATE INDEX ON events (created_by);

  -- The earliest start of the recently held classes is read from the index alone.
  DROP INDEX class_offers_community_id_held_at_idx;
  CREATE INDEX ON class_offers (community_id, held_at) INCLUDE (starts_at);
  `,
);
