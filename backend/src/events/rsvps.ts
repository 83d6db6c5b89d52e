import type { Page } from '@hourkin/domain/api/common';
import type { eventRoutes, Rsvp, RsvpAnswer } from '@hourkin/domain/api/events';
import type { RouteQuery } from '@hourkin/domain/api/route';
import { hasEnded } from '@hourkin/domain/events';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { ApiError } from '../errors';
import { RsvpEntity } from './entities';
import { lockEventForAction } from './guards';
import { publishEventChange } from './notifications';
import { getEvent } from './queries';

const selectRsvpPage = defineQuery<Omit<Rsvp, 'member'> & { member: MemberSummaryRow }>(`
  SELECT r.user_id AS id, r.event_id, r.user_id, r.answer, r.answered_at,
    ${buildMemberSummarySql('r.user_id')} AS member
  FROM rsvps r
  WHERE r.event_id = $1 AND r.answer = $2 AND (r.answered_at, r.user_id) > ($3, $4)
  ORDER BY r.answered_at, r.user_id LIMIT $5`);

export const listRsvps = async (
  context: MemberContext,
  eventId: string,
  query: RouteQuery<typeof eventRoutes.listRsvps>,
): Promise<Page<Rsvp>> => {
  const event = await getEvent(context, eventId);
  const page = await loadPage(query, {
    order: 'timeAscending',
    selectRows: (bounds) => selectRsvpPage(context.db, [event.id, query.answer, ...bounds]),
    getSortValue: (row) => row.answered_at,
  });
  return mapPage(page, (row) => ({ ...row, member: serializeMember(context, row.member) }));
};

export const setRsvp = async (
  context: MemberContext,
  eventId: string,
  answer: RsvpAnswer,
): Promise<void> => {
  const event = await lockEventForAction(context, eventId, 'rsvp');
  if (hasEnded(event)) throw new ApiError(409, 'event_ended');
  if (event.my_answer === answer) return;

  const rsvp = { event_id: eventId, user_id: context.userId, answer, answered_at: new Date() };
  await context.db.upsert(RsvpEntity, rsvp, ['event_id', 'user_id']);
  await publishEventChange(context, event);
};
