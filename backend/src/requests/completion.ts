import type { requestRoutes } from '@hourkin/domain/api/requests';
import type { RouteBody } from '@hourkin/domain/api/route';
import { getCalendarDate } from '@hourkin/domain/dates';
import { getCommunityRow } from '../communities/queries';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { publishChange } from '../live/messages';
import { requestReminders } from './jobs';
import { notifyParties } from './notifications';
import {
  applyTransition,
  getPartyIds,
  lockVisibleRequest,
  requireAllowed,
  type LockedRequest,
  type RequestTarget,
} from './transitions';

interface LoggedWork {
  actual_minutes: number;
  worked_on: string;
}

const logWork = async (
  context: MemberContext,
  request: LockedRequest,
  work: LoggedWork,
): Promise<void> => {
  await applyTransition(context, request, 'complete', { ...work, completed_at: new Date() });
  await notifyParties(context, request, 'review_due', context.userId);
  await requestReminders.scheduleReminders(context, request.id);
};

const correctWork = async (
  context: MemberContext,
  request: LockedRequest,
  work: LoggedWork,
): Promise<void> => {
  const isUnchanged =
    work.actual_minutes === request.actual_minutes && work.worked_on === request.worked_on;
  if (isUnchanged) return;
  await applyTransition(context, request, 'correctHours', work);
  await notifyParties(context, request, 'work_corrected', context.userId);
};

/** Completes an accepted request, or corrects the logged work of a completed one. */
export const completeRequest = async (
  context: MemberContext,
  target: RequestTarget,
  input: RouteBody<typeof requestRoutes.completeRequest>,
): Promise<void> => {
  const request = await lockVisibleRequest(context, target.id);
  const action = request.status === 'completed' ? 'correctHours' : 'complete';
  requireAllowed(request, action, context.userId, target.expectedRevision);

  const { time_zone } = await getCommunityRow(context);
  const today = getCalendarDate(new Date(), time_zone);
  const work = {
    actual_minutes: input.actual_minutes,
    worked_on: input.worked_on ?? request.worked_on ?? today,
  };
  if (work.worked_on > today) {
    throw new ApiError(400, 'request_worked_in_future', { field: 'worked_on' });
  }

  if (action === 'complete') await logWork(context, request, work);
  else await correctWork(context, request, work);
  await publishChange(context, 'wallet', context.communityId, getPartyIds(request));
};
