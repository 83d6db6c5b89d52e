import type { IdentityProof } from '@hourkin/domain/api/account';
import type { EntityManager } from 'typeorm';
import { UserEntity } from '../auth/entities';
import { findCallerToken, revokeAllSessions } from '../auth/sessions';
import { CommunityEntity, MembershipEntity } from '../communities/entities';
import { generateUnusedJoinCode } from '../communities/joinCodes';
import type { UserContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import { publishChange } from '../live/messages';
import { deleteUpload, deleteUserUploads } from '../media/deletion';
import { leaveAllCommunities } from '../memberships/exit';
import { eraseUserData } from './erasure';
import { requireIdentityProof } from './identity';

/** Ends every membership. A community with no member left is closed by replacing its code. */
const endMemberships = async (db: EntityManager, userId: string): Promise<void> => {
  // The lock makes a concurrent join either precede the choice of a successor or fail.
  await db.find(CommunityEntity, {
    where: { owner_id: userId },
    order: { id: 'ASC' },
    lock: { mode: 'pessimistic_write' },
  });
  await leaveAllCommunities(db, userId);

  for (const { id, logo_key } of await db.findBy(CommunityEntity, { owner_id: userId })) {
    const join_code = await generateUnusedJoinCode(db);
    await db.update(CommunityEntity, { id }, { join_code, description: '', logo_key: null });
    if (logo_key) await deleteUpload(db, logo_key);
  }
};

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
    // The lock waited for any concurrent deletion or revocation of this session.
    if (!(await findCallerToken(context, userId))) throw new ApiError(401, 'unauthenticated');

    await endMemberships(db, userId);
    await deleteUserUploads(context, userId);
    await eraseUserData(db, user);
    await revokeAllSessions(db, userId);
    await publishErasure(db, userId);
  });
};
