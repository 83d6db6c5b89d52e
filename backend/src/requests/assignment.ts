import { randomUUID } from 'node:crypto';
import type { CommunityScope, MemberContext } from '../context';
import { ApiError } from '../errors';
import { publishChange } from '../live/messages';
import { hasBlocked } from '../moderation/blockChecks';
import { retractNotifications } from '../notifications/delivery';
import type { RequestRow } from './entities';
import { notifyParties } from './notifications';
import { applyTransition, getPartyIds, lockForAction, type RequestTarget } from './transitions';

/** Performs one action on a request that the caller has locked and checked. */
type RequestEffect = (scope: CommunityScope, request: RequestRow, actorId: string) => Promise<void>;

const reopenRequest = async (
  scope: CommunityScope,
  request: RequestRow,
  action: 'unassign' | 'withdraw',
): Promise<void> => {
  await applyTransition(scope, request, action, {
    volunteer_id: null,
    accepted_at: null,
    started_at: null,
    declined_at: action === 'withdraw' && request.addressee_id ? new Date() : null,
    thread_id: randomUUID(),
  });
  const partyIds = getPartyIds(request);
  await retractNotifications(scope, partyIds, { kind: 'message', subjectId: request.id });
  await publishChange(scope, 'message', request.id, partyIds);
};

export const applyWithdrawal: RequestEffect = async (scope, request, actorId) => {
  await reopenRequest(scope, request, 'withdraw');
  await notifyParties(scope, request, 'withdrawn', actorId);
};

export const applyDecline: RequestEffect = async (scope, request, actorId) => {
  await applyTransition(scope, request, 'decline', { declined_at: new Date() });
  await notifyParties(scope, request, 'withdrawn', actorId);
};

export const applyCancellation: RequestEffect = async (scope, request, actorId) => {
  await applyTransition(scope, request, 'cancel', { cancelled_at: new Date() });
  await notifyParties(scope, request, 'cancelled', actorId);
};

export type RequestCommand = (context: MemberContext, target: RequestTarget) => Promise<void>;

export const acceptRequest: RequestCommand = async (context, target) => {
  const request = await lockForAction(context, target, 'accept');
  if (await hasBlocked(context.db, request.requester_id, context.userId)) {
    throw new ApiError(403, 'member_blocked');
  }
  await applyTransition(context, request, 'accept', {
    volunteer_id: context.userId,
    accepted_at: new Date(),
    declined_at: null,
  });
  await notifyParties(context, request, 'request_accepted', context.userId);
};

export const startRequest: RequestCommand = async (context, target) => {
  const request = await lockForAction(context, target, 'start');
  await applyTransition(context, request, 'start', { started_at: new Date() });
};

export const unassignRequest: RequestCommand = async (context, target) => {
  const request = await lockForAction(context, target, 'unassign');
  await reopenRequest(context, request, 'unassign');
  await notifyParties(context, request, 'unassigned', context.userId);
};

export const withdrawRequest: RequestCommand = async (context, target) =>
  applyWithdrawal(context, await lockForAction(context, target, 'withdraw'), context.userId);

export const declineRequest: RequestCommand = async (context, target) =>
  applyDecline(context, await lockForAction(context, target, 'decline'), context.userId);

export const cancelRequest: RequestCommand = async (context, target) =>
  applyCancellation(context, await lockForAction(context, target, 'cancel'), context.userId);
