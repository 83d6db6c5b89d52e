import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';
import { saveReturnPath } from '@/lib/auth/returnPath';
import { useSessionStore } from '@/lib/stores/session';

/** Opens Sign in, and saves the current path unless the user has just signed out on purpose. */
export const SignInRedirect = () => {
  const currentPath = useUnstableGlobalHref();
  const hasSignedOut = useSessionStore((state) => state.endReason === 'signedOut');
  const [returnPath] = useState(hasSignedOut ? null : currentPath);

  useEffect(() => {
    if (returnPath) saveReturnPath(returnPath);
    else useSessionStore.setState({ endReason: null });
  }, [returnPath]);

  return <Redirect href="/sign-in" />;
};
