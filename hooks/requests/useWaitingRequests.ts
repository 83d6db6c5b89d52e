import type { HelpRequest } from '@hourkin/domain/api/requests';
import { PAGE_MAX_LIMIT } from '@hourkin/domain/limits';
import { isReviewDue } from '@hourkin/domain/requestParties';
import { isExpired, isOverdue } from '@hourkin/domain/requestSchedule';
import { isActionAllowed } from '@hourkin/domain/requestTransitions';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { useRequestList } from './useRequestList';

const WAITING_REASONS = ['review', 'answer', 'declined', 'overdue', 'expired'] as const;
export type WaitingReason = (typeof WAITING_REASONS)[number];

/** Returns null for a cached request that the user has dealt with since the list was fetched. */
const getWaitingReason = (
  request: HelpRequest,
  userId: string,
  timeZone: string,
): WaitingReason | null => {
  if (isReviewDue(request, userId)) return 'review';
  if (isActionAllowed(request, 'decline', userId)) return 'answer';
  if (isActionAllowed(request, 'publish', userId) && request.declined_at) return 'declined';
  if (isActionAllowed(request, 'complete', userId) && isOverdue(request, timeZone))
    return 'overdue';
  if (isActionAllowed(request, 'edit', userId) && isExpired(request, timeZone)) return 'expired';
  return null;
};

/** The requests where it is the user's turn, as one group for each reason. */
export const useWaitingRequests = () => {
  const user = useCurrentUser();
  const { time_zone } = useCurrentCommunity();
  const { data = [] } = useRequestList({ filter: 'waiting', limit: PAGE_MAX_LIMIT });

  return WAITING_REASONS.flatMap((reason) => {
    const requests = data.filter(
      (request) => getWaitingReason(request, user.id, time_zone) === reason,
    );
    const oldestRequest = requests.at(-1);
    return oldestRequest ? [{ reason, oldestRequest, count: requests.length }] : [];
  });
};
