import { authRoutes } from '@hourkin/domain/api/auth';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountScreensLoader } from '@/components/navigation/AccountScreensLoader';
import { CurrentUserContext } from '@/contexts/AccountContext';
import { useQuery } from '@/hooks/useQuery';
import { useHasSession } from '@/lib/stores/session';
import { GuardFallback } from './GuardFallback';
import { NameScreen } from './NameScreen';
import { SignInRedirect } from './SignInRedirect';

interface SessionGuardProps {
  children: ReactNode;
}

/** Provides the current user to `children`, once there is a session and the user has a name. */
export const SessionGuard = ({ children }: SessionGuardProps) => {
  const hasSession = useHasSession();
  const isFocused = useIsFocused();
  const userQuery = useQuery(authRoutes.getCurrentUser, hasSession ? {} : null);
  const user = userQuery.data;

  if (!hasSession) return isFocused ? <SignInRedirect /> : null;
  if (!user) return <GuardFallback query={userQuery} />;
  return (
    <CurrentUserContext value={user}>
      {user.display_name ? <AccountScreensLoader>{children}</AccountScreensLoader> : <NameScreen />}
    </CurrentUserContext>
  );
};
