import type { accountRoutes } from '@hourkin/domain/api/account';
import type { User } from '@hourkin/domain/api/auth';
import type { RouteBody } from '@hourkin/domain/api/route';
import { lockCallerAccess } from '../auth/access';
import { consumeMailRateLimit, issueEmailCode, redeemEmailCode } from '../auth/emailCodes';
import { UserEntity } from '../auth/entities';
import { requireUnrevokedSession } from '../auth/sessions';
import { sendCodeMail } from '../auth/signInMail';
import { getUser } from '../auth/users';
import type { UserContext } from '../context';
import { isUniqueViolation } from '../db/errorCodes';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import { requireIdentityProof } from './identity';

const buildCodeScope = ({ userId }: UserContext, email: string) => ({
  email,
  purpose: `change-email:${userId}`,
});

export const requestEmailChange = async (
  context: UserContext,
  { email, ...proof }: RouteBody<typeof accountRoutes.requestEmailChange>,
): Promise<void> => {
  // Checked before the proof, so that a rejected address does not spend a mailed code.
  const existingUser = await context.db.findOneBy(UserEntity, { email });
  if (existingUser) {
    const isCaller = existingUser.id === context.userId;
    throw new ApiError(409, isCaller ? 'account_email_unchanged' : 'account_email_taken', {
      field: 'email',
    });
  }
  await requireIdentityProof(context, proof);
  await consumeMailRateLimit(context, email);

  const code = await issueEmailCode(context, buildCodeScope(context, email));
  await sendCodeMail(context, {
    email,
    code,
    language: context.language,
    template: 'change_email',
  });
};

const updateEmail = async (context: UserContext, email: string): Promise<User> => {
  const { db, userId } = context;
  await lockCallerAccess(context);
  await db.update(UserEntity, { id: userId }, { email, email_confirmed_at: new Date() });
  await requireUnrevokedSession(context);
  return getUser(context, userId);
};

/** Repeating a successful call changes nothing and returns the user again. */
export const confirmEmailChange = async (
  requestContext: UserContext,
  { email, code }: RouteBody<typeof accountRoutes.confirmEmailChange>,
): Promise<User> => {
  const user = await getUser(requestContext, requestContext.userId);
  if (user.email === email && user.email_confirmed) return user;

  await redeemEmailCode(requestContext, buildCodeScope(requestContext, email), code);
  try {
    return await runInTransaction(requestContext, (context) => updateEmail(context, email));
  } catch (error) {
    if (isUniqueViolation(error))
      throw new ApiError(409, 'account_email_taken', { field: 'email' });
    throw error;
  }
};
