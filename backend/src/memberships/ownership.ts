import { recordAdminAction } from '../communities/adminLog';
import { CommunityEntity, type MembershipRow } from '../communities/entities';
import { getCommunityRow } from '../communities/queries';
import type { CommunityScope, MemberContext } from '../context';
import { defineQuery } from '../db/query';
import { ApiError } from '../errors';
import { publishChange } from '../live/messages';
import { lockMembership, requireActive, saveRole } from './lockedMembership';

// The owner is always an active admin, so only the owner can be the last admin. owner_id changes
// only under FOR UPDATE on both memberships, so a lock on one membership fixes whether it owns.

/**
 * Selects who inherits community $1 from user $2: the longest-standing admin, else member.
 * 'admin' sorts before 'member'.
 */
export const SUCCESSOR_SQL = `
  SELECT user_id, role FROM memberships
  WHERE community_id = $1 AND user_id <> $2 AND status = 'active'
  ORDER BY role, joined_at, user_id LIMIT 1`;

type Successor = Pick<MembershipRow, 'user_id' | 'role'>;

const lockSuccessorRow = defineQuery<Successor>(`${SUCCESSOR_SQL} FOR UPDATE`);

export const lockSuccessor = async (
  { db, communityId }: CommunityScope,
  ownerId: string,
): Promise<Successor | undefined> => (await lockSuccessorRow(db, [communityId, ownerId]))[0];

export const isOwner = async (scope: CommunityScope, userId: string): Promise<boolean> =>
  (await getCommunityRow(scope)).owner_id === userId;

export const saveOwner = async (
  scope: CommunityScope,
  userId: string,
  actorId: string | null,
): Promise<void> => {
  await scope.db.update(CommunityEntity, { id: scope.communityId }, { owner_id: userId });
  await saveRole(scope, userId, 'admin', actorId);
  await publishChange(scope, 'community', scope.communityId);
};

/**
 * Runs before the locked member `userId` is demoted, is removed or leaves. The owner may do these
 * only to themselves, and only when another admin can inherit the community.
 */
export const releaseOwnership = async (context: MemberContext, userId: string): Promise<void> => {
  if (!(await isOwner(context, userId))) return;
  if (userId !== context.userId) throw new ApiError(403, 'owner_protected');

  const successor = await lockSuccessor(context, userId);
  if (successor?.role !== 'admin') throw new ApiError(409, 'last_admin');
  await saveOwner(context, successor.user_id, userId);
};

export const transferOwnership = async (
  context: MemberContext,
  userId: string,
): Promise<string> => {
  await lockMembership(context, context.userId);
  if (!(await isOwner(context, context.userId))) throw new ApiError(403, 'owner_required');
  if (userId === context.userId) return userId;

  requireActive(await lockMembership(context, userId));
  await saveOwner(context, userId, context.userId);
  await recordAdminAction(context, 'ownership_transferred', userId);
  return userId;
};
