import type { PageQuery } from '@hourkin/domain/api/common';
import { MembershipEntity } from '../communities/entities';
import { serializeMember, type MemberSummaryRow } from '../communities/memberSummary';
import type { MemberContext, UserContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { ApiError } from '../errors';
import { UserBlockEntity } from './entities';

const selectBlockedPage = defineQuery<MemberSummaryRow & { blocked_at: string }>(`
  SELECT u.id, u.display_name, u.avatar_key, b.created_at AS blocked_at
  FROM user_blocks b JOIN users u ON u.id = b.blocked_id
  WHERE b.blocker_id = $1 AND u.deleted_at IS NULL AND (b.created_at, u.id) < ($2, $3)
  ORDER BY b.created_at DESC, u.id DESC LIMIT $4`);

/** A removed member can be blocked too, because their posts remain in the feed. */
export const blockMember = async (
  { db, communityId, userId }: MemberContext,
  blockedId: string,
): Promise<void> => {
  if (blockedId === userId) throw new ApiError(403, 'block_self');
  const membershipKey = { community_id: communityId, user_id: blockedId };
  if (!(await db.existsBy(MembershipEntity, membershipKey))) {
    throw new ApiError(404, 'member_not_found');
  }
  await db
    .createQueryBuilder()
    .insert()
    .into(UserBlockEntity)
    .values({ blocker_id: userId, blocked_id: blockedId })
    .orIgnore()
    .execute();
};

export const unblockMember = async (
  { db, userId }: UserContext,
  blockedId: string,
): Promise<void> => {
  await db.delete(UserBlockEntity, { blocker_id: userId, blocked_id: blockedId });
};

export const listBlockedMembers = async (context: UserContext, query: PageQuery) => {
  const page = await loadPage(query, {
    order: 'timeDescending',
    selectRows: (bounds) => selectBlockedPage(context.db, [context.userId, ...bounds]),
    getSortValue: (row) => row.blocked_at,
  });
  return mapPage(page, (row) => ({ ...serializeMember(context, row), blocked_at: row.blocked_at }));
};
