import { BADGE_RULES, type BadgeMetrics } from '@hourkin/domain/badges';
import type { ExchangeType } from '@hourkin/domain/ledger';
import type { CommunityScope } from '../context';
import { defineQuery } from '../db/query';
import { requireFound } from '../errors';

/** A SQL expression for a member's mean stars, NULL without reviews. */
export const buildRatingSql = (communityIdSql: string, userIdSql: string): string => `(
  SELECT rating FROM rating_totals total
  WHERE total.community_id = ${communityIdSql} AND total.user_id = ${userIdSql})`;

/** A SQL expression for the clock minutes that a member has given in one skill. */
export const buildSkillMinutesSql = (
  communityIdSql: string,
  userIdSql: string,
  skillSql: string,
): string => `coalesce((
  SELECT clock_minutes FROM ledger_skill_totals total
  WHERE total.community_id = ${communityIdSql} AND total.user_id = ${userIdSql}
    AND total.skill = ${skillSql}), 0)`;

/** A one-row subquery of a member's `given_minutes`, `received_minutes` and `balance_minutes`. */
export const buildWalletTotalsSql = (communityIdSql: string, userIdSql: string): string => `(
  SELECT coalesce(given_minutes, 0) AS given_minutes,
    coalesce(received_minutes, 0) AS received_minutes,
    coalesce(given_minutes - received_minutes, 0) AS balance_minutes
  FROM (SELECT) one_row LEFT JOIN ledger_totals total
    ON total.community_id = ${communityIdSql} AND total.user_id = ${userIdSql})`;

/**
 * Counts the rows of `fromSql`, aliased `counted`, up to the highest target for `metric`. An
 * exchange that was confirmed at, or corrected to, zero minutes counts toward no badge.
 */
const buildBadgeCountSql = (metric: keyof BadgeMetrics, fromSql: string): string => {
  const rules = Object.values(BADGE_RULES).filter((rule) => rule.metric === metric);
  return `'${metric}', (SELECT count(*) FROM (
    SELECT ${fromSql} AND (
      SELECT sum(minutes) FROM ledger_entries
      WHERE subject_id = counted.subject_id AND side = 'given') > 0
    LIMIT ${Math.max(...rules.map((rule) => rule.target))}) limited)`;
};

const buildCreditsSql = (type: ExchangeType): string => `
  FROM ledger_entries counted
  WHERE community_id = $1 AND user_id = $2 AND side = 'given' AND subject_type = '${type}'
    AND reason <> 'correction'`;

const FIVE_STAR_REVIEWS_SQL = `
  FROM reviews counted WHERE community_id = $1 AND to_id = $2 AND is_rated AND stars = 5`;

/** A SQL expression for the BadgeMetrics of user `$2` in community `$1`. */
export const BADGE_METRICS_SQL = `json_build_object(
  'givenMinutes', (SELECT given_minutes FROM ${buildWalletTotalsSql('$1', '$2')} totals),
  ${buildBadgeCountSql('helpCount', buildCreditsSql('request'))},
  ${buildBadgeCountSql('classCount', buildCreditsSql('class'))},
  ${buildBadgeCountSql('fiveStarCount', FIVE_STAR_REVIEWS_SQL)})`;

const selectBadgeMetrics = defineQuery<{ metrics: BadgeMetrics }>(
  `SELECT ${BADGE_METRICS_SQL} AS metrics`,
);

export const getBadgeMetrics = async (
  { db, communityId }: CommunityScope,
  userId: string,
): Promise<BadgeMetrics> => {
  const [row] = await selectBadgeMetrics(db, [communityId, userId]);
  return requireFound(row).metrics;
};
