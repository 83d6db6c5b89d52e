import type { Page, PageQuery } from '@hourkin/domain/api/common';
import type { Community, Invitation } from '@hourkin/domain/api/communities';
import type { CommunityScope, UserContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { ApiError, requireFound } from '../errors';
import { signAvatarUrl } from '../media/fileUrls';
import { CommunityEntity, MembershipEntity, type CommunityRow } from './entities';
import { buildJoinUrl, findCommunityByCode } from './joinCodes';

type CommunityViewRow = Omit<Community, 'logo_url' | 'join_url'> &
  Pick<CommunityRow, 'logo_key' | 'join_code'>;

const SELECT_COMMUNITIES = `
  SELECT c.id, c.name, c.description, c.logo_key, c.join_code, c.time_zone, c.currency,
    c.created_by, c.owner_id, c.created_at, m.role, m.joined_at,
    (SELECT member_count FROM member_counts WHERE community_id = c.id) AS member_count
  FROM memberships m JOIN communities c ON c.id = m.community_id
  WHERE m.user_id = $1 AND m.status = 'active'`;

const selectCommunity = defineQuery<CommunityViewRow>(`${SELECT_COMMUNITIES} AND c.id = $2`);

const selectCommunityPage = defineQuery<CommunityViewRow>(`
  ${SELECT_COMMUNITIES} AND (m.joined_at, c.id) > ($2, $3)
  ORDER BY m.joined_at, c.id LIMIT $4`);

const serializeCommunity = (
  { settings }: UserContext,
  { logo_key, join_code, ...community }: CommunityViewRow,
): Community => ({
  ...community,
  logo_url: signAvatarUrl(settings, logo_key),
  ...(community.role === 'admin' && { join_code, join_url: buildJoinUrl(settings, join_code) }),
});

export const getCommunity = async (
  context: UserContext,
  communityId: string,
): Promise<Community> => {
  const [row] = await selectCommunity(context.db, [context.userId, communityId]);
  return serializeCommunity(context, requireFound(row));
};

export const listCommunities = async (
  context: UserContext,
  query: PageQuery,
): Promise<Page<Community>> => {
  const page = await loadPage(query, {
    order: 'timeAscending',
    selectRows: (bounds) => selectCommunityPage(context.db, [context.userId, ...bounds]),
    getSortValue: (row) => row.joined_at,
  });
  return mapPage(page, (row) => serializeCommunity(context, row));
};

export const getCommunityRow = ({ db, communityId }: CommunityScope): Promise<CommunityRow> =>
  db.findOneByOrFail(CommunityEntity, { id: communityId });

export const isActiveMember = (
  { db, communityId }: CommunityScope,
  userId: string,
): Promise<boolean> =>
  db.existsBy(MembershipEntity, { community_id: communityId, user_id: userId, status: 'active' });

const selectMemberCount = defineQuery<{ member_count: number }>(
  'SELECT member_count FROM member_counts WHERE community_id = $1',
);

export const getInvitation = async (context: UserContext, code: string): Promise<Invitation> => {
  const { db, settings, userId } = context;
  const { id, name, description, logo_key } = await findCommunityByCode(context, code);
  const [counts] = await selectMemberCount(db, [id]);
  return {
    id,
    name,
    description,
    logo_url: signAvatarUrl(settings, logo_key),
    member_count: requireFound(counts).member_count,
    is_member: await isActiveMember({ db, communityId: id }, userId),
  };
};

export const listAdminIds = async ({ db, communityId }: CommunityScope): Promise<string[]> => {
  const memberships = await db.findBy(MembershipEntity, {
    community_id: communityId,
    role: 'admin',
    status: 'active',
  });
  return memberships.map((membership) => membership.user_id);
};

/** Throws a 400 for `field` unless `userId` is active. The lock delays their removal. */
export const lockActiveMembership = async (
  { db, communityId }: CommunityScope,
  userId: string,
  field: string,
): Promise<void> => {
  const membership = await db.findOne(MembershipEntity, {
    where: { community_id: communityId, user_id: userId, status: 'active' },
    lock: { mode: 'for_key_share' },
  });
  if (!membership) throw new ApiError(400, 'member_not_found', { field });
};
