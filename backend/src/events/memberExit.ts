import { deleteCommitteeMember } from '../committees/members';
import type { CommunityScope } from '../context';
import { defineQuery } from '../db/query';
import { publishChange } from '../live/messages';
import { EventEntity } from './entities';
import { resolveProposal } from './proposals';

const deleteUpcomingRsvps = defineQuery<{ event_id: string }>(`
  DELETE FROM rsvps r USING events e
  WHERE e.id = r.event_id AND e.community_id = $1 AND r.user_id = $2 AND e.ends_at > now()
  RETURNING r.event_id`);

const selectMemberCommittees = defineQuery<{ id: string }>(`
  SELECT c.id FROM committees c JOIN committee_members m ON m.committee_id = c.id
  WHERE c.community_id = $1 AND m.user_id = $2
  ORDER BY c.id FOR NO KEY UPDATE OF c`);

/** Frees a departing member's upcoming RSVPs, committee places and chairs, and open proposals. */
export const releaseMemberEvents = async (scope: CommunityScope, userId: string): Promise<void> => {
  const { db, communityId } = scope;

  for (const rsvp of await deleteUpcomingRsvps(db, [communityId, userId])) {
    await publishChange(scope, 'event', rsvp.event_id);
  }

  const proposals = await db.find(EventEntity, {
    where: { community_id: communityId, created_by: userId, status: 'proposed' },
    lock: { mode: 'for_no_key_update' },
  });
  for (const proposal of proposals) await resolveProposal(scope, proposal, 'withdrawn');

  for (const committee of await selectMemberCommittees(db, [communityId, userId])) {
    await deleteCommitteeMember(scope, committee.id, userId);
  }
};
