import { hash, randomBytes, randomUUID } from 'node:crypto';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@hourkin/domain/codes';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { MoreThan, type EntityManager } from 'typeorm';
import type { RequestContext, UserContext } from '../context';
import { ApiError } from '../errors';
import { closeStreams } from '../live/messages';
import { SessionEntity } from './entities';

export const SESSION_IDLE_TIMEOUT_DAYS = 90;
const TOKEN_BYTE_COUNT = 32;

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Returns the new session's token. Only its hash is stored. */
export const createSession = async (context: RequestContext, userId: string): Promise<string> => {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await context.db.insert(SessionEntity, {
    id: randomUUID(),
    user_id: userId,
    token_hash: hashToken(token),
    user_agent: context.userAgent,
  });
  return token;
};

export const touchSession = async (db: EntityManager, sessionId: string): Promise<void> => {
  await db.update(SessionEntity, { id: sessionId }, { last_used_at: new Date() });
};

/** Returns the caller's bearer token if it is a valid session of `userId`, otherwise null. */
export const findCallerToken = async (
  { db, bearerToken }: RequestContext,
  userId: string,
): Promise<string | null> => {
  if (!bearerToken) return null;
  const isValid = await db.existsBy(SessionEntity, {
    user_id: userId,
    token_hash: hashToken(bearerToken),
    last_used_at: MoreThan(subDays(new Date(), SESSION_IDLE_TIMEOUT_DAYS)),
  });
  return isValid ? bearerToken : null;
};

/** Call it after locking the user's row, which waits for a concurrent deletion or revocation. */
export const requireUnrevokedSession = async (context: UserContext): Promise<void> => {
  if (!(await findCallerToken(context, context.userId))) throw new ApiError(401, 'unauthenticated');
};

export const markCodeVerified = async (db: EntityManager, token: string): Promise<void> => {
  await db.update(
    SessionEntity,
    { token_hash: hashToken(token) },
    { code_verified_at: new Date() },
  );
};

export const hasRecentlyVerifiedCode = ({ db, sessionId }: UserContext): Promise<boolean> =>
  db.existsBy(SessionEntity, {
    id: sessionId,
    code_verified_at: MoreThan(subMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES)),
  });

export const revokeSession = async (
  db: EntityManager,
  userId: string,
  sessionId: string,
): Promise<void> => {
  await db.delete(SessionEntity, { id: sessionId, user_id: userId });
  await closeStreams(db, { userId, sessionId });
};

export const revokeAllSessions = async (
  db: EntityManager,
  userId: string,
  exceptSessionId?: string,
): Promise<void> => {
  for (const session of await db.findBy(SessionEntity, { user_id: userId })) {
    if (session.id !== exceptSessionId) await revokeSession(db, userId, session.id);
  }
};
