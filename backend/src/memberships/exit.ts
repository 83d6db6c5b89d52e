import type { EntityManager } from 'typeorm';
import { closeCommunity } from '../communities/closure';
import { CommunityEntity, MembershipEntity } from '../communities/entities';
import type { CommunityScope, MemberContext } from '../context';
import { releaseMemberEvents } from '../events/memberExit';
import { closeStreams } from '../live/messages';
import { NotificationEntity } from '../notifications/entities';
import { releaseMemberOffers } from '../offers/memberExit';
import { releaseMemberRequests } from '../requests/memberExit';
import { lockMembership, saveMembership } from './lockedMembership';
import { isOwner, lockSuccessor, releaseOwnership, saveOwner } from './ownership';

/** Ends a locked, active membership and releases the member's work. Their ledger rows remain. */
export const endMembership = async (
  scope: CommunityScope,
  userId: string,
  { hasLeft }: { hasLeft: boolean },
): Promise<void> => {
  const { db, communityId } = scope;
  await saveMembership(scope, userId, { status: 'removed', role: 'member', has_left: hasLeft });
  await closeStreams(db, { userId, communityId });
  await releaseMemberRequests(scope, userId);
  await releaseMemberOffers(scope, userId);
  await releaseMemberEvents(scope, userId);
  await db.delete(NotificationEntity, { community_id: communityId, user_id: userId });
};

/** Makes a concurrent join either precede the choice of a successor or see the replaced code. */
const lockOwnedCommunities = (db: EntityManager, where: { owner_id: string; id?: string }) =>
  db.find(CommunityEntity, { where, order: { id: 'ASC' }, lock: { mode: 'pessimistic_write' } });

/** The last admin is refused while other members remain. The only member closes the community. */
export const leaveCommunity = async (context: MemberContext): Promise<void> => {
  const { db, communityId, userId } = context;
  await lockMembership(context, userId);
  const ownedCommunities = await lockOwnedCommunities(db, { id: communityId, owner_id: userId });
  const isOnlyMember = ownedCommunities.length > 0 && !(await lockSuccessor(context, userId));

  if (isOnlyMember) await closeCommunity(context);
  else await releaseOwnership(context, userId);
  await endMembership(context, userId, { hasLeft: true });
};

/**
 * For account deletion, inside its transaction. It is never refused: a community that the user
 * owns passes to its longest-standing admin, or else to its longest-standing member.
 */
export const leaveAllCommunities = async (db: EntityManager, userId: string): Promise<void> => {
  await lockOwnedCommunities(db, { owner_id: userId });
  // Removed memberships are locked too, so that none is restored during the deletion.
  const memberships = await db.find(MembershipEntity, {
    where: { user_id: userId },
    order: { community_id: 'ASC' },
    lock: { mode: 'pessimistic_write' },
  });

  for (const { community_id } of memberships.filter(({ status }) => status === 'active')) {
    const scope = { db, communityId: community_id };
    if (await isOwner(scope, userId)) {
      const successor = await lockSuccessor(scope, userId);
      if (successor) await saveOwner(scope, successor.user_id, null);
      else await closeCommunity(scope);
    }
    await endMembership(scope, userId, { hasLeft: true });
  }
};
