import { listEarnedBadges } from '@hourkin/domain/badges';
import type { CommunityScope } from '../context';
import { defineQuery } from '../db/query';
import { publishChange } from '../live/messages';
import { notifyMembers } from '../notifications/delivery';
import { NotificationEntity } from '../notifications/entities';
import { BadgeEntity } from './entities';
import { getBadgeMetrics } from './totals';

/** Sorted order prevents a deadlock between transactions that involve the same members. */
const lockMemberships = defineQuery(`
  SELECT FROM memberships WHERE community_id = $1 AND user_id = ANY($2)
  ORDER BY user_id FOR NO KEY UPDATE`);

const syncMemberBadges = async (scope: CommunityScope, userId: string): Promise<void> => {
  const memberKey = { community_id: scope.communityId, user_id: userId };
  const earnedCodes = listEarnedBadges(await getBadgeMetrics(scope, userId));
  const storedCodes = (await scope.db.findBy(BadgeEntity, memberKey)).map((badge) => badge.code);

  for (const code of storedCodes) {
    if (earnedCodes.includes(code)) continue;
    await scope.db.delete(BadgeEntity, { ...memberKey, code });
    await scope.db.delete(NotificationEntity, { ...memberKey, badge_code: code });
  }
  for (const code of earnedCodes) {
    if (storedCodes.includes(code)) continue;
    await scope.db.insert(BadgeEntity, { ...memberKey, code });
    await notifyMembers(scope, [userId], {
      kind: 'badge_earned',
      actorId: null,
      subjectType: 'member',
      subjectId: userId,
      badgeCode: code,
    });
  }
};

/**
 * Awards and revokes badges so that they match the members' totals. The lock makes the later of
 * two concurrent transactions see the earlier one's rows, so a threshold is never missed.
 */
export const syncBadges = async (
  scope: CommunityScope,
  userIds: readonly string[],
): Promise<void> => {
  await lockMemberships(scope.db, [scope.communityId, userIds]);
  for (const userId of userIds) await syncMemberBadges(scope, userId);
  await publishChange(scope, 'wallet', scope.communityId, userIds);
};
