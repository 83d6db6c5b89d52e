import { randomUUID } from 'node:crypto';
import type { AdminAction } from '@hourkin/domain/adminActions';
import type { MemberContext } from '../context';
import { AdminLogEntryEntity } from './entities';

/** Stores only ids, so the log holds no text that an account deletion would have to erase. */
export const recordAdminAction = async (
  { db, communityId, userId }: MemberContext,
  action: AdminAction,
  subjectId: string,
): Promise<void> => {
  await db.insert(AdminLogEntryEntity, {
    id: randomUUID(),
    community_id: communityId,
    actor_id: userId,
    action,
    subject_id: subjectId,
  });
};
