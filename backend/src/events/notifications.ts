import type { CommunityEvent } from '@hourkin/domain/api/events';
import { isPublicStatus } from '@hourkin/domain/events';
import type { NotificationKind } from '@hourkin/domain/notifications';
import { In } from 'typeorm';
import { listAdminIds } from '../communities/queries';
import type { CommunityScope, MemberContext } from '../context';
import { publishChange } from '../live/messages';
import { notifyMembers } from '../notifications/delivery';
import { RsvpEntity } from './entities';

export const buildEventNotification = (actorId: string, kind: NotificationKind, eventId: string) =>
  ({ kind, actorId, subjectType: 'event', subjectId: eventId }) as const;

/** Announces a change on the streams of the members who may see the event. */
export const publishEventChange = async (
  scope: CommunityScope,
  event: Pick<CommunityEvent, 'id' | 'status' | 'created_by'>,
): Promise<void> => {
  if (isPublicStatus(event.status)) return publishChange(scope, 'event', event.id);

  const recipientIds = [event.created_by, ...(await listAdminIds(scope))];
  await publishChange(scope, 'event', event.id, recipientIds);
};

/** Notifies the members who answered yes or maybe. */
export const notifyAttendees = async (
  context: MemberContext,
  kind: 'changed' | 'cancelled',
  eventId: string,
): Promise<void> => {
  const rsvps = await context.db.findBy(RsvpEntity, {
    event_id: eventId,
    answer: In(['yes', 'maybe']),
  });
  const attendeeIds = rsvps.map((rsvp) => rsvp.user_id);
  await notifyMembers(context, attendeeIds, buildEventNotification(context.userId, kind, eventId));
};
