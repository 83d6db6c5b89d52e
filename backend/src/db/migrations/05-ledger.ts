import { defineSqlMigration } from './sqlMigration';

export const ledgerMigration = defineSqlMigration(
  'Ledger1799000000005',
  `
  -- entered_by is the admin who entered a missing review in the name of from_id.
  -- is_rated says whether the stars count toward the rating and badges of to_id.
  CREATE TABLE reviews (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL REFERENCES communities,
    subject_type text NOT NULL CHECK (subject_type IN ('request', 'class')),
    subject_id uuid NOT NULL,
    from_id uuid NOT NULL REFERENCES users,
    to_id uuid NOT NULL REFERENCES users,
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment text,
    confirmed_minutes integer CHECK (confirmed_minutes >= 0),
    entered_by uuid REFERENCES users,
    is_published boolean NOT NULL DEFAULT false,
    is_rated boolean GENERATED ALWAYS AS (is_published AND entered_by IS NULL) STORED,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    UNIQUE (subject_id, from_id),
    CHECK (from_id <> to_id)
  );
  CREATE INDEX ON reviews (to_id, community_id, created_at, id);
  CREATE INDEX ON reviews (to_id, community_id) WHERE is_rated AND stars = 5;
  CREATE INDEX ON reviews (from_id);
  CREATE INDEX ON reviews (entered_by) WHERE entered_by IS NOT NULL;

  -- ref_id groups the rows of one transaction. It equals subject_id except in a correction.
  -- clock_minutes is elapsed time: a 2 h class for 7 has minutes 840 and clock_minutes 120.
  CREATE TABLE ledger_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    community_id uuid NOT NULL,
    user_id uuid NOT NULL,
    minutes integer NOT NULL,
    reason text NOT NULL,
    ref_id uuid NOT NULL,
    side text NOT NULL,
    subject_type text NOT NULL CHECK (subject_type IN ('request', 'class')),
    subject_id uuid NOT NULL,
    counterparty_id uuid REFERENCES users,
    skill text NOT NULL,
    clock_minutes integer NOT NULL,
    worked_on date NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    FOREIGN KEY (community_id, user_id) REFERENCES memberships,
    UNIQUE (ref_id, user_id, reason),
    CONSTRAINT ledger_entry_reference CHECK ((reason = 'correction') = (ref_id <> subject_id)),
    CONSTRAINT ledger_entry_sign CHECK (
      (reason IN ('service_given', 'class_taught') AND side = 'given' AND minutes >= 0)
      OR (reason IN ('service_received', 'class_attended') AND side = 'received' AND minutes <= 0)
      OR (reason = 'correction' AND side = 'given' AND minutes < 0)
      OR (reason = 'correction' AND side = 'received' AND minutes > 0)
    )
  );
  CREATE UNIQUE INDEX ledger_single_credit ON ledger_entries (subject_id)
    WHERE reason IN ('service_given', 'class_taught');
  CREATE INDEX ON ledger_entries (subject_id);
  CREATE INDEX ON ledger_entries (community_id, user_id, created_at, id);
  CREATE INDEX ON ledger_entries (community_id, user_id, subject_type) WHERE side = 'given';
  CREATE INDEX ON ledger_entries (community_id, worked_on, created_at, ref_id, id);

  CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    RAISE EXCEPTION '% is not allowed: ledger_entries is append-only', TG_OP
      USING ERRCODE = 'restrict_violation';
  END $$;

  CREATE TRIGGER ledger_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

  CREATE FUNCTION check_ledger_balance() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    total_minutes bigint;
  BEGIN
    SELECT sum(minutes) FILTER (WHERE community_id = NEW.community_id) INTO total_minutes
    FROM ledger_entries WHERE ref_id = NEW.ref_id;
    IF total_minutes <> 0 THEN
      RAISE EXCEPTION 'ledger_entries for ref_id % sum to %, expected 0', NEW.ref_id, total_minutes
        USING ERRCODE = 'check_violation';
    END IF;

    IF NEW.reason = 'correction' THEN
      SELECT sum(minutes) INTO total_minutes FROM ledger_entries
      WHERE subject_id = NEW.subject_id AND user_id = NEW.user_id AND side = NEW.side;
      IF sign(total_minutes) = sign(NEW.minutes) THEN
        RAISE EXCEPTION 'correction % exceeds the credit of subject_id %', NEW.ref_id, NEW.subject_id
          USING ERRCODE = 'check_violation';
      END IF;
    END IF;
    RETURN NULL;
  END $$;

  CREATE CONSTRAINT TRIGGER ledger_balanced AFTER INSERT ON ledger_entries
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_ledger_balance();

  -- id is the ref_id of the correction's ledger rows.
  CREATE TABLE ledger_corrections (
    id uuid PRIMARY KEY,
    admin_id uuid NOT NULL REFERENCES users,
    note text NOT NULL
  );

  CREATE TABLE badges (
    community_id uuid NOT NULL,
    user_id uuid NOT NULL,
    code text NOT NULL,
    earned_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (community_id, user_id, code),
    FOREIGN KEY (community_id, user_id) REFERENCES memberships
  );
  `,
);
