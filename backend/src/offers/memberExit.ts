import { getClassRole } from '@hourkin/domain/classRules';
import type { CommunityScope } from '../context';
import { defineQuery } from '../db/query';
import { markOfferCancelled } from './editing';
import { lockOffer } from './lockedOffer';
import { IS_UNHELD_SQL } from './queries';
import { releaseSeat } from './seats';

/** The FROM clause of member $2's seats in the unheld classes of community $1. */
export const UNHELD_SEATS_SQL = `class_seats
  WHERE member_id = $2 AND NOT attended
    AND (SELECT community_id = $1 AND ${IS_UNHELD_SQL} FROM class_offers o WHERE id = offer_id)`;

/** The FROM clause of the unheld classes that member $2 teaches in community $1. */
export const UNHELD_TAUGHT_OFFERS_SQL = `class_offers o
  WHERE teacher_id = $2 AND community_id = $1 AND ${IS_UNHELD_SQL}`;

/** The status is repeated, because PostgreSQL rechecks only the outer WHERE after a lock wait. */
const lockUnheldOfferIds = defineQuery<{ id: string }>(`
  SELECT id FROM class_offers o
  WHERE ${IS_UNHELD_SQL} AND id = ANY (ARRAY(
    SELECT id FROM ${UNHELD_TAUGHT_OFFERS_SQL} UNION SELECT offer_id FROM ${UNHELD_SEATS_SQL}))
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
