import { defineSqlMigration } from './sqlMigration';

const TOTALS_TABLES = [
  'ledger_totals',
  'ledger_month_totals',
  'ledger_skill_totals',
  'rating_totals',
];

const SIDE_SUMS_SQL = `
  coalesce(sum(minutes) FILTER (WHERE side = 'given'), 0),
  coalesce(-sum(minutes) FILTER (WHERE side = 'received'), 0)`;

const ADD_SIDE_SUMS_SQL = `
  given_minutes = total.given_minutes + excluded.given_minutes,
  received_minutes = total.received_minutes + excluded.received_minutes`;

const buildAddRatingsSql = (transitionTable: string, sign: '+' | '-'): string => `
  INSERT INTO rating_totals AS total
  SELECT community_id, to_id, ${sign}count(*), ${sign}sum(stars) FROM ${transitionTable}
  WHERE is_rated GROUP BY community_id, to_id ORDER BY community_id, to_id
  ON CONFLICT (community_id, user_id) DO UPDATE SET
    rating_count = total.rating_count + excluded.rating_count,
    star_count = total.star_count + excluded.star_count`;

const buildWriteGuardSql = (table: string): string => `
  CREATE TRIGGER written_by_trigger BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON ${table}
    FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_totals_change();`;

/**
 * Running sums of the ledger and of reviews. Triggers add to them in the statement that changes
 * the summed rows, and any other write is rejected, so they always equal the sums.
 */
export const totalsMigration = defineSqlMigration(
  'Totals1799000000013',
  `
  CREATE TABLE ledger_totals (
    community_id uuid NOT NULL,
    user_id uuid NOT NULL,
    given_minutes bigint NOT NULL,
    received_minutes bigint NOT NULL,
    PRIMARY KEY (community_id, user_id)
  );

  CREATE TABLE ledger_month_totals (
    LIKE ledger_totals,
    month text NOT NULL,
    PRIMARY KEY (community_id, user_id, month)
  );

  CREATE TABLE ledger_skill_totals (
    community_id uuid NOT NULL,
    user_id uuid NOT NULL,
    skill text NOT NULL,
    clock_minutes bigint NOT NULL,
    PRIMARY KEY (community_id, user_id, skill)
  );

  ALTER TABLE memberships ADD has_exchanged boolean NOT NULL DEFAULT false;
  CREATE INDEX ON memberships (community_id, role, joined_at, user_id)
    WHERE status = 'active' AND NOT has_exchanged;

  -- The first statement locks the members in sorted order, which prevents a deadlock.
  CREATE FUNCTION add_ledger_totals() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO ledger_totals AS total
    SELECT community_id, user_id, ${SIDE_SUMS_SQL} FROM new_entries
    GROUP BY community_id, user_id ORDER BY community_id, user_id
    ON CONFLICT (community_id, user_id) DO UPDATE SET ${ADD_SIDE_SUMS_SQL};

    INSERT INTO ledger_month_totals AS total
    SELECT community_id, user_id, ${SIDE_SUMS_SQL}, to_char(worked_on, 'YYYY-MM') AS month
    FROM new_entries GROUP BY community_id, user_id, month
    ON CONFLICT (community_id, user_id, month) DO UPDATE SET ${ADD_SIDE_SUMS_SQL};

    INSERT INTO ledger_skill_totals AS total
    SELECT community_id, user_id, skill, sum(clock_minutes) FROM new_entries WHERE side = 'given'
    GROUP BY community_id, user_id, skill
    ON CONFLICT (community_id, user_id, skill)
      DO UPDATE SET clock_minutes = total.clock_minutes + excluded.clock_minutes;

    UPDATE memberships SET has_exchanged = true
    WHERE NOT has_exchanged
      AND (community_id, user_id) IN (SELECT community_id, user_id FROM new_entries);
    RETURN NULL;
  END $$;

  CREATE TRIGGER ledger_summed AFTER INSERT ON ledger_entries REFERENCING NEW TABLE new_entries
    FOR EACH STATEMENT EXECUTE FUNCTION add_ledger_totals();

  CREATE TABLE rating_totals (
    community_id uuid NOT NULL,
    user_id uuid NOT NULL,
    rating_count integer NOT NULL,
    star_count integer NOT NULL,
    rating float8 GENERATED ALWAYS AS (star_count::float8 / nullif(rating_count, 0)) STORED,
    PRIMARY KEY (community_id, user_id)
  );

  CREATE FUNCTION update_rating_totals() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF TG_OP <> 'INSERT' THEN ${buildAddRatingsSql('old_reviews', '-')}; END IF;
    IF TG_OP <> 'DELETE' THEN ${buildAddRatingsSql('new_reviews', '+')}; END IF;
    RETURN NULL;
  END $$;

  CREATE TRIGGER inserts_summed AFTER INSERT ON reviews REFERENCING NEW TABLE new_reviews
    FOR EACH STATEMENT EXECUTE FUNCTION update_rating_totals();
  CREATE TRIGGER updates_summed AFTER UPDATE ON reviews
    REFERENCING OLD TABLE old_reviews NEW TABLE new_reviews
    FOR EACH STATEMENT EXECUTE FUNCTION update_rating_totals();
  CREATE TRIGGER deletes_summed AFTER DELETE ON reviews REFERENCING OLD TABLE old_reviews
    FOR EACH STATEMENT EXECUTE FUNCTION update_rating_totals();

  CREATE FUNCTION reject_totals_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    RAISE EXCEPTION '% is not allowed: only triggers write to %', TG_OP, TG_TABLE_NAME
      USING ERRCODE = 'restrict_violation';
  END $$;
  ${TOTALS_TABLES.map(buildWriteGuardSql).join('')}
  `,
);
