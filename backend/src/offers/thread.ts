import { ApiError } from '../errors';
import type { ThreadResolver } from '../messages/service';
import { ClassOfferEntity, ClassSeatEntity } from './entities';

/** A class keeps one thread, with the offer's id, so those who join later can read what was said. */
export const resolveOfferThread: ThreadResolver = async ({ db, userId }, offerId) => {
  const offer = await db.findOneByOrFail(ClassOfferEntity, { id: offerId });
  const seats = await db.findBy(ClassSeatEntity, { offer_id: offerId });
  const participantIds = [offer.teacher_id, ...seats.map((seat) => seat.member_id)];
  if (!participantIds.includes(userId)) throw new ApiError(403, 'class_thread_private');
  return { id: offerId, subjectType: 'class', subjectId: offerId, participantIds };
};
