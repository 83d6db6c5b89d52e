import { getClassRole } from '@hourkin/domain/classRules';
import type { CommunityScope } from '../context';
import { defineQuery } from '../db/query';
import { markOfferCancelled } from './editing';
import { lockOffer } from './lockedOffer';
import { releaseSeat } from './seats';

const lockUnheldOfferIds = defineQuery<{ id: string }>(`
  SELECT id FROM class_offers
  WHERE community_id = $1 AND status IN ('open', 'full')
    AND (teacher_id = $2 OR (SELECT true FROM class_seats WHERE offer_id = id AND member_id = $2))
  ORDER BY id FOR UPDATE`);

/**
 * For a member who leaves or is removed: cancels their unheld classes and frees their seats in
 * other unheld classes. A held class still settles at its first review. The caller holds
 * FOR UPDATE on the membership row.
 */
export const releaseMemberOffers = async (scope: CommunityScope, userId: string): Promise<void> => {
  for (const { id } of await lockUnheldOfferIds(scope.db, [scope.communityId, userId])) {
    const offer = await lockOffer(scope, id);
    if (getClassRole(offer, userId) === 'teacher') await markOfferCancelled(scope, offer);
    else await releaseSeat(scope, offer, userId);
  }
};
