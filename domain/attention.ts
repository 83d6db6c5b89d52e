/** What an admin should look at, in order of urgency. */
export const ATTENTION_KINDS = [
  'report',
  'request_unfilled',
  'review_missing',
  'request_overdue',
  'hours_disputed',
  'work_cancelled',
  'event_proposed',
  'newcomer_inactive',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

export const MISSING_REVIEW_DELAY_DAYS = 7;
export const NEWCOMER_DELAY_DAYS = 30;
export const DUE_SOON_DAYS = 3;

/** Counting stops here, so that a large backlog costs no more than a small one. */
export const ATTENTION_COUNT_LIMIT = 100;
