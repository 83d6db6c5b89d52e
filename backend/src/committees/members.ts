import { requireAdmin } from '../auth/access';
import { recordAdminAction } from '../communities/adminLog';
import { lockActiveMembership } from '../communities/queries';
import type { CommunityScope, MemberContext } from '../context';
import { publishChange } from '../live/messages';
import { notifyMembers } from '../notifications/delivery';
import { CommitteeEntity, CommitteeMemberEntity } from './entities';
import { lockCommittee } from './queries';

/** Requires the committee's lock. Returns false when `userId` is already a member. */
export const insertCommitteeMember = async (
  context: MemberContext,
  committeeId: string,
  userId: string,
): Promise<boolean> => {
  const memberKey = { committee_id: committeeId, user_id: userId };
  if (await context.db.existsBy(CommitteeMemberEntity, memberKey)) return false;

  await context.db.insert(CommitteeMemberEntity, memberKey);
  await notifyMembers(context, [userId], {
    kind: 'committee_joined',
    actorId: context.userId,
    subjectType: 'committee',
    subjectId: committeeId,
  });
  return true;
};

/** Also vacates the chair if `userId` holds it. Returns false when `userId` was not a member. */
export const deleteCommitteeMember = async (
  scope: CommunityScope,
  committeeId: string,
  userId: string,
): Promise<boolean> => {
  const memberKey = { committee_id: committeeId, user_id: userId };
  const { affected } = await scope.db.delete(CommitteeMemberEntity, memberKey);
  if (!affected) return false;

  await scope.db.update(CommitteeEntity, { id: committeeId, chair_id: userId }, { chair_id: null });
  await publishChange(scope, 'committee', committeeId);
  return true;
};

export const addCommitteeMember = async (
  context: MemberContext,
  committeeId: string,
  userId: string,
): Promise<void> => {
  await lockActiveMembership(context, userId, 'user_id');
  await lockCommittee(context, committeeId);
  if (!(await insertCommitteeMember(context, committeeId, userId))) return;

  await recordAdminAction(context, 'committee_updated', committeeId);
  await publishChange(context, 'committee', committeeId);
};

export const removeCommitteeMember = async (
  context: MemberContext,
  committeeId: string,
  userId: string,
): Promise<void> => {
  const isLeaving = userId === context.userId;
  if (!isLeaving) requireAdmin(context);

  await lockCommittee(context, committeeId);
  const wasMember = await deleteCommitteeMember(context, committeeId, userId);
  if (wasMember && !isLeaving) await recordAdminAction(context, 'committee_updated', committeeId);
};
