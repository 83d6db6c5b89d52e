import { authRoutes, type CodeIntent, type SignInResult } from '@hourkin/domain/api/auth';
import { callRoute } from '@/lib/api/client';

export const requestEmailCode = async (email: string, intent: CodeIntent): Promise<void> => {
  await callRoute(authRoutes.signInByMagicLink, { body: { email, intent } });
};

export const redeemEmailCode = async (email: string, code: string): Promise<SignInResult> => {
  const result = await callRoute(authRoutes.signInByMagicLink, { body: { email, code } });
  if (!result)
    throw new Error('POST /auth/magic-link returned no session for a request with a code');
  return result;
};
