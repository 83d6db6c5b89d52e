import { offerRoutes, type Offer, type OfferFields } from '@hourkin/domain/api/offers';
import type { UserClient } from './apiClient';

const MINUTE_MS = 60_000;

export interface ClassOptions {
  communityId: string;
  teacher: UserClient;
  participants?: UserClient[];
  fields?: Partial<OfferFields>;
}

export const getInstantFromNow = (offsetMinutes: number): string =>
  new Date(Date.now() + offsetMinutes * MINUTE_MS).toISOString();

/** Offers a class that starts in a day, joins its participants and returns the teacher's copy. */
export const createClass = async ({
  communityId,
  teacher,
  participants = [],
  fields,
}: ClassOptions): Promise<Offer> => {
  const { id } = await teacher.call(offerRoutes.createOffer, {
    params: { id: communityId },
    body: {
      title: 'Guitar for beginners',
      skill: 'arts',
      seats: 6,
      minutes: 60,
      starts_at: getInstantFromNow(24 * 60),
      ...fields,
    },
  });
  for (const member of participants) await member.call(offerRoutes.joinOffer, { params: { id } });
  return teacher.call(offerRoutes.getOffer, { params: { id } });
};

/** Like `createClass`, for a class that began five minutes ago. */
export const createStartedClass = (options: ClassOptions): Promise<Offer> =>
  createClass({ ...options, fields: { ...options.fields, starts_at: getInstantFromNow(-5) } });

/** Creates a class that every participant attended and that has no review yet. */
export const createHeldClass = async (options: ClassOptions): Promise<Offer> => {
  const { id, participants } = await createStartedClass(options);
  return options.teacher.call(offerRoutes.holdOffer, {
    params: { id },
    body: { attendee_ids: participants.map((seat) => seat.member_id) },
  });
};
