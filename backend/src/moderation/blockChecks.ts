import type { EntityManager } from 'typeorm';
import { UserBlockEntity } from './entities';

export const hasBlocked = (
  db: EntityManager,
  blockerId: string,
  blockedId: string,
): Promise<boolean> =>
  db.existsBy(UserBlockEntity, { blocker_id: blockerId, blocked_id: blockedId });

/** A SQL condition that is true unless `blockerIdSql` has blocked `blockedIdSql`. */
export const buildNotBlockedSql = (blockerIdSql: string, blockedIdSql: string): string =>
  `${blockedIdSql} NOT IN (SELECT blocked_id FROM user_blocks WHERE blocker_id = ${blockerIdSql})`;
