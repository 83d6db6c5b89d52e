import type { Role } from '@hourkin/domain/api/communities';
import type { membershipRoutes } from '@hourkin/domain/api/memberships';
import type { RouteBody } from '@hourkin/domain/api/route';
import { In } from 'typeorm';
import { recordAdminAction } from '../communities/adminLog';
import type { MembershipRow } from '../communities/entities';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { NotificationEntity } from '../notifications/entities';
import { endMembership } from './exit';
import { lockMembership, requireActive, saveMembership, saveRole } from './lockedMembership';
import { releaseOwnership } from './ownership';

/** Removing a member who has already left bars them from rejoining. */
const removeMember = async (context: MemberContext, membership: MembershipRow): Promise<void> => {
  const { user_id, status, has_left } = membership;
  const isLeaving = user_id === context.userId;
  if (status === 'removed' && !has_left) return;

  if (has_left) {
    await saveMembership(context, user_id, { has_left: false });
  } else {
    await releaseOwnership(context, user_id);
    await endMembership(context, user_id, { hasLeft: isLeaving });
  }
  if (!isLeaving) await recordAdminAction(context, 'member_removed', user_id);
};

const restoreMember = async (context: MemberContext, membership: MembershipRow): Promise<void> => {
  if (membership.status === 'active') return;
  if (membership.has_left) throw new ApiError(409, 'member_has_left');
  await saveMembership(context, membership.user_id, { status: 'active' });
  await recordAdminAction(context, 'member_restored', membership.user_id);
};

const changeRole = async (context: MemberContext, userId: string, role: Role): Promise<void> => {
  if (role === 'member') {
    await releaseOwnership(context, userId);
    // These notices lead to subjects that only admins can open.
    await context.db.delete(NotificationEntity, {
      community_id: context.communityId,
      user_id: userId,
      kind: In(['report_received', 'event_proposed']),
    });
  }
  await saveRole(context, userId, role, context.userId);
  await recordAdminAction(context, role === 'admin' ? 'member_promoted' : 'member_demoted', userId);
};

/** A field that is sent with its stored value is not a change. Removal also ends an admin role. */
export const updateMember = async (
  context: MemberContext,
  userId: string,
  { role, status }: RouteBody<typeof membershipRoutes.updateMember>,
): Promise<string> => {
  const membership = await lockMembership(context, userId);
  if (role === 'admin') requireActive({ status: status ?? membership.status });

  if (status === 'removed') {
    await removeMember(context, membership);
  } else {
    if (status === 'active') await restoreMember(context, membership);
    if (role && role !== membership.role) await changeRole(context, userId, role);
  }
  return userId;
};
