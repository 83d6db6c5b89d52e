import type { IdentityProof } from '@hourkin/domain/api/account';
import { redeemEmailCode } from '../auth/emailCodes';
import { requireCurrentPassword } from '../auth/passwordChange';
import { SIGN_IN_PURPOSE } from '../auth/signInMail';
import { getUser } from '../auth/users';
import type { UserContext } from '../context';
import { ApiError } from '../errors';

/** Throws a 400 unless the proof is the caller's. Call it outside a transaction. */
export const requireIdentityProof = async (
  context: UserContext,
  { password, code }: IdentityProof,
): Promise<void> => {
  if (password !== undefined) return requireCurrentPassword(context, password, 'password');
  if (code === undefined)
    throw new ApiError(400, 'password_or_code_required', { field: 'password' });

  const { email } = await getUser(context, context.userId);
  await redeemEmailCode(context, { email, purpose: SIGN_IN_PURPOSE }, code);
};
