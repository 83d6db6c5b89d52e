import type { authRoutes } from '@hourkin/domain/api/auth';
import type { RouteBody } from '@hourkin/domain/api/route';
import type { UserContext } from '../context';
import { ApiError, requireFound } from '../errors';
import { SessionEntity, UserEntity } from './entities';
import { hashPassword, verifyPassword } from './passwords';
import { hasRecentlyVerifiedCode, requireUnrevokedSession, revokeAllSessions } from './sessions';

/** Throws a 400 on `field` unless `password` is the caller's current password. */
export const requireCurrentPassword = async (
  context: UserContext,
  password: string,
  field: string,
): Promise<void> => {
  const user = await context.db.findOneByOrFail(UserEntity, { id: context.userId });
  const credentials = { email: requireFound(user.email), password };
  if (!(await verifyPassword(context, credentials, user.password_hash))) {
    throw new ApiError(400, 'wrong_password', { field });
  }
};

export const changePassword = async (
  context: UserContext,
  { current_password, password }: RouteBody<typeof authRoutes.changePassword>,
): Promise<void> => {
  const { db, userId, sessionId } = context;
  if (!(await hasRecentlyVerifiedCode(context))) {
    if (current_password === undefined) {
      throw new ApiError(400, 'password_or_code_required', { field: 'current_password' });
    }
    await requireCurrentPassword(context, current_password, 'current_password');
  }
  await db.update(UserEntity, { id: userId }, { password_hash: await hashPassword(password) });

  await requireUnrevokedSession(context);
  await revokeAllSessions(db, userId, sessionId);
  await db.update(SessionEntity, { id: sessionId }, { code_verified_at: null });
};
