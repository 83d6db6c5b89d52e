import type { BadgeMetrics } from '@hourkin/domain/badges';
import type { CommunityScope } from '../context';
import { defineQuery } from '../db/query';
import { requireFound } from '../errors';

/** The FROM clause for a member's reviews that count: published, and not entered by an admin. */
export const buildRatedReviewsSql = (communityIdSql: string, userIdSql: string): string => `
  FROM reviews rated
  WHERE rated.community_id = ${communityIdSql} AND rated.to_id = ${userIdSql}
    AND rated.is_published AND rated.entered_by IS NULL`;

/** A SQL expression for a member's mean stars, NULL without reviews. */
export const buildRatingSql = (communityIdSql: string, userIdSql: string): string =>
  `(SELECT avg(rated.stars)::float8 ${buildRatedReviewsSql(communityIdSql, userIdSql)})`;

/** A SQL expression for the clock minutes that a member has given in one skill. */
export const buildSkillMinutesSql = (
  communityIdSql: string,
  userIdSql: string,
  skillSql: string,
): string => `(
  SELECT coalesce(sum(given.clock_minutes), 0) FROM ledger_entries given
  WHERE given.community_id = ${communityIdSql} AND given.user_id = ${userIdSql}
    AND given.side = 'given' AND given.skill = ${skillSql})`;

/** The columns `given_minutes` and `received_minutes`, aggregated over ledger_entries rows. */
export const SIDE_TOTALS_SQL = `
  coalesce(sum(minutes) FILTER (WHERE side = 'given'), 0) AS given_minutes,
  coalesce(-sum(minutes) FILTER (WHERE side = 'received'), 0) AS received_minutes`;

/** A one-row subquery of a member's `given_minutes`, `received_minutes` and `balance_minutes`. */
export const buildWalletTotalsSql = (communityIdSql: string, userIdSql: string): string => `(
  SELECT ${SIDE_TOTALS_SQL}, coalesce(sum(minutes), 0) AS balance_minutes
  FROM ledger_entries WHERE community_id = ${communityIdSql} AND user_id = ${userIdSql})`;

const selectBadgeMetrics = defineQuery<BadgeMetrics>(`
  SELECT coalesce(sum(net_minutes), 0)::bigint AS "givenMinutes",
    count(*) FILTER (WHERE subject_type = 'request' AND net_minutes > 0) AS "helpCount",
    count(*) FILTER (WHERE subject_type = 'class' AND net_minutes > 0) AS "classCount",
    (SELECT count(*) ${buildRatedReviewsSql('$1', '$2')}
      AND rated.stars = 5
      AND (SELECT sum(minutes) FROM ledger_entries
        WHERE subject_id = rated.subject_id AND side = 'given') > 0
    ) AS "fiveStarCount"
  FROM (
    SELECT subject_type, sum(minutes) AS net_minutes FROM ledger_entries
    WHERE community_id = $1 AND user_id = $2 AND side = 'given'
    GROUP BY subject_id, subject_type
  ) exchanges`);

/** An exchange that was confirmed at, or corrected to, zero minutes counts toward no badge. */
export const getBadgeMetrics = async (
  { db, communityId }: CommunityScope,
  userId: string,
): Promise<BadgeMetrics> => {
  const [metrics] = await selectBadgeMetrics(db, [communityId, userId]);
  return requireFound(metrics);
};
