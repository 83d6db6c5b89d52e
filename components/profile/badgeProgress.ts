import type { BadgeProgress } from '@hourkin/domain/api/wallet';
import { BADGE_RULES } from '@hourkin/domain/badges';

export const isHourBadge = ({ code }: BadgeProgress): boolean =>
  BADGE_RULES[code].metric === 'givenMinutes';

/** From 0 to 1. */
export const getBadgeFraction = ({ value, target }: BadgeProgress): number =>
  Math.min(1, value / target);

/** Earned badges first, then the nearest to being earned. */
export const sortByProgress = (badges: readonly BadgeProgress[]): BadgeProgress[] =>
  [...badges].sort((first, second) => getBadgeFraction(second) - getBadgeFraction(first));
