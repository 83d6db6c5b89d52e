import type { Route, RouteInput, RouteOutput } from '@hourkin/domain/api/route';
import { useCurrentUser } from '@/contexts/AccountContext';
import { sendUserCommand } from '@/lib/api/commands';

/** Returns a function that sends a write for the current user. It throws an ApiError on failure. */
export const useCommand = <R extends Route>(route: R) => {
  const user = useCurrentUser();
  return (input: RouteInput<R>): Promise<RouteOutput<R>> => sendUserCommand(user.id, route, input);
};
