import type { Role } from '@hourkin/domain/api/communities';
import { IsNull } from 'typeorm';
import { UserEntity } from '../auth/entities';
import { MembershipEntity, type MembershipRow } from '../communities/entities';
import type { CommunityScope } from '../context';
import { ApiError } from '../errors';
import { publishChange } from '../live/messages';
import { notifyMembers } from '../notifications/delivery';

/**
 * Waits for the member's writes in progress and blocks new ones (see lockCallerAccess). Two admins
 * who target each other deadlock; the victim runs again and finds that it is no longer an admin.
 */
export const lockMembership = async (
  { db, communityId }: CommunityScope,
  userId: string,
): Promise<MembershipRow> => {
  const membership = await db.findOne(MembershipEntity, {
    where: { community_id: communityId, user_id: userId },
    lock: { mode: 'pessimistic_write' },
  });
  const hasAccount = await db.existsBy(UserEntity, { id: userId, deleted_at: IsNull() });
  if (!membership || !hasAccount) throw new ApiError(404, 'member_not_found');
  return membership;
};

export const requireActive = ({ status }: Pick<MembershipRow, 'status'>): void => {
  if (status !== 'active') throw new ApiError(409, 'member_not_active');
};

/** Writes `columns` and announces the change to the community. */
export const saveMembership = async (
  scope: CommunityScope,
  userId: string,
  columns: Partial<MembershipRow>,
): Promise<void> => {
  const membershipKey = { community_id: scope.communityId, user_id: userId };
  await scope.db.update(MembershipEntity, membershipKey, columns);
  await publishChange(scope, 'member', userId);
};

export const saveRole = async (
  scope: CommunityScope,
  userId: string,
  role: Role,
  actorId: string | null,
): Promise<void> => {
  await saveMembership(scope, userId, { role });
  await notifyMembers(scope, [userId], {
    kind: 'role_changed',
    actorId,
    subjectType: 'member',
    subjectId: userId,
  });
};
