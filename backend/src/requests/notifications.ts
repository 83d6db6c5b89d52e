import type { NotificationKind } from '@hourkin/domain/notifications';
import type { CommunityScope, MemberContext } from '../context';
import { notifyCommunity, notifyMembers } from '../notifications/delivery';
import type { RequestRow } from './entities';

/** Notifies the requester, the volunteer and the addressee, except for `actorId`. */
export const notifyParties = (
  scope: CommunityScope,
  request: Pick<RequestRow, 'id' | 'requester_id' | 'volunteer_id' | 'addressee_id'>,
  kind: NotificationKind,
  actorId: string,
): Promise<void> =>
  notifyMembers(
    scope,
    [request.requester_id, request.volunteer_id, request.addressee_id].filter((id) => id !== null),
    { kind, actorId, subjectType: 'request', subjectId: request.id },
  );

export const announceRequest = (context: MemberContext, requestId: string): Promise<void> =>
  notifyCommunity(context, {
    kind: 'request_created',
    actorId: context.userId,
    subjectType: 'request',
    subjectId: requestId,
  });
