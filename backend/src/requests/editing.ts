import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { requestRoutes } from '@hourkin/domain/api/requests';
import type { RouteBody } from '@hourkin/domain/api/route';
import { isCalendarDate } from '@hourkin/domain/dates';
import { lockActiveMembership } from '../communities/queries';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { publishChange } from '../live/messages';
import { hasBlocked } from '../moderation/blockChecks';
import { RequestEntity, type RequestRow } from './entities';
import { announceRequest, notifyParties } from './notifications';
import {
  applyTransition,
  lockForAction,
  lockVisibleRequest,
  requireAllowed,
  type RequestTarget,
} from './transitions';
import { getAudienceIds } from './visibility';

/** What a volunteer agrees to by accepting. */
const TERM_COLUMNS = ['title', 'description', 'category', 'est_minutes'] as const;
/** Time and place. The private details hold the exact address, so they count as the place. */
const SCHEDULE_COLUMNS = ['due_on', 'due_at', 'place', 'private_details'] as const;

/** A bare date has its own column, so that it is the same day in every time zone. */
const buildDueColumns = (dueAt: string | null): Pick<RequestRow, 'due_on' | 'due_at'> =>
  dueAt === null || isCalendarDate(dueAt)
    ? { due_on: dueAt, due_at: null }
    : { due_on: null, due_at: new Date(dueAt) };

const requireAddressable = async (context: MemberContext, addresseeId: string): Promise<void> => {
  const { db, userId } = context;
  const details = { field: 'addressee_id' };
  if (addresseeId === userId) throw new ApiError(400, 'request_addressed_to_self', details);
  await lockActiveMembership(context, addresseeId, details.field);
  if ((await hasBlocked(db, addresseeId, userId)) || (await hasBlocked(db, userId, addresseeId))) {
    throw new ApiError(403, 'member_blocked', details);
  }
};

/** Returns the new request's id. The requester's balance is never checked. */
export const createRequest = async (
  context: MemberContext,
  { due_at = null, addressee_id = null, ...fields }: RouteBody<typeof requestRoutes.createRequest>,
): Promise<string> => {
  if (addressee_id) await requireAddressable(context, addressee_id);

  const request = {
    ...fields,
    ...buildDueColumns(due_at),
    id: randomUUID(),
    community_id: context.communityId,
    requester_id: context.userId,
    volunteer_id: null,
    addressee_id,
  };
  await context.db.insert(RequestEntity, request);
  await publishChange(context, 'request', request.id, getAudienceIds(request));

  if (addressee_id) await notifyParties(context, request, 'request_addressed', context.userId);
  else await announceRequest(context, request.id);
  return request.id;
};

/** A field that is sent with its stored value is not a change. */
export const updateRequest = async (
  context: MemberContext,
  requestId: string,
  { due_at, ...fields }: RouteBody<typeof requestRoutes.updateRequest>,
): Promise<void> => {
  const request = await lockVisibleRequest(context, requestId);
  const columns: Partial<RequestRow> =
    due_at === undefined ? fields : { ...fields, ...buildDueColumns(due_at) };
  const isChanged = (name: keyof RequestRow): boolean =>
    columns[name] !== undefined && !isDeepStrictEqual(columns[name], request[name]);

  const action = TERM_COLUMNS.some(isChanged) ? 'edit' : 'reschedule';
  requireAllowed(request, action, context.userId);
  if (action === 'reschedule' && !SCHEDULE_COLUMNS.some(isChanged)) return;

  await applyTransition(context, request, action, { ...columns, edited_at: new Date() });
  await notifyParties(context, request, 'changed', context.userId);
};

export const publishRequest = async (
  context: MemberContext,
  target: RequestTarget,
): Promise<void> => {
  const request = await lockForAction(context, target, 'publish');
  await applyTransition(context, request, 'publish', { addressee_id: null, declined_at: null });
  await announceRequest(context, request.id);
};
