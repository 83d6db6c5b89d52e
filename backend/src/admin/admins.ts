import { MembershipEntity } from '../communities/entities';
import type { CommunityScope } from '../context';
import { publishChange } from '../live/messages';

export const listAdminIds = async ({ db, communityId }: CommunityScope): Promise<string[]> => {
  const memberships = await db.findBy(MembershipEntity, {
    community_id: communityId,
    role: 'admin',
    status: 'active',
  });
  return memberships.map((membership) => membership.user_id);
};

/** Announces a change to the reports or the attention list, to admins only. */
export const publishAttentionChange = async (scope: CommunityScope, id: string): Promise<void> =>
  publishChange(scope, 'report', id, await listAdminIds(scope));
