import { TZDate } from '@date-fns/tz';
import { messageRoutes } from '@hourkin/domain/api/messages';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { hoursToMinutes } from 'date-fns/hoursToMinutes';
import { parse } from 'date-fns/parse';
import type { SampleCommunity } from './community';
import { CURRENT_REQUESTS, type SampleRequest } from './requests/current';
import { PAST_EXCHANGES } from './requests/history';
import { backdateRequests, type RequestTimeline } from './requests/timeline';

const PAST_REQUESTS = PAST_EXCHANGES.map(
  ([daysAgo, requester, volunteer, category, hours, title, ...review]): SampleRequest => {
    const [stars, comment, volunteerComment] = review;
    return {
      title,
      category,
      hours,
      requester,
      ages: { posted: daysAgo + 4.1, accepted: daysAgo + 2.9, worked: daysAgo },
      volunteer,
      loggedHours: hours,
      volunteerReview: { stars: 5, comment: volunteerComment },
      requesterReview: { stars, comment, confirmedHours: hours },
    };
  },
);

/** An instant when `time` is given, otherwise a `YYYY-MM-DD` date. */
const formatRelativeDate = (timeZone: string, dayOffset: number, time?: string): string => {
  const day = addDays(TZDate.tz(timeZone), dayOffset);
  return time ? formatISO(parse(time, 'HH:mm', day)) : formatISO(day, { representation: 'date' });
};

const postRequest = ({ members, params, community }: SampleCommunity, request: SampleRequest) => {
  const { title, description, category, place, due, addressee } = request;
  return members[request.requester].call(requestRoutes.createRequest, {
    params,
    body: {
      title,
      description,
      category,
      place,
      est_minutes: hoursToMinutes(request.hours),
      due_at: due && formatRelativeDate(community.time_zone, due.dayOffset, due.time),
      private_details: request.privateDetails,
      addressee_id: addressee && members[addressee].id,
    },
  });
};

const advanceRequest = async (
  { members, community }: SampleCommunity,
  request: SampleRequest,
  params: { id: string },
): Promise<void> => {
  if (!request.volunteer) return;
  const requester = members[request.requester];
  const volunteer = members[request.volunteer];

  await volunteer.call(requestRoutes.acceptRequest, { params });
  for (const [author, body] of request.messages ?? []) {
    await members[author].call(messageRoutes.sendMessage, { params, body: { body } });
  }
  if (request.isStarted) await volunteer.call(requestRoutes.startRequest, { params });
  if (request.isCancelled) await requester.call(requestRoutes.cancelRequest, { params });

  if (request.loggedHours) {
    const body = {
      actual_minutes: hoursToMinutes(request.loggedHours),
      worked_on: formatRelativeDate(community.time_zone, -Math.floor(request.ages.worked ?? 0)),
    };
    await volunteer.call(requestRoutes.completeRequest, { params, body });
  }
  if (request.volunteerReview) {
    await volunteer.call(requestRoutes.reviewRequest, { params, body: request.volunteerReview });
  }
  if (request.requesterReview) {
    const { confirmedHours, ...review } = request.requesterReview;
    const body = { ...review, confirmed_minutes: hoursToMinutes(confirmedHours) };
    await requester.call(requestRoutes.reviewRequest, { params, body });
  }
};

export const seedRequests = async (sample: SampleCommunity): Promise<void> => {
  const timelines: RequestTimeline[] = [];
  for (const request of [...PAST_REQUESTS, ...CURRENT_REQUESTS]) {
    const { id } = await postRequest(sample, request);
    await advanceRequest(sample, request, { id });
    timelines.push({ id, ...request.ages });
  }
  await backdateRequests(sample, timelines);
};
