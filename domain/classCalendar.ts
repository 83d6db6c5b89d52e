import type { Offer } from './api/offers';
import { getCalendarPeriod, type CalendarEntry } from './calendar';

export const getClassCalendarEntry = (offer: Offer): CalendarEntry => ({
  ...getCalendarPeriod(offer.starts_at, offer.minutes),
  id: offer.id,
  title: offer.title,
  description: offer.description,
  location: offer.place,
  isCancelled: offer.status === 'cancelled',
  sequence: offer.revision,
});
