import { requestRoutes, type HelpRequest } from '@hourkin/domain/api/requests';
import type { RouteInput } from '@hourkin/domain/api/route';
import type { Skill } from '@hourkin/domain/skills';
import type { UserClient } from './apiClient';

const DEFAULT_MINUTES = 120;

export interface RequestOptions {
  communityId: string;
  requester: UserClient;
  title?: string;
  category?: Skill;
  /** The estimate, and also the logged and confirmed minutes of an exchange. */
  minutes?: number;
  /** Further fields of the new request, such as `due_at` or `addressee_id`. */
  fields?: Partial<RouteInput<typeof requestRoutes.createRequest>['body']>;
}

export interface ExchangeOptions extends RequestOptions {
  volunteer: UserClient;
  /** `YYYY-MM-DD`. Defaults to today. */
  workedOn?: string;
  confirmedMinutes?: number;
  /** The requester's review of the volunteer. */
  stars?: number;
  comment?: string;
  /** The volunteer's review of the requester. */
  volunteerStars?: number;
  volunteerComment?: string;
}

export const createOpenRequest = ({
  communityId,
  requester,
  title = 'Clear the back garden',
  category = 'gardening',
  minutes = DEFAULT_MINUTES,
  fields,
}: RequestOptions): Promise<HelpRequest> =>
  requester.call(requestRoutes.createRequest, {
    params: { id: communityId },
    body: { title, category, est_minutes: minutes, ...fields },
  });

export const createAcceptedRequest = async (options: ExchangeOptions): Promise<HelpRequest> => {
  const { id } = await createOpenRequest(options);
  return options.volunteer.call(requestRoutes.acceptRequest, { params: { id } });
};

/** Creates a request whose hours are logged and that has no review yet. */
export const createCompletedRequest = async (options: ExchangeOptions): Promise<HelpRequest> => {
  const { id } = await createAcceptedRequest(options);
  return options.volunteer.call(requestRoutes.completeRequest, {
    params: { id },
    body: { actual_minutes: options.minutes ?? DEFAULT_MINUTES, worked_on: options.workedOn },
  });
};

/** Takes a new request through to closed, and returns the requester's copy. */
export const completeExchange = async (options: ExchangeOptions): Promise<HelpRequest> => {
  const { id, actual_minutes } = await createCompletedRequest(options);
  await options.volunteer.call(requestRoutes.reviewRequest, {
    params: { id },
    body: { stars: options.volunteerStars ?? 5, comment: options.volunteerComment },
  });
  return options.requester.call(requestRoutes.reviewRequest, {
    params: { id },
    body: {
      stars: options.stars ?? 5,
      comment: options.comment,
      confirmed_minutes: options.confirmedMinutes ?? actual_minutes,
    },
  });
};
