import { randomUUID } from 'node:crypto';
import type { communityRoutes } from '@hourkin/domain/api/communities';
import type { RouteBody } from '@hourkin/domain/api/route';
import type { MemberContext, UserContext } from '../context';
import { ApiError } from '../errors';
import { publishChange } from '../live/messages';
import { recordAdminAction } from './adminLog';
import { CommunityEntity, MembershipEntity } from './entities';
import { findCommunityByCode, generateUnusedJoinCode } from './joinCodes';

export const createCommunity = async (
  { db, userId }: UserContext,
  details: RouteBody<typeof communityRoutes.createCommunity>,
): Promise<string> => {
  const communityId = randomUUID();
  await db.insert(CommunityEntity, {
    ...details,
    id: communityId,
    join_code: await generateUnusedJoinCode(db),
    created_by: userId,
    owner_id: userId,
  });
  await db.insert(MembershipEntity, { community_id: communityId, user_id: userId, role: 'admin' });
  return communityId;
};

export const joinCommunity = async (context: UserContext, code: string): Promise<string> => {
  const { db, userId } = context;
  const community = await findCommunityByCode(context, code);

  const membershipKey = { community_id: community.id, user_id: userId };
  await db
    .createQueryBuilder()
    .insert()
    .into(MembershipEntity)
    .values(membershipKey)
    .orIgnore()
    .execute();

  const membership = await db.findOneOrFail(MembershipEntity, {
    where: membershipKey,
    lock: { mode: 'for_no_key_update' },
  });
  if (membership.status === 'removed') {
    if (!membership.has_left) throw new ApiError(403, 'member_removed', { field: 'code' });
    await db.update(MembershipEntity, membershipKey, {
      status: 'active',
      role: 'member',
      has_left: false,
    });
  }

  await publishChange({ db, communityId: community.id }, 'member', userId);
  return community.id;
};

export const updateCommunity = async (
  context: MemberContext,
  changes: RouteBody<typeof communityRoutes.updateCommunity>,
): Promise<void> => {
  const { db, communityId } = context;
  await db.save(CommunityEntity, { id: communityId, ...changes });
  await recordAdminAction(context, 'community_updated', communityId);
  await publishChange(context, 'community', communityId);
};

export const regenerateJoinCode = async (context: MemberContext): Promise<void> => {
  const { db, communityId } = context;
  await db.update(
    CommunityEntity,
    { id: communityId },
    { join_code: await generateUnusedJoinCode(db) },
  );
  await recordAdminAction(context, 'code_regenerated', communityId);
  await publishChange(context, 'community', communityId);
};
