import type { BadgeCode } from '@hourkin/domain/badges';
import type { ExchangeType } from '@hourkin/domain/ledger';
import type { Href } from 'expo-router';

/** The post composer, prepared with a member's badge. */
export const getBadgePostHref = (code: BadgeCode, userId: string): Href =>
  `/posts/new?badge=${code}&member=${userId}`;

/** The post composer, prepared with thanks for a closed request of the user's own. */
export const getRequestPostHref = (requestId: string): Href => `/posts/new?request=${requestId}`;

export const getExchangeHref = (exchange: {
  subject_type: ExchangeType;
  subject_id: string;
}): Href =>
  exchange.subject_type === 'class'
    ? `/offers/${exchange.subject_id}`
    : `/requests/${exchange.subject_id}`;
