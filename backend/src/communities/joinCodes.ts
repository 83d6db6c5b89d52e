import { randomInt } from 'node:crypto';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@hourkin/domain/codes';
import type { EntityManager } from 'typeorm';
import type { UserContext } from '../context';
import { defineQuery } from '../db/query';
import type { RateLimit } from '../db/rateLimiter';
import { ApiError } from '../errors';
import type { Settings } from '../settings';
import { CommunityEntity, type CommunityRow } from './entities';

const WRONG_JOIN_CODE_LIMIT: RateLimit = {
  name: 'wrong_join_code',
  points: 20,
  durationSeconds: 3600,
};

export const generateUnusedJoinCode = async (db: EntityManager): Promise<string> => {
  const code = Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length)),
  ).join('');
  const isUsed = await db.existsBy(CommunityEntity, { join_code: code });
  return isUsed ? generateUnusedJoinCode(db) : code;
};

export const buildJoinUrl = (settings: Settings, code: string): string =>
  `${settings.PUBLIC_URL}/join/${code}`;

type InvitingCommunity = Pick<CommunityRow, 'id' | 'name' | 'description' | 'logo_key'>;

/** The lock orders a join entirely before or after a replacement of the code. */
const lockCommunityByCode = defineQuery<InvitingCommunity>(
  'SELECT id, name, description, logo_key FROM communities WHERE join_code = $1 FOR KEY SHARE',
);

/** Throws a 404 for an unknown `code`, and counts it against the caller's rate limit. */
export const findCommunityByCode = async (
  { db, userId, rateLimiter }: UserContext,
  code: string,
): Promise<InvitingCommunity> => {
  await rateLimiter.consume(WRONG_JOIN_CODE_LIMIT, userId);
  const [community] = await lockCommunityByCode(db, [code]);
  if (!community) throw new ApiError(404, 'code_not_found', { field: 'code' });
  await rateLimiter.refund(WRONG_JOIN_CODE_LIMIT, userId);
  return community;
};
