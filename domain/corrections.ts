import type { Exchange } from './api/admin';
import type { MemberSummary } from './api/common';

interface CorrectionTarget {
  /** What a corrected receiver pays afterwards. */
  minutes: number;
  /** Limits the correction to one attendee of a class. */
  receiver_id?: string | null;
}

export interface Refund {
  member: MemberSummary;
  minutes: number;
}

/** What each receiver gets back. Those who already pay `target.minutes` or less are omitted. */
export const listRefunds = (exchange: Exchange, target: CorrectionTarget): Refund[] =>
  exchange.receivers
    .filter(({ member }) => !target.receiver_id || member.id === target.receiver_id)
    .map(({ member, minutes }) => ({ member, minutes: minutes - target.minutes }))
    .filter((refund) => refund.minutes > 0);

/** The giver's elapsed time is the most that any receiver pays for. The result is at most zero. */
export const getClockMinutesChange = (exchange: Exchange, refunds: readonly Refund[]): number => {
  const minutesBefore = exchange.receivers.map(({ minutes }) => minutes);
  const minutesAfter = exchange.receivers.map(({ member, minutes }) => {
    const refund = refunds.find((candidate) => candidate.member.id === member.id);
    return minutes - (refund?.minutes ?? 0);
  });
  return Math.max(...minutesAfter) - Math.max(...minutesBefore);
};

/** The receivers who still pay something, except the admin, who must not gain from a correction. */
export const listCorrectableReceivers = (exchange: Exchange, adminId: string) =>
  exchange.receivers.filter(({ member, minutes }) => minutes > 0 && member.id !== adminId);
