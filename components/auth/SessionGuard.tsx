import { authRoutes } from '@hourkin/domain/api/auth';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { CurrentUserContext } from '@/contexts/AccountContext';
import { useQuery } from '@/hooks/useQuery';
import { useSessionStore } from '@/lib/stores/session';
import { GuardFallback } from './GuardFallback';

interface SessionGuardProps {
  children: ReactNode;
}

/** Provides the current user to `children`, and redirects to Sign in when there is no session. */
export const SessionGuard = ({ children }: SessionGuardProps) => {
  const hasSession = useSessionStore((state) => state.token !== null);
  const userQuery = useQuery(authRoutes.getCurrentUser, hasSession ? {} : null);

  if (!hasSession) return <Redirect href="/sign-in" />;
  if (!userQuery.data) return <GuardFallback query={userQuery} />;
  return <CurrentUserContext value={userQuery.data}>{children}</CurrentUserContext>;
};
