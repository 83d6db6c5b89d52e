import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useHasSession } from '@/lib/stores/session';

interface GuestGuardProps {
  children: ReactNode;
}

/** Redirects a user who arrives signed in. A sign-in by `children` does its own navigation. */
export const GuestGuard = ({ children }: GuestGuardProps) => {
  const [hadSessionAtMount] = useState(useHasSession());
  return hadSessionAtMount ? <Redirect href="/" /> : children;
};
