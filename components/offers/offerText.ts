import type { Offer } from '@hourkin/domain/api/offers';
import { i18n } from '@/lib/i18n';

/** `3 seats left` or `Full`. */
export const formatSeatsLeft = ({ seats_left }: Offer): string =>
  seats_left > 0 ? i18n.t('offers.seatsLeft', { count: seats_left }) : i18n.t('offers.full');
