import type { Achievement, AchievementClaim } from '@hourkin/domain/api/posts';
import { BADGE_RULES, type BadgeCode } from '@hourkin/domain/badges';
import type { ExchangeType } from '@hourkin/domain/ledger';
import { DURATION_STEP_MINUTES } from '@hourkin/domain/limits';
import { requireAdmin } from '../auth/access';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import { isActiveMember } from '../communities/queries';
import type { MemberContext } from '../context';
import { defineQuery } from '../db/query';
import { ApiError, requireFound } from '../errors';
import { BadgeEntity } from '../ledger/entities';
import { RequestEntity } from '../requests/entities';
import { getPartyIds } from '../requests/transitions';
import { requireVisible } from '../requests/visibility';
import type { AchievementFacts, PostRow } from './entities';

type AchievementSubject = Pick<PostRow, 'celebrated_id' | 'badge_code' | 'request_id'>;

const verifyBadgeClaim = async (
  context: MemberContext,
  code: BadgeCode,
  memberId: string,
): Promise<AchievementSubject> => {
  if (memberId !== context.userId) {
    requireAdmin(context);
    if (!(await isActiveMember(context, memberId))) throw new ApiError(404, 'member_not_found');
  }
  const badge = { community_id: context.communityId, user_id: memberId, code };
  if (!(await context.db.existsBy(BadgeEntity, badge))) {
    throw new ApiError(409, 'post_badge_not_earned');
  }
  return { celebrated_id: memberId, badge_code: code, request_id: null };
};

const verifyRequestClaim = async (
  { db, communityId, userId }: MemberContext,
  requestId: string,
): Promise<AchievementSubject> => {
  const request = await db.findOneBy(RequestEntity, { id: requestId, community_id: communityId });
  if (!request) throw new ApiError(404, 'post_request_not_found');
  requireVisible(request, userId);
  if (!getPartyIds(request).includes(userId)) throw new ApiError(403, 'post_party_required');
  if (request.status !== 'closed') throw new ApiError(409, 'post_request_not_closed');
  return { celebrated_id: request.volunteer_id, badge_code: null, request_id: requestId };
};

const verifyAchievementClaim = async (
  context: MemberContext,
  { badge_code, member_id, request_id }: AchievementClaim,
): Promise<AchievementSubject | null> => {
  if (badge_code) return verifyBadgeClaim(context, badge_code, member_id ?? context.userId);
  return request_id ? verifyRequestClaim(context, request_id) : null;
};

interface ExchangeSelection {
  exchange_type?: ExchangeType;
  /** Exchanges count, oldest first, until their sum reaches this. 1 selects only the first. */
  target_minutes: number;
}

const getExchangeSelection = (code: BadgeCode | null): ExchangeSelection => {
  if (code === null) return { target_minutes: 1 };
  const { metric, target } = BADGE_RULES[code];
  switch (metric) {
    case 'givenMinutes':
      return { target_minutes: target };
    case 'helpCount':
      return { exchange_type: 'request', target_minutes: 1 };
    case 'classCount':
      return { exchange_type: 'class', target_minutes: 1 };
    case 'fiveStarCount':
      return { target_minutes: 0 };
  }
};

/**
 * Each counted exchange adds at least one duration step, which bounds the credits to read.
 * OFFSET 0 keeps the filters out of `history`, so that it is read in index order.
 */
const selectFacts = defineQuery<AchievementFacts>(`
  WITH history AS (
    SELECT * FROM ledger_entries
    WHERE community_id = $1 AND user_id = $2 AND created_at >= coalesce(
      (SELECT min(created_at) FROM ledger_entries WHERE subject_id = $3), '-infinity')
    ORDER BY created_at, id OFFSET 0
  ), credits AS (
    SELECT id, subject_id, skill, worked_on, created_at, net.minutes
    FROM history, LATERAL (
      SELECT sum(minutes) AS minutes FROM ledger_entries
      WHERE subject_id = history.subject_id AND side = 'given') net
    WHERE side = 'given' AND reason <> 'correction' AND net.minutes > 0
      AND subject_id = coalesce($3, subject_id) AND subject_type = coalesce($4, subject_type)
    ORDER BY created_at, id LIMIT ceil($5::numeric / ${DURATION_STEP_MINUTES})
  ), exchanges AS (
    SELECT *, sum(minutes) OVER (ORDER BY created_at, id) AS running_minutes FROM credits
  ), counted AS (
    SELECT subject_id, skill, worked_on, minutes FROM exchanges WHERE running_minutes - minutes < $5
  )
  SELECT coalesce(sum(minutes), 0)::integer AS minutes, min(worked_on) AS first_worked_on,
    coalesce(
      (SELECT category FROM requests WHERE id = $3),
      CASE WHEN min(skill) = max(skill) THEN min(skill) END) AS skill,
    (SELECT count(DISTINCT user_id) FROM ledger_entries
      WHERE ref_id = ANY (ARRAY(SELECT subject_id FROM counted)) AND side = 'received'
    ) AS neighbour_count
  FROM counted`);

/**
 * Returns the posts columns for `claim`, or null when it names no achievement.
 * Throws unless the caller may post it.
 */
export const resolveAchievementClaim = async (context: MemberContext, claim: AchievementClaim) => {
  const subject = await verifyAchievementClaim(context, claim);
  if (!subject) return null;

  const { exchange_type, target_minutes } = getExchangeSelection(subject.badge_code);
  const [facts] = await selectFacts(context.db, [
    context.communityId,
    subject.celebrated_id,
    subject.request_id,
    exchange_type,
    target_minutes,
  ]);
  return { ...subject, achievement_facts: requireFound(facts) };
};

export type AchievementViewRow = Omit<Achievement, 'member' | 'is_member_deleted'> & {
  member: MemberSummaryRow;
};

/**
 * A SQL expression for the AchievementViewRow of the posts row `alias`. It overlays the stored
 * facts with the values that a ledger correction can change.
 */
export const buildAchievementSql = (alias: string): string => `
  CASE WHEN ${alias}.celebrated_id IS NOT NULL THEN ${alias}.achievement_facts || jsonb_build_object(
    'badge_code', ${alias}.badge_code,
    'is_own', ${alias}.celebrated_id = ${alias}.author_id,
    'member', ${buildMemberSummarySql(`${alias}.celebrated_id`)},
    'is_revoked', ${alias}.badge_code IS DISTINCT FROM (
      SELECT code FROM badges WHERE community_id = ${alias}.community_id
        AND user_id = ${alias}.celebrated_id AND code = ${alias}.badge_code),
    'minutes', coalesce(
      (SELECT to_jsonb(sum(minutes)) FROM ledger_entries
        WHERE subject_id = ${alias}.request_id AND side = 'given'),
      ${alias}.achievement_facts -> 'minutes')
  ) END`;

export const serializeAchievement = (
  context: MemberContext,
  row: AchievementViewRow,
): Achievement => ({
  ...row,
  member: serializeMember(context, row.member),
  is_member_deleted: row.member.display_name === null,
});

const selectPreview = defineQuery<{ achievement: AchievementViewRow }>(`
  SELECT ${buildAchievementSql('p')} AS achievement FROM jsonb_populate_record(NULL::posts, $1) p`);

export const previewAchievement = async (
  context: MemberContext,
  claim: AchievementClaim,
): Promise<Achievement> => {
  const columns = requireFound(await resolveAchievementClaim(context, claim));
  const [row] = await selectPreview(context.db, [
    { ...columns, community_id: context.communityId, author_id: context.userId },
  ]);
  return serializeAchievement(context, requireFound(row).achievement);
};
