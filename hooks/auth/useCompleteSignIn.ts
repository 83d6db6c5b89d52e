import type { CodeIntent, SignInResult } from '@hourkin/domain/api/auth';
import { useRouter } from 'expo-router';
import { consumeReturnPath } from '@/lib/auth/returnPath';
import { startSession } from '@/lib/stores/session';

const resolveNextPath = (result: SignInResult, intent?: CodeIntent): string => {
  if (intent === 'reset') return '/new-password';
  return result.credentials_revoked ? '/new-password?reason=revoked' : consumeReturnPath();
};

/** Returns a function that starts the session and replaces the sign-in screens with the next one. */
export const useCompleteSignIn = () => {
  const router = useRouter();
  return async (result: SignInResult, intent?: CodeIntent): Promise<void> => {
    await startSession(result);
    if (router.canDismiss()) router.dismissAll();
    router.replace(resolveNextPath(result, intent));
  };
};
