import { randomUUID } from 'node:crypto';
import type { committeeRoutes } from '@hourkin/domain/api/committees';
import type { RouteBody } from '@hourkin/domain/api/route';
import { recordAdminAction } from '../communities/adminLog';
import { lockActiveMembership } from '../communities/queries';
import type { MemberContext } from '../context';
import { isUniqueViolation } from '../db/errorCodes';
import { ApiError } from '../errors';
import { publishChange } from '../live/messages';
import { CommitteeEntity } from './entities';
import { insertCommitteeMember } from './members';
import { lockCommittee } from './queries';

const rethrowDuplicateName = (error: unknown): never => {
  throw isUniqueViolation(error)
    ? new ApiError(409, 'committee_name_taken', { field: 'name' })
    : error;
};

export const createCommittee = async (context: MemberContext, name: string): Promise<string> => {
  const committeeId = randomUUID();
  await context.db
    .insert(CommitteeEntity, { id: committeeId, community_id: context.communityId, name })
    .catch(rethrowDuplicateName);
  await recordAdminAction(context, 'committee_created', committeeId);
  await publishChange(context, 'committee', committeeId);
  return committeeId;
};

export const updateCommittee = async (
  context: MemberContext,
  committeeId: string,
  changes: RouteBody<typeof committeeRoutes.updateCommittee>,
): Promise<void> => {
  if (changes.chair_id) await lockActiveMembership(context, changes.chair_id, 'chair_id');
  const committee = await lockCommittee(context, committeeId);
  const { name, chair_id } = { ...committee, ...changes };
  if (name === committee.name && chair_id === committee.chair_id) return;

  if (chair_id) await insertCommitteeMember(context, committeeId, chair_id);
  await context.db
    .update(CommitteeEntity, committeeId, { name, chair_id })
    .catch(rethrowDuplicateName);
  await recordAdminAction(context, 'committee_updated', committeeId);
  await publishChange(context, 'committee', committeeId);
};

/** The foreign keys of events and posts are ON DELETE SET NULL, so both are kept. */
export const deleteCommittee = async (
  context: MemberContext,
  committeeId: string,
): Promise<void> => {
  await lockCommittee(context, committeeId);
  await context.db.delete(CommitteeEntity, committeeId);
  await recordAdminAction(context, 'committee_deleted', committeeId);
  await publishChange(context, 'committee', committeeId);
};
