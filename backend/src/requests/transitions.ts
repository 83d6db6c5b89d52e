import {
  getNextStatus,
  getRefusal,
  type RequestAction,
  type RequestRefusal,
} from '@hourkin/domain/requestTransitions';
import type { CommunityScope, MemberContext } from '../context';
import { ApiError, requireFound, type ErrorCode } from '../errors';
import { publishChange } from '../live/messages';
import { ReviewEntity, type ReviewRow } from '../reviews/entities';
import { RequestEntity, type RequestRow } from './entities';
import { getAudienceIds, requireVisible } from './visibility';

export interface RequestTarget {
  id: string;
  /** When set, the action is refused unless the request still has this revision. */
  expectedRevision?: number;
}

export interface LockedRequest extends RequestRow {
  reviews: ReviewRow[];
  requester_has_reviewed: boolean;
}

/** Reads the reviews after taking the lock, so that they include a concurrent writer's. */
export const lockRequest = async (
  { db, communityId }: CommunityScope,
  requestId: string,
): Promise<LockedRequest> => {
  const row = requireFound(
    await db.findOne(RequestEntity, {
      where: { id: requestId, community_id: communityId },
      lock: { mode: 'pessimistic_write' },
    }),
  );
  const reviews = row.completed_at ? await db.findBy(ReviewEntity, { subject_id: row.id }) : [];
  const requester_has_reviewed = reviews.some((review) => review.from_id === row.requester_id);
  return { ...row, reviews, requester_has_reviewed };
};

const FIELD_REFUSAL_CODES: Record<Exclude<RequestRefusal, 'role' | 'status'>, ErrorCode> = {
  addressee_id: 'request_already_public',
  declined_at: 'request_already_declined',
  started_at: 'request_already_started',
  requester_has_reviewed: 'request_hours_confirmed',
};

const getStatusErrorCode = (
  { status, volunteer_id }: RequestRow,
  action: RequestAction,
  userId: string,
): ErrorCode => {
  const isTaken = status !== 'cancelled' && volunteer_id !== userId;
  if (action === 'accept' && isTaken) return 'request_taken';
  if (action === 'edit' && status === 'accepted') return 'request_terms_fixed';
  return `request_is_${status}`;
};

/** Throws a 403 for the wrong role, and a 409 for the wrong state or a stale revision. */
export const requireAllowed = (
  request: LockedRequest,
  action: RequestAction,
  userId: string,
  expectedRevision = request.revision,
): void => {
  const refusal = getRefusal(request, action, userId);
  if (refusal === 'role') {
    throw new ApiError(403, action === 'accept' ? 'request_own' : 'request_wrong_role');
  }
  if (refusal === 'status') throw new ApiError(409, getStatusErrorCode(request, action, userId));
  if (refusal) throw new ApiError(409, FIELD_REFUSAL_CODES[refusal]);
  if (expectedRevision !== request.revision) throw new ApiError(409, 'request_changed');
};

export const lockVisibleRequest = async (
  context: MemberContext,
  requestId: string,
): Promise<LockedRequest> => {
  const request = await lockRequest(context, requestId);
  requireVisible(request, context.userId);
  return request;
};

export const lockForAction = async (
  context: MemberContext,
  target: RequestTarget,
  action: RequestAction,
): Promise<LockedRequest> => {
  const request = await lockVisibleRequest(context, target.id);
  requireAllowed(request, action, context.userId, target.expectedRevision);
  return request;
};

/** Writes the result of `action` to a locked request, and announces it to those who may see it. */
export const applyTransition = async (
  scope: CommunityScope,
  request: RequestRow,
  action: RequestAction,
  columns: Partial<RequestRow>,
): Promise<void> => {
  await scope.db.update(RequestEntity, request.id, {
    ...columns,
    status: getNextStatus(request.status, action),
    revision: request.revision + 1,
  });
  await publishChange(scope, 'request', request.id, getAudienceIds({ ...request, ...columns }));
};

/** The requester and, when there is one, the volunteer. */
export const getPartyIds = ({ requester_id, volunteer_id }: RequestRow): string[] =>
  volunteer_id ? [requester_id, volunteer_id] : [requester_id];
