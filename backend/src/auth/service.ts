import { randomUUID } from 'node:crypto';
import type { authRoutes, SignInResult } from '@hourkin/domain/api/auth';
import type { RouteBody } from '@hourkin/domain/api/route';
import type { EntityManager } from 'typeorm';
import type { RequestContext } from '../context';
import type { RateLimit } from '../db/rateLimiter';
import { runInTransaction } from '../db/transaction';
import { ApiError, requireFound } from '../errors';
import { consumeMailRateLimit, redeemEmailCode } from './emailCodes';
import { UserEntity, type UserRow } from './entities';
import { hashPassword, verifyPassword } from './passwords';
import { createSession, findCallerToken, markCodeVerified, revokeAllSessions } from './sessions';
import { sendConfirmationMailJob, sendSignInMail, SIGN_IN_PURPOSE } from './signInMail';
import { getUser } from './users';

const SIGN_UP_LIMIT: RateLimit = { name: 'sign_up_ip', points: 1000, durationSeconds: 900 };

const lockUserByEmail = (db: EntityManager, email: string): Promise<UserRow | null> =>
  db.findOne(UserEntity, { where: { email }, lock: { mode: 'for_no_key_update' } });

/** Inserts `newUser` unless its address has an account, and returns the address's locked row. */
const findOrCreateUser = async (
  db: EntityManager,
  newUser: Partial<UserRow> & { id: string; email: string },
): Promise<UserRow> => {
  await db.createQueryBuilder().insert().into(UserEntity).values(newUser).orIgnore().execute();
  return requireFound(await lockUserByEmail(db, newUser.email));
};

const startSession = async (context: RequestContext, userId: string): Promise<SignInResult> => ({
  token: await createSession(context, userId),
  user: await getUser(context, userId),
  credentials_revoked: false,
});

export const signUp = async (
  requestContext: RequestContext,
  { email, password, display_name }: RouteBody<typeof authRoutes.signUp>,
): Promise<SignInResult> => {
  await requestContext.rateLimiter.consume(SIGN_UP_LIMIT, requestContext.ipAddress);
  const newUser = {
    id: randomUUID(),
    email,
    display_name,
    password_hash: await hashPassword(password),
  };

  return runInTransaction(requestContext, async (context) => {
    const user = await findOrCreateUser(context.db, newUser);
    if (user.id !== newUser.id) throw new ApiError(409, 'email_taken', { field: 'email' });
    await sendConfirmationMailJob.enqueue(context.db, {
      userId: user.id,
      language: context.language,
    });
    return startSession(context, user.id);
  });
};

export const signInWithPassword = async (
  requestContext: RequestContext,
  credentials: RouteBody<typeof authRoutes.signIn>,
): Promise<SignInResult> => {
  const wrongCredentials = new ApiError(400, 'wrong_credentials', { field: 'password' });
  const user = await requestContext.db.findOneBy(UserEntity, { email: credentials.email });
  const isValid = await verifyPassword(requestContext, credentials, user?.password_hash ?? null);
  if (!user || !isValid) throw wrongCredentials;

  return runInTransaction(requestContext, async (context) => {
    // The password may have been changed or revoked while it was being verified.
    const lockedUser = await lockUserByEmail(context.db, credentials.email);
    if (lockedUser?.password_hash !== user.password_hash) throw wrongCredentials;
    return startSession(context, user.id);
  });
};

export const requestSignInCode = async (
  context: RequestContext,
  { email, intent }: RouteBody<typeof authRoutes.signInByMagicLink>,
): Promise<void> => {
  await consumeMailRateLimit(context, email);
  await sendSignInMail(context, { email, language: context.language, intent });
};

export const signInWithCode = async (
  requestContext: RequestContext,
  email: string,
  code: string,
): Promise<SignInResult> => {
  await redeemEmailCode(requestContext, { email, purpose: SIGN_IN_PURPOSE }, code);

  return runInTransaction(requestContext, async (context) => {
    const { db } = context;
    const newUser = { id: randomUUID(), email, display_name: '' };
    const user = await findOrCreateUser(db, newUser);
    const callerToken = await findCallerToken(context, user.id);

    // Whoever registered an unconfirmed address may not own it, and must lose access to it.
    const isFirstProof = user.email_confirmed_at === null;
    const shouldRevoke = isFirstProof && user.id !== newUser.id && callerToken === null;
    if (shouldRevoke) {
      await db.update(UserEntity, { id: user.id }, { password_hash: null, push_token: null });
      await revokeAllSessions(db, user.id);
    }
    if (isFirstProof)
      await db.update(UserEntity, { id: user.id }, { email_confirmed_at: new Date() });

    const token = callerToken ?? (await createSession(context, user.id));
    await markCodeVerified(db, token);
    return { token, user: await getUser(context, user.id), credentials_revoked: shouldRevoke };
  });
};
