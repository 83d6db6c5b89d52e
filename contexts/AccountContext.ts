import type { User } from '@hourkin/domain/api/auth';
import type { Community } from '@hourkin/domain/api/communities';
import { createContext, useContext } from 'react';

export const CurrentUserContext = createContext<User | null>(null);
export const CurrentCommunityContext = createContext<Community | null>(null);

export const useCurrentUser = (): User => {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a CurrentUserContext provider');
  return user;
};

export const useCurrentCommunity = (): Community => {
  const community = useContext(CurrentCommunityContext);
  if (!community)
    throw new Error('useCurrentCommunity requires a CurrentCommunityContext provider');
  return community;
};
