import { In, IsNull } from 'typeorm';
import type { CommunityScope } from '../context';
import { applyCancellation, applyDecline, applyWithdrawal } from './assignment';
import { RequestEntity } from './entities';

/**
 * For a member who leaves or is removed: cancels their open and accepted requests, reopens those
 * that they accepted, and declines those addressed to them. Completed requests keep waiting for
 * their reviews. The caller holds FOR UPDATE on the membership row.
 */
export const releaseMemberRequests = async (
  scope: CommunityScope,
  userId: string,
): Promise<void> => {
  const community_id = scope.communityId;
  const requests = await scope.db.find(RequestEntity, {
    where: [
      { community_id, requester_id: userId, status: In(['open', 'accepted']) },
      { community_id, volunteer_id: userId, status: 'accepted' },
      { community_id, addressee_id: userId, status: 'open', declined_at: IsNull() },
    ],
    order: { id: 'ASC' },
    lock: { mode: 'pessimistic_write' },
  });

  for (const request of requests) {
    if (request.requester_id === userId) await applyCancellation(scope, request, userId);
    else if (request.volunteer_id === userId) await applyWithdrawal(scope, request, userId);
    else await applyDecline(scope, request, userId);
  }
};
