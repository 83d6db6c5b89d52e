import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { OfferFields } from '@hourkin/domain/api/offers';
import { getSeatStatus, isAllowedStart } from '@hourkin/domain/classRules';
import type { CommunityScope, MemberContext } from '../context';
import { ApiError } from '../errors';
import { publishChange } from '../live/messages';
import { ClassOfferEntity } from './entities';
import { scheduleAttendanceReminders } from './jobs';
import {
  getParticipantIds,
  lockOfferForAction,
  notifyAboutOffer,
  saveOffer,
  type LockedOffer,
} from './lockedOffer';

/** The columns whose change the participants are notified of. */
const ANNOUNCED_COLUMNS = ['title', 'description', 'minutes', 'starts_at', 'place'] as const;

const requireAllowedStart = (startsAt: Date): void => {
  if (!isAllowedStart(startsAt, new Date())) {
    throw new ApiError(400, 'class_start_in_past', { field: 'starts_at' });
  }
};

/** Returns the new offer's id. */
export const createOffer = async (context: MemberContext, fields: OfferFields): Promise<string> => {
  const offer = {
    ...fields,
    id: randomUUID(),
    community_id: context.communityId,
    teacher_id: context.userId,
    starts_at: new Date(fields.starts_at),
  };
  requireAllowedStart(offer.starts_at);

  await context.db.insert(ClassOfferEntity, offer);
  await scheduleAttendanceReminders(context, offer);
  await publishChange(context, 'offer', offer.id);
  return offer.id;
};

/** A field that is sent with its stored value is not a change, so a past start may be sent again. */
export const updateOffer = async (
  context: MemberContext,
  offerId: string,
  fields: Partial<OfferFields>,
): Promise<void> => {
  const offer = await lockOfferForAction(context, offerId, 'edit');
  const columns = { ...fields, starts_at: new Date(fields.starts_at ?? offer.starts_at) };
  const editedOffer = { ...offer, ...columns };
  const isChanged = (name: keyof OfferFields) => !isDeepStrictEqual(editedOffer[name], offer[name]);
  const participantCount = offer.participants.length;

  if (isChanged('starts_at')) requireAllowedStart(editedOffer.starts_at);
  if (editedOffer.seats < participantCount) {
    throw new ApiError(409, 'class_seats_taken', { field: 'seats', values: { participantCount } });
  }
  if (participantCount > 0 && editedOffer.minutes > offer.minutes) {
    throw new ApiError(409, 'class_cost_fixed', { field: 'minutes' });
  }

  const status = getSeatStatus(editedOffer.seats, participantCount);
  await saveOffer(context, offer, { ...columns, status, revision: offer.revision + 1 });
  await scheduleAttendanceReminders(context, editedOffer);
  if (ANNOUNCED_COLUMNS.some(isChanged)) {
    await notifyAboutOffer(context, offer, {
      kind: 'changed',
      actorId: context.userId,
      recipientIds: getParticipantIds(offer),
    });
  }
};

/** Seats are kept, so the class stays in its participants' history. */
export const markOfferCancelled = async (
  scope: CommunityScope,
  offer: LockedOffer,
): Promise<void> => {
  await saveOffer(scope, offer, { status: 'cancelled', revision: offer.revision + 1 });
  await notifyAboutOffer(scope, offer, {
    kind: 'cancelled',
    actorId: offer.teacher_id,
    recipientIds: getParticipantIds(offer),
  });
};

export const cancelOffer = async (context: MemberContext, offerId: string): Promise<void> =>
  markOfferCancelled(context, await lockOfferForAction(context, offerId, 'cancel'));
