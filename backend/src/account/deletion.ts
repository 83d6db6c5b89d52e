import type { IdentityProof } from '@hourkin/domain/api/account';
import type { EntityManager } from 'typeorm';
import { UserEntity } from '../auth/entities';
import { requireUnrevokedSession, revokeAllSessions } from '../auth/sessions';
import { MembershipEntity } from '../communities/entities';
import type { UserContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { publishChange } from '../live/messages';
import { deleteUserUploads } from '../media/deletion';
import { leaveAllCommunities } from '../memberships/exit';
import { eraseUserData } from './erasure';
import { requireIdentityProof } from './identity';

/** Makes other members refetch the lists that showed the user's name or text. */
const publishErasure = async (db: EntityManager, userId: string): Promise<void> => {
  for (const { community_id } of await db.findBy(MembershipEntity, { user_id: userId })) {
    await publishChange({ db, communityId: community_id }, 'member', userId);
  }
};

export const deleteAccount = async (
  requestContext: UserContext,
  proof: IdentityProof,
): Promise<void> => {
  await requireIdentityProof(requestContext, proof);

  await runInTransaction(requestContext, async (context) => {
    const { db, userId } = context;
    const user = await db.findOneOrFail(UserEntity, {
      where: { id: userId },
      lock: { mode: 'pessimistic_write' },
    });
    await requireUnrevokedSession(context);

    await leaveAllCommunities(db, userId);
    await deleteUserUploads(context, userId);
    await eraseUserData(db, user);
    await revokeAllSessions(db, userId);
    await publishErasure(db, userId);
  });
};
