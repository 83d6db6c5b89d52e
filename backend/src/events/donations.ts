import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@hourkin/domain/api/common';
import type { Donation, eventRoutes } from '@hourkin/domain/api/events';
import type { RouteBody } from '@hourkin/domain/api/route';
import { isFundraising } from '@hourkin/domain/events';
import { recordAdminAction } from '../communities/adminLog';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { ApiError } from '../errors';
import { DonationEntity } from './entities';
import { lockEventForAction, requireCurrencyPrecision } from './guards';
import { publishEventChange } from './notifications';
import { getEvent } from './queries';

type DonationViewRow = Omit<Donation, 'recorder'> & { recorder: MemberSummaryRow };

const selectDonationPage = defineQuery<DonationViewRow>(`
  SELECT d.id, d.event_id, d.amount::float8, d.note, d.recorded_by, d.created_at,
    ${buildMemberSummarySql('d.recorded_by')} AS recorder
  FROM donations d
  WHERE d.event_id = $1 AND (d.created_at, d.id) < ($2, $3)
  ORDER BY d.created_at DESC, d.id DESC LIMIT $4`);

export const listDonations = async (
  context: MemberContext,
  eventId: string,
  query: PageQuery,
): Promise<Page<Donation>> => {
  const event = await getEvent(context, eventId);
  const page = await loadPage(query, {
    order: 'timeDescending',
    selectRows: (bounds) => selectDonationPage(context.db, [event.id, ...bounds]),
    getSortValue: (row) => row.created_at,
  });
  return mapPage(page, (row) => ({ ...row, recorder: serializeMember(context, row.recorder) }));
};

export const recordDonation = async (
  context: MemberContext,
  eventId: string,
  donation: RouteBody<typeof eventRoutes.recordDonation>,
): Promise<void> => {
  const event = await lockEventForAction(context, eventId, 'record_donation');
  if (!isFundraising(event)) throw new ApiError(409, 'event_not_fundraiser');
  requireCurrencyPrecision(event.currency, 'amount', donation.amount);

  await context.db.insert(DonationEntity, {
    ...donation,
    id: randomUUID(),
    community_id: context.communityId,
    event_id: eventId,
    currency: event.currency,
    recorded_by: context.userId,
  });
  await recordAdminAction(context, 'donation_recorded', eventId);
  await publishEventChange(context, event);
};

export const deleteDonation = async (
  context: MemberContext,
  eventId: string,
  donationId: string,
): Promise<void> => {
  const event = await lockEventForAction(context, eventId, 'record_donation');
  const result = await context.db.delete(DonationEntity, { id: donationId, event_id: eventId });
  if (!result.affected) throw new ApiError(404, 'not_found');

  await recordAdminAction(context, 'donation_deleted', eventId);
  await publishEventChange(context, event);
};
