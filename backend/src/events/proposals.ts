import type { NewEvent } from '@hourkin/domain/api/eventFields';
import { hasEnded } from '@hourkin/domain/events';
import { recordAdminAction } from '../communities/adminLog';
import { listAdminIds } from '../communities/queries';
import type { CommunityScope, MemberContext } from '../context';
import { ApiError } from '../errors';
import { notifyCommunity, notifyMembers } from '../notifications/delivery';
import { EventEntity, type EventRow } from './entities';
import { lockEventForAction } from './guards';
import { buildEventNotification, publishEventChange } from './notifications';
import { insertEvent } from './service';

export const resolveProposal = async (
  scope: CommunityScope,
  proposal: Pick<EventRow, 'id' | 'created_by'>,
  status: 'published' | 'declined' | 'withdrawn',
  declineNote: string | null = null,
): Promise<void> => {
  await scope.db.update(EventEntity, proposal.id, { status, decline_note: declineNote });
  await publishEventChange(scope, { ...proposal, status });
};

export const proposeEvent = async (context: MemberContext, details: NewEvent): Promise<string> => {
  const eventId = await insertEvent(context, details, 'proposed');
  const notification = buildEventNotification(context.userId, 'event_proposed', eventId);
  await notifyMembers(context, await listAdminIds(context), notification);
  return eventId;
};

export const publishProposal = async (context: MemberContext, eventId: string): Promise<void> => {
  const proposal = await lockEventForAction(context, eventId, 'decide');
  if (hasEnded(proposal)) throw new ApiError(409, 'event_proposal_expired');

  await resolveProposal(context, proposal, 'published');
  await recordAdminAction(context, 'proposal_published', eventId);

  const answer = buildEventNotification(context.userId, 'proposal_published', eventId);
  await notifyMembers(context, [proposal.created_by], answer);
  const announcement = buildEventNotification(context.userId, 'event_created', eventId);
  await notifyCommunity(context, announcement, proposal.created_by);
};

export const declineProposal = async (
  context: MemberContext,
  eventId: string,
  note: string | null | undefined,
): Promise<void> => {
  const proposal = await lockEventForAction(context, eventId, 'decide');
  await resolveProposal(context, proposal, 'declined', note);
  await recordAdminAction(context, 'proposal_declined', eventId);

  const answer = buildEventNotification(context.userId, 'proposal_declined', eventId);
  await notifyMembers(context, [proposal.created_by], answer);
};

export const withdrawProposal = async (context: MemberContext, eventId: string): Promise<void> => {
  const proposal = await lockEventForAction(context, eventId, 'withdraw');
  await resolveProposal(context, proposal, 'withdrawn');
};
