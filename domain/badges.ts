export const BADGE_CODES = [
  'first_help',
  'hours_10',
  'hours_50',
  'hours_100',
  'first_class',
  'five_stars',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

/** One member's totals in one community, net of corrections. */
export interface BadgeMetrics {
  givenMinutes: number;
  helpCount: number;
  classCount: number;
  fiveStarCount: number;
}

export const BADGE_RULES: Record<BadgeCode, { metric: keyof BadgeMetrics; target: number }> = {
  first_help: { metric: 'helpCount', target: 1 },
  hours_10: { metric: 'givenMinutes', target: 10 * 60 },
  hours_50: { metric: 'givenMinutes', target: 50 * 60 },
  hours_100: { metric: 'givenMinutes', target: 100 * 60 },
  first_class: { metric: 'classCount', target: 1 },
  five_stars: { metric: 'fiveStarCount', target: 5 },
};

export const listEarnedBadges = (metrics: BadgeMetrics): BadgeCode[] =>
  BADGE_CODES.filter((code) => metrics[BADGE_RULES[code].metric] >= BADGE_RULES[code].target);
