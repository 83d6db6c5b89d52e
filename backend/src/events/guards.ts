import type { CommunityEvent } from '@hourkin/domain/api/events';
import {
  canOrganize,
  canPerformAction,
  isActionAvailable,
  type EventAction,
} from '@hourkin/domain/events';
import { countFractionDigits, getCurrencyFractionDigits } from '@hourkin/domain/money';
import { CommitteeEntity, type CommitteeRow } from '../committees/entities';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { EventEntity } from './entities';
import { getEvent } from './queries';

/** Locks the event, and throws unless the caller may perform `action` in its current status. */
export const lockEventForAction = async (
  context: MemberContext,
  eventId: string,
  action: EventAction,
): Promise<CommunityEvent> => {
  await context.db.findOne(EventEntity, {
    where: { id: eventId },
    lock: { mode: 'for_no_key_update' },
  });
  const event = await getEvent(context, eventId);
  if (!isActionAvailable(action, event.status)) throw new ApiError(409, `event_is_${event.status}`);
  if (!canPerformAction(context, action, event)) {
    const code = action === 'withdraw' ? 'event_author_required' : 'event_organizer_required';
    throw new ApiError(403, code);
  }
  return event;
};

/** Returns the committee that an event names, locked against deletion and a change of chair. */
export const lockEventCommittee = async (
  { db, communityId }: MemberContext,
  committeeId: string | null | undefined,
): Promise<CommitteeRow | null> => {
  if (!committeeId) return null;
  const committee = await db.findOne(CommitteeEntity, {
    where: { id: committeeId, community_id: communityId },
    lock: { mode: 'pessimistic_read' },
  });
  if (!committee) throw new ApiError(400, 'event_committee_not_found', { field: 'committee_id' });
  return committee;
};

export const requireOrganizer = (context: MemberContext, committee: CommitteeRow | null): void => {
  if (!canOrganize(context, committee)) throw new ApiError(403, 'event_organizer_required');
};

/** Throws when `amount` has more decimals than `currency`. */
export const requireCurrencyPrecision = (
  currency: string,
  field: string,
  amount: number | null | undefined,
): void => {
  if (!amount) return;
  const limit = getCurrencyFractionDigits(currency);
  if (countFractionDigits(amount) > limit) {
    throw new ApiError(400, 'event_amount_precision', { field, values: { currency, limit } });
  }
};
