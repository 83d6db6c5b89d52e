import { In } from 'typeorm';
import type { CommunityScope } from '../context';
import { defineQuery } from '../db/query';
import { applyCancellation, applyDecline, applyWithdrawal } from './assignment';
import { RequestEntity } from './entities';

/** The statuses are literals, so that the plan can use the partial indexes. */
const lockUnfinishedRequestIds = defineQuery<{ id: string }>(`
  SELECT id FROM requests
  WHERE community_id = $1 AND (
    (requester_id = $2 AND status IN ('open', 'accepted'))
    OR (volunteer_id = $2 AND status = 'accepted')
    OR (addressee_id = $2 AND status = 'open' AND declined_at IS NULL))
  ORDER BY id FOR UPDATE`);

/**
 * For a member who leaves or is removed: cancels their open and accepted requests, reopens those
 * that they accepted, and declines those addressed to them. Completed requests keep waiting for
 * their reviews. The caller holds FOR UPDATE on the membership row.
 */
export const releaseMemberRequests = async (
  scope: CommunityScope,
  userId: string,
): Promise<void> => {
  const rows = await lockUnfinishedRequestIds(scope.db, [scope.communityId, userId]);
  const requests = await scope.db.find(RequestEntity, {
    where: { id: In(rows.map((row) => row.id)) },
    order: { id: 'ASC' },
  });

  for (const request of requests) {
    if (request.requester_id === userId) await applyCancellation(scope, request, userId);
    else if (request.volunteer_id === userId) await applyWithdrawal(scope, request, userId);
    else await applyDecline(scope, request, userId);
  }
};
