import { randomUUID } from 'node:crypto';
import type { ExchangeType, LedgerReason, LedgerSide } from '@hourkin/domain/ledger';
import type { NotificationKind } from '@hourkin/domain/notifications';
import type { Skill } from '@hourkin/domain/skills';
import type { MemberContext } from '../context';
import { notifyMembers } from '../notifications/delivery';
import { syncBadges } from './badges';
import { LedgerEntryEntity, type LedgerEntryRow } from './entities';

interface LedgerTransfer {
  subjectType: ExchangeType;
  subjectId: string;
  skill: Skill;
  /** The `YYYY-MM-DD` day of the work, in the community's time zone. */
  workedOn: string;
  giverId: string;
  receiverIds: readonly string[];
  /** What each receiver pays the giver. Negative in a correction. */
  minutesPerReceiver: number;
  /** The giver's elapsed time. Zero or negative in a correction. */
  clockMinutes: number;
  /** The id of the ledger_corrections row, when the transfer lowers an earlier credit. */
  correctionId?: string;
}

const REASONS: Record<ExchangeType, Record<LedgerSide, LedgerReason>> = {
  request: { given: 'service_given', received: 'service_received' },
  class: { given: 'class_taught', received: 'class_attended' },
};

type NewLedgerEntry = Omit<LedgerEntryRow, 'created_at'>;

const buildEntries = (communityId: string, transfer: LedgerTransfer): NewLedgerEntry[] => {
  const { subjectType, giverId, receiverIds, minutesPerReceiver, correctionId } = transfer;

  const buildCommonColumns = (side: LedgerSide) => ({
    id: randomUUID(),
    community_id: communityId,
    side,
    reason: correctionId ? 'correction' : REASONS[subjectType][side],
    ref_id: correctionId ?? transfer.subjectId,
    subject_type: subjectType,
    subject_id: transfer.subjectId,
    skill: transfer.skill,
    worked_on: transfer.workedOn,
  });

  const giverEntry = {
    ...buildCommonColumns('given'),
    user_id: giverId,
    counterparty_id: subjectType === 'request' ? (receiverIds[0] ?? null) : null,
    minutes: minutesPerReceiver * receiverIds.length,
    clock_minutes: transfer.clockMinutes,
  };
  const receiverEntries = receiverIds.map((receiverId) => ({
    ...buildCommonColumns('received'),
    user_id: receiverId,
    counterparty_id: giverId,
    minutes: -minutesPerReceiver,
    clock_minutes: 0,
  }));
  return [giverEntry, ...receiverEntries];
};

const getNotificationKind = ({ reason, side }: NewLedgerEntry): NotificationKind => {
  if (reason === 'correction') return 'hours_corrected';
  return side === 'given' ? 'hours_credited' : 'hours_debited';
};

/**
 * The only writer of the ledger. It also updates badges and notifies the members involved.
 * The caller holds the subject's row lock and has already published the subject's reviews.
 */
export const writeLedgerTransfer = async (
  context: MemberContext,
  transfer: LedgerTransfer,
): Promise<void> => {
  const entries = buildEntries(context.communityId, transfer);
  await context.db.insert(LedgerEntryEntity, entries);

  for (const entry of entries) {
    await notifyMembers(context, [entry.user_id], {
      kind: getNotificationKind(entry),
      actorId: context.userId,
      subjectType: transfer.subjectType,
      subjectId: transfer.subjectId,
      minutes: entry.minutes,
    });
  }
  await syncBadges(context, [transfer.giverId, ...transfer.receiverIds]);
};
