import type { BalanceSnapshot } from './api/wallet';
import { BADGE_CODES, type BadgeCode } from './badges';

export interface BalanceChange {
  kind: 'credited' | 'debited' | 'exchanged' | 'corrected' | 'badge';
  previousMinutes: number;
  currentMinutes: number;
  newBadges: BadgeCode[];
  /** The last exchange that moved the balance. Null when only the badges changed. */
  exchange: BalanceSnapshot['last_exchange'];
}

const getChangeKind = (givenDelta: number, receivedDelta: number): BalanceChange['kind'] => {
  if (givenDelta < 0 || receivedDelta < 0) return 'corrected';
  if (givenDelta > 0) return receivedDelta > 0 ? 'exchanged' : 'credited';
  return receivedDelta > 0 ? 'debited' : 'badge';
};

/** Returns null when the totals are equal and `current` has no new badge. */
export const getBalanceChange = (
  previous: BalanceSnapshot,
  current: BalanceSnapshot,
): BalanceChange | null => {
  const kind = getChangeKind(
    current.given_minutes - previous.given_minutes,
    current.received_minutes - previous.received_minutes,
  );
  const newBadges = BADGE_CODES.filter(
    (code) => current.badges.includes(code) && !previous.badges.includes(code),
  );
  if (kind === 'badge' && newBadges.length === 0) return null;

  return {
    kind,
    previousMinutes: previous.given_minutes - previous.received_minutes,
    currentMinutes: current.given_minutes - current.received_minutes,
    newBadges,
    exchange: kind === 'badge' ? null : current.last_exchange,
  };
};
