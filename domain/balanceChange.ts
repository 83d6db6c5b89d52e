import * as v from 'valibot';
import { BADGE_CODES, type BadgeCode } from './badges';

export const BalanceSnapshotSchema = v.object({
  user_id: v.string(),
  community_id: v.string(),
  given_minutes: v.number(),
  balance_minutes: v.number(),
  badges: v.array(v.object({ code: v.picklist(BADGE_CODES) })),
});
export type BalanceSnapshot = v.InferOutput<typeof BalanceSnapshotSchema>;

export interface BalanceChange {
  kind: 'credited' | 'debited' | 'exchanged' | 'corrected' | 'badge';
  previousMinutes: number;
  currentMinutes: number;
  newBadges: BadgeCode[];
}

const getChangeKind = (givenDelta: number, receivedDelta: number): BalanceChange['kind'] => {
  if (givenDelta < 0 || receivedDelta < 0) return 'corrected';
  if (givenDelta > 0) return receivedDelta > 0 ? 'exchanged' : 'credited';
  return receivedDelta > 0 ? 'debited' : 'badge';
};

/** Returns null when nothing changed, or when the snapshots belong to different memberships. */
export const getBalanceChange = (
  previous: BalanceSnapshot | null,
  current: BalanceSnapshot,
): BalanceChange | null => {
  if (previous?.user_id !== current.user_id || previous.community_id !== current.community_id) {
    return null;
  }
  const givenDelta = current.given_minutes - previous.given_minutes;
  const receivedDelta = givenDelta - (current.balance_minutes - previous.balance_minutes);
  const newBadges = current.badges
    .map((badge) => badge.code)
    .filter((code) => !previous.badges.some((badge) => badge.code === code));
  if (givenDelta === 0 && receivedDelta === 0 && newBadges.length === 0) return null;

  return {
    kind: getChangeKind(givenDelta, receivedDelta),
    previousMinutes: previous.balance_minutes,
    currentMinutes: current.balance_minutes,
    newBadges,
  };
};
