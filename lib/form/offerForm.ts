import type { Offer } from '@hourkin/domain/api/offers';
import type { Skill } from '@hourkin/domain/skills';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { combineDateAndTime, toDateString } from '@/lib/format/dateValues';

export interface OfferFormValues {
  title: string;
  description: string;
  skill: Skill | null;
  seats: number;
  minutes: number;
  starts_at: string | null;
  place: string;
}

/** A one-hour class for six, in the evening a week after `now`. */
export const createEmptyOfferValues = (now: Date): OfferFormValues => ({
  title: '',
  description: '',
  skill: null,
  seats: 6,
  minutes: 60,
  starts_at: combineDateAndTime(toDateString(addWeeks(now, 1)), '18:00').toISOString(),
  place: '',
});

export const toOfferFormValues = (offer: Offer): OfferFormValues => ({
  title: offer.title,
  description: offer.description,
  skill: offer.skill,
  seats: offer.seats,
  minutes: offer.minutes,
  starts_at: offer.starts_at,
  place: offer.place ?? '',
});

/** Copies `offer` to the same weekday and local time in the first later week that is after `now`. */
export const createRepeatedOfferValues = (offer: Offer, now: Date): OfferFormValues => {
  const elapsedWeeks = Math.max(0, differenceInWeeks(now, offer.starts_at));
  return {
    ...toOfferFormValues(offer),
    starts_at: addWeeks(offer.starts_at, elapsedWeeks + 1).toISOString(),
  };
};
