import type { Page } from '@hourkin/domain/api/common';
import type { MemberProfile, memberRoutes } from '@hourkin/domain/api/members';
import type { RouteQuery } from '@hourkin/domain/api/route';
import { LANGUAGES } from '@hourkin/domain/languages';
import { getSkillLevel, type Skill } from '@hourkin/domain/skills';
import { requireAdmin } from '../auth/access';
import { serializeMember, type MemberSummaryRow } from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { buildHasAllWordsSql } from '../db/search';
import { requireFound } from '../errors';
import { getTranslator } from '../i18n';
import { buildWalletTotalsSql } from '../ledger/totals';
import { buildNotBlockedSql } from '../moderation/blockChecks';

type ProfileRow = MemberSummaryRow &
  Omit<MemberProfile, 'display_name' | 'avatar_url' | 'email' | 'skills'> & {
    email: string | null;
    skills: { skill: Skill; minutes: number }[];
  };

/** A shorter search is taken for the start of a name: "pe" means Peter, not Pets. */
const SKILL_SEARCH_MIN_LENGTH = 4;
const SORT_NAME_SQL = 'u.display_name COLLATE "und-x-icu"';

const SKILL_LABELS_BY_LANGUAGE = new Map(
  LANGUAGES.map((language) => [
    language,
    getTranslator(language)('skills', { returnObjects: true }),
  ]),
);

/** Selects a ProfileRow for each row of `membershipsSql`. */
const buildProfilesSql = (membershipsSql: string): string => `
  SELECT u.id, u.display_name, u.avatar_key, u.email, u.bio, u.offered_skills,
    m.user_id, m.community_id, m.role, m.status, m.has_left, m.joined_at,
    totals.given_minutes, totals.balance_minutes,
    ratings.rating, coalesce(ratings.rating_count, 0) AS rating_count,
    u.id = (SELECT owner_id FROM communities WHERE id = $1) AS is_owner,
    NOT (${buildNotBlockedSql('$2', 'u.id')}) AS is_blocked,
    (SELECT coalesce(json_agg(badge ORDER BY earned_at, code), '[]') FROM (
      SELECT code, earned_at FROM badges WHERE community_id = $1 AND user_id = u.id
    ) badge) AS badges,
    (SELECT coalesce(json_agg(earned ORDER BY minutes DESC, skill), '[]') FROM (
      SELECT skill, clock_minutes AS minutes FROM ledger_skill_totals
      WHERE community_id = $1 AND user_id = u.id AND clock_minutes > 0
    ) earned) AS skills
  FROM ${membershipsSql} m
  JOIN users u ON u.id = m.user_id
  CROSS JOIN LATERAL ${buildWalletTotalsSql('$1', 'u.id')} totals
  LEFT JOIN rating_totals ratings ON ratings.community_id = $1 AND ratings.user_id = u.id`;

/** A SQL condition: user `u` offers, or has given time in, one of the skills of `skillsSql`. */
const buildHasSkillSql = (skillsSql: string): string => `(
  cardinality(${skillsSql}) > 0 AND (u.offered_skills && ${skillsSql} OR (
    SELECT max(clock_minutes) FROM ledger_skill_totals
    WHERE community_id = $1 AND user_id = u.id AND skill = ANY(${skillsSql})
  ) > 0))`;

const selectProfile = defineQuery<ProfileRow>(`
  ${buildProfilesSql('memberships')}
  WHERE m.community_id = $1 AND m.user_id = $3 AND (m.status = 'active' OR $4)`);

/** The skills whose label in `$6` starts with the search `$5`. */
const SEARCHED_SKILLS_SQL = `ARRAY(
  SELECT key FROM json_each_text($6)
  WHERE length($5) >= ${SKILL_SEARCH_MIN_LENGTH}
    AND starts_with(fold_text(value), (SELECT fold_text($5))))`;

const selectProfilePage = defineQuery<ProfileRow>(`
  WITH search AS (SELECT ${SEARCHED_SKILLS_SQL} AS skills), page AS (
    SELECT m.community_id, m.user_id, m.role, m.status, m.has_left, m.joined_at
    FROM memberships m JOIN users u ON u.id = m.user_id
    WHERE m.community_id = $1 AND m.status = $3 AND (${SORT_NAME_SQL}, u.id) > ($8, $9)
      AND ($7::text IS NULL OR m.role = $7)
      AND ($4::text IS NULL OR ${buildHasSkillSql('ARRAY[$4]')})
      AND ($5 = '' OR ${buildHasAllWordsSql('u.search_name', '$5')}
        OR ${buildHasSkillSql('(SELECT skills FROM search)::text[]')})
    ORDER BY ${SORT_NAME_SQL}, u.id LIMIT $10
  )
  ${buildProfilesSql('page')}
  ORDER BY ${SORT_NAME_SQL}, u.id`);

const serializeProfile = (context: MemberContext, row: ProfileRow): MemberProfile => {
  const { id, display_name, avatar_key, email, balance_minutes, ...publicFields } = row;
  const canSeePrivateFields = context.role === 'admin' || id === context.userId;
  return {
    ...publicFields,
    ...serializeMember(context, { id, display_name, avatar_key }),
    ...(canSeePrivateFields && { balance_minutes, email: email ?? undefined }),
    badges: row.badges.map(({ code, earned_at }) => ({
      code,
      earned_at: new Date(earned_at).toISOString(),
    })),
    skills: row.skills.map((skill) => ({ ...skill, level: getSkillLevel(skill.minutes) })),
  };
};

/** Throws a 404 for a removed member, unless the caller is an admin. */
export const getMemberProfile = async (
  context: MemberContext,
  userId: string,
): Promise<MemberProfile> => {
  const { db, communityId, role } = context;
  const [row] = await selectProfile(db, [communityId, context.userId, userId, role === 'admin']);
  return serializeProfile(context, requireFound(row));
};

/** A deleted account has no name and is in neither list. */
export const listMembers = async (
  context: MemberContext,
  { status, skill, search, role, ...pageQuery }: RouteQuery<typeof memberRoutes.listMembers>,
): Promise<Page<MemberProfile>> => {
  if (status === 'removed') requireAdmin(context);
  const skillLabels = SKILL_LABELS_BY_LANGUAGE.get(context.language);
  const filter = [context.communityId, context.userId, status, skill, search, skillLabels, role];

  const page = await loadPage(pageQuery, {
    order: 'textAscending',
    selectRows: (bounds) => selectProfilePage(context.db, [...filter, ...bounds]),
    getSortValue: (row) => row.display_name ?? '',
  });
  return mapPage(page, (row) => serializeProfile(context, row));
};
