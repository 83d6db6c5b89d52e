import type { DateRange } from '@hourkin/domain/api/dateRange';
import type { ImpactReport } from '@hourkin/domain/api/impact';
import type { CommunityScope } from '../context';
import { defineQuery } from '../db/query';
import { requireFound } from '../errors';

const buildInPeriodSql = (instantSql: string): string =>
  `${instantSql} >= period.starts_at AND ${instantSql} < period.ends_at`;

/**
 * One statement, so that all figures come from one snapshot. `shares` has a row for each member's
 * part in each exchange: a correction has the subject and day of its credit, and nets into it.
 * `months` includes empty months, except those before the community began and those to come.
 */
const selectImpactReport = defineQuery<ImpactReport>(`
  WITH period AS (
    SELECT currency,
      $2::date::timestamp AT TIME ZONE time_zone AS starts_at,
      ($3::date + 1)::timestamp AT TIME ZONE time_zone AS ends_at,
      created_at AT TIME ZONE time_zone AS local_created_at,
      now() AT TIME ZONE time_zone AS local_now
    FROM communities WHERE id = $1
  ), shares AS MATERIALIZED (
    SELECT user_id, side, subject_type, skill, date_trunc('month', worked_on::timestamp) AS month,
      sum(clock_minutes)::integer AS clock_minutes
    FROM ledger_entries WHERE community_id = $1 AND worked_on BETWEEN $2 AND $3
    GROUP BY subject_id, user_id, side, subject_type, skill, worked_on
    HAVING sum(minutes) <> 0
  ), monthly AS (
    SELECT month, sum(clock_minutes) AS clock_minutes FROM shares GROUP BY month
  ), raised AS (
    SELECT donations.currency, sum(amount)::float8 AS raised_amount FROM donations, period
    WHERE community_id = $1 AND ${buildInPeriodSql('created_at')} GROUP BY donations.currency
  )
  SELECT period.currency, work.clock_minutes, work.exchange_count, work.class_count,
    people.giver_count, people.receiver_count, people.active_member_count,
    posted.request_count, posted.filled_request_count, posted.median_wait_minutes,
    (SELECT count(*) FROM memberships
      WHERE community_id = $1 AND ${buildInPeriodSql('joined_at')}) AS new_member_count,
    coalesce((SELECT raised_amount FROM raised WHERE currency = period.currency), 0)
      AS raised_amount,
    (SELECT coalesce(json_agg(raised ORDER BY currency), '[]') FROM raised
      WHERE currency <> period.currency) AS other_currency_totals,
    (SELECT coalesce(json_agg(json_build_object(
        'month', to_char(month, 'YYYY-MM'), 'clock_minutes', coalesce(monthly.clock_minutes, 0)
      ) ORDER BY month), '[]')
      FROM generate_series(
        date_trunc('month',
          greatest($2, least(period.local_created_at, (SELECT min(month) FROM monthly)))),
        least($3, greatest(period.local_now, (SELECT max(month) FROM monthly))),
        interval '1 month') month
      LEFT JOIN monthly USING (month)) AS months,
    (SELECT coalesce(json_agg(category ORDER BY category.clock_minutes DESC, skill), '[]') FROM (
      SELECT skill, sum(shares.clock_minutes) AS clock_minutes FROM shares GROUP BY skill
    ) category) AS categories
  FROM period, (
    SELECT coalesce(sum(clock_minutes), 0) AS clock_minutes,
      count(*) FILTER (WHERE subject_type = 'request') AS exchange_count,
      count(*) FILTER (WHERE subject_type = 'class') AS class_count
    FROM shares WHERE side = 'given'
  ) work, (
    SELECT count(*) FILTER (WHERE has_given) AS giver_count,
      count(*) FILTER (WHERE has_received) AS receiver_count, count(*) AS active_member_count
    FROM (
      SELECT bool_or(side = 'given') AS has_given, bool_or(side = 'received') AS has_received
      FROM shares GROUP BY user_id) members
  ) people, LATERAL (
    SELECT count(*) AS request_count, count(wait) AS filled_request_count,
      round(percentile_cont(0.5) WITHIN GROUP (ORDER BY extract(epoch FROM wait)) / 60)
        AS median_wait_minutes
    FROM (
      SELECT CASE WHEN status NOT IN ('open', 'cancelled') THEN accepted_at - created_at END AS wait
      FROM requests WHERE community_id = $1 AND ${buildInPeriodSql('created_at')}) waits
  ) posted`);

export const getImpactReport = async (
  { db, communityId }: CommunityScope,
  { from, to }: DateRange,
): Promise<ImpactReport> => {
  const [report] = await selectImpactReport(db, [communityId, from, to]);
  return requireFound(report);
};
