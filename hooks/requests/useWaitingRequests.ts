import type { HelpRequest } from '@hourkin/domain/api/requests';
import { PAGE_MAX_LIMIT } from '@hourkin/domain/limits';
import { isReviewDue } from '@hourkin/domain/requestParties';
import { isActionAllowed } from '@hourkin/domain/requestTransitions';
import { isPast } from 'date-fns/isPast';
import { useCurrentUser } from '@/contexts/AccountContext';
import { parseDate } from '@/lib/format/dateValues';
import { useRequestList } from './useRequestList';

const WAITING_REASONS = ['review', 'answer', 'declined', 'overdue'] as const;
export type WaitingReason = (typeof WAITING_REASONS)[number];

/** Returns null for a cached request that the user has dealt with since the list was fetched. */
const getWaitingReason = (request: HelpRequest, userId: string): WaitingReason | null => {
  if (isReviewDue(request, userId)) return 'review';
  if (isActionAllowed(request, 'decline', userId)) return 'answer';
  if (isActionAllowed(request, 'publish', userId) && request.declined_at) return 'declined';
  const isOverdue = request.due_at !== null && isPast(parseDate(request.due_at));
  return isOverdue && isActionAllowed(request, 'complete', userId) ? 'overdue' : null;
};

/** The requests where it is the user's turn, as one group for each reason. */
export const useWaitingRequests = () => {
  const user = useCurrentUser();
  const { data = [] } = useRequestList({ filter: 'waiting', limit: PAGE_MAX_LIMIT });

  return WAITING_REASONS.flatMap((reason) => {
    const requests = data.filter((request) => getWaitingReason(request, user.id) === reason);
    const oldestRequest = requests.at(-1);
    return oldestRequest ? [{ reason, oldestRequest, count: requests.length }] : [];
  });
};
