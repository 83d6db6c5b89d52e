import type { MemberSummary } from './api/common';
import type { HelpRequest } from './api/requests';
import type { Review } from './api/reviews';
import { isActionAllowed } from './requestTransitions';

export const isParty = (request: HelpRequest, userId: string): boolean =>
  userId === request.requester_id || userId === request.volunteer_id;

export const hasThread = (request: HelpRequest, userId: string): boolean =>
  request.volunteer_id !== null && isParty(request, userId);

/** For the requester, the volunteer or the addressee. For everyone else, the requester. */
export const getCounterpart = (request: HelpRequest, userId: string): MemberSummary | null =>
  userId === request.requester_id ? (request.volunteer ?? request.addressee) : request.requester;

export const findReviewBy = (request: HelpRequest, userId: string): Review | undefined =>
  request.reviews.find((review) => review.from_id === userId);

export const isReviewDue = (request: HelpRequest, userId: string): boolean =>
  isActionAllowed(request, 'review', userId) && !findReviewBy(request, userId);
