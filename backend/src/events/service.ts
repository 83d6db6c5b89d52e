import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { EventChanges, NewEvent } from '@hourkin/domain/api/eventFields';
import type { CommunityEvent } from '@hourkin/domain/api/events';
import { hasEnded, isFundraising } from '@hourkin/domain/events';
import { recordAdminAction } from '../communities/adminLog';
import { getCommunityRow } from '../communities/queries';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { notifyCommunity, notifyMembers } from '../notifications/delivery';
import { EventEntity } from './entities';
import {
  lockEventCommittee,
  lockEventForAction,
  requireCurrencyPrecision,
  requireOrganizer,
} from './guards';
import { buildEventNotification, notifyAttendees, publishEventChange } from './notifications';

export const insertEvent = async (
  context: MemberContext,
  details: NewEvent,
  status: 'proposed' | 'published',
): Promise<string> => {
  const committee = await lockEventCommittee(context, details.committee_id);
  if (status === 'published') requireOrganizer(context, committee);
  const { currency } = await getCommunityRow(context);
  requireCurrencyPrecision(currency, 'goal_amount', details.goal_amount);

  const event = { id: randomUUID(), status, created_by: context.userId };
  await context.db.insert(EventEntity, { ...details, ...event, community_id: context.communityId });
  await publishEventChange(context, event);
  return event.id;
};

export const createEvent = async (context: MemberContext, details: NewEvent): Promise<string> => {
  const eventId = await insertEvent(context, details, 'published');
  await recordAdminAction(context, 'event_created', eventId);
  if (!hasEnded(details)) {
    await notifyCommunity(
      context,
      buildEventNotification(context.userId, 'event_created', eventId),
    );
  }
  return eventId;
};

const validateUpdate = async (
  context: MemberContext,
  event: CommunityEvent,
  updatedEvent: CommunityEvent,
): Promise<void> => {
  if (updatedEvent.committee_id !== event.committee_id) {
    const committee = await lockEventCommittee(context, updatedEvent.committee_id);
    if (event.status === 'published') requireOrganizer(context, committee);
  }
  if (updatedEvent.ends_at <= updatedEvent.starts_at) {
    throw new ApiError(400, 'event_end_before_start', { field: 'ends_at' });
  }
  if (updatedEvent.goal_amount !== event.goal_amount) {
    requireCurrencyPrecision(event.currency, 'goal_amount', updatedEvent.goal_amount);
  }
  if (event.raised_amount > 0 && !isFundraising(updatedEvent)) {
    throw new ApiError(409, 'event_has_donations', { field: 'type' });
  }
};

export const updateEvent = async (
  context: MemberContext,
  eventId: string,
  changes: EventChanges,
): Promise<void> => {
  const event = await lockEventForAction(context, eventId, 'edit');
  const updatedEvent = { ...event, ...changes };
  if (isDeepStrictEqual(event, updatedEvent)) return;
  await validateUpdate(context, event, updatedEvent);

  await context.db.update(EventEntity, eventId, { ...changes, sequence: event.sequence + 1 });
  await publishEventChange(context, event);

  if (event.status === 'proposed') {
    const notification = buildEventNotification(context.userId, 'changed', eventId);
    return notifyMembers(context, [event.created_by], notification);
  }
  await recordAdminAction(context, 'event_updated', eventId);
  const isPastEvent = hasEnded(event) && hasEnded(updatedEvent);
  if (!isPastEvent) await notifyAttendees(context, 'changed', eventId);
};

export const cancelEvent = async (context: MemberContext, eventId: string): Promise<void> => {
  const event = await lockEventForAction(context, eventId, 'cancel');
  if (hasEnded(event)) throw new ApiError(409, 'event_ended');

  await context.db.update(EventEntity, eventId, {
    status: 'cancelled',
    sequence: event.sequence + 1,
  });
  await publishEventChange(context, event);
  await recordAdminAction(context, 'event_cancelled', eventId);
  await notifyAttendees(context, 'cancelled', eventId);
};
