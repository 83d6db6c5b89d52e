import { randomUUID } from 'node:crypto';
import type { adminRoutes, Exchange } from '@hourkin/domain/api/admin';
import type { RouteBody } from '@hourkin/domain/api/route';
import { getClockMinutesChange, listRefunds } from '@hourkin/domain/corrections';
import { recordAdminAction } from '../communities/adminLog';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { LedgerCorrectionEntity } from '../ledger/entities';
import { writeLedgerTransfer } from '../ledger/writer';
import { publishChange } from '../live/messages';
import { lockOffer } from '../offers/lockedOffer';
import { lockRequest } from '../requests/transitions';
import { getExchange } from './exchanges';

/** Reads the exchange again after the lock, so that it includes a concurrent correction. */
const lockExchange = async (context: MemberContext, exchangeId: string): Promise<Exchange> => {
  const { subject_type } = await getExchange(context, exchangeId);
  if (subject_type === 'request') await lockRequest(context, exchangeId);
  else await lockOffer(context, exchangeId);
  return getExchange(context, exchangeId);
};

/** `minutes` is the new total rather than a difference, so a repeat cannot lower it further. */
export const correctCredit = async (
  context: MemberContext,
  exchangeId: string,
  { note, ...target }: RouteBody<typeof adminRoutes.correctCredit>,
): Promise<string> => {
  const { db, userId } = context;
  const exchange = await lockExchange(context, exchangeId);
  const receiverIds = exchange.receivers.map(({ member }) => member.id);
  if (target.receiver_id && !receiverIds.includes(target.receiver_id)) {
    throw new ApiError(400, 'correction_receiver_unknown', { field: 'receiver_id' });
  }

  const refunds = listRefunds(exchange, target);
  if (refunds.length === 0) throw new ApiError(409, 'correction_not_lower', { field: 'minutes' });
  if (refunds.some(({ member }) => member.id === userId)) {
    throw new ApiError(403, 'correction_benefits_caller');
  }

  // A transfer has one amount per receiver, and earlier corrections can leave attendees unequal.
  const refundAmounts = [...new Set(refunds.map(({ minutes }) => minutes))];
  for (const [index, amount] of refundAmounts.entries()) {
    const correctionId = randomUUID();
    await db.insert(LedgerCorrectionEntity, { id: correctionId, admin_id: userId, note });
    await writeLedgerTransfer(context, {
      correctionId,
      subjectType: exchange.subject_type,
      subjectId: exchange.id,
      skill: exchange.skill,
      workedOn: exchange.worked_on,
      giverId: exchange.giver.id,
      receiverIds: refunds
        .filter(({ minutes }) => minutes === amount)
        .map(({ member }) => member.id),
      minutesPerReceiver: -amount,
      clockMinutes: index === 0 ? getClockMinutesChange(exchange, refunds) : 0,
    });
  }

  await recordAdminAction(context, 'credit_corrected', exchange.id);
  await publishChange(context, 'member', exchange.giver.id);
  return exchange.id;
};
