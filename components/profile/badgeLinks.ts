import type { BadgeCode } from '@hourkin/domain/badges';
import type { Href } from 'expo-router';

/** The post composer, prepared with a member's badge. */
export const getBadgePostHref = (code: BadgeCode, userId: string): Href =>
  `/posts/new?badge=${code}&member=${userId}`;
