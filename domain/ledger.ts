/** An exchange is a request or a class: the two subjects that are reviewed and credited. */
export const EXCHANGE_TYPES = ['request', 'class'] as const;
export type ExchangeType = (typeof EXCHANGE_TYPES)[number];

export const LEDGER_REASONS = [
  'service_given',
  'service_received',
  'class_taught',
  'class_attended',
  'correction',
] as const;
export type LedgerReason = (typeof LEDGER_REASONS)[number];

/** The wallet total that a ledger row belongs to. A correction keeps the side that it corrects. */
export const LEDGER_SIDES = ['given', 'received'] as const;
export type LedgerSide = (typeof LEDGER_SIDES)[number];
