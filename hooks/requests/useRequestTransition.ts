import type { HelpRequest, RequestTransitionRoute } from '@hourkin/domain/api/requests';
import { useCurrentUser } from '@/contexts/AccountContext';
import { sendUserCommand } from '@/lib/api/commands';

/** Returns a function that sends a transition. The server rejects it if `request` is stale. */
export const useRequestTransition = () => {
  const user = useCurrentUser();
  return (route: RequestTransitionRoute, request: HelpRequest): Promise<HelpRequest> =>
    sendUserCommand(user.id, route, {
      params: { id: request.id },
      query: { expected_revision: request.revision },
    });
};
