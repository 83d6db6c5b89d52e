import type { Page } from '@hourkin/domain/api/common';
import type { CommunityEvent, eventRoutes } from '@hourkin/domain/api/events';
import type { RouteQuery } from '@hourkin/domain/api/route';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { buildBoundedKeysetSql, loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { requireFound } from '../errors';

export type EventViewRow = Omit<CommunityEvent, 'author' | 'first_attendees'> & {
  author: MemberSummaryRow;
  first_attendees: MemberSummaryRow[];
};

const IS_PUBLIC = "e.status IN ('published', 'cancelled')";

const buildEventsSql = (viewerIdSql: string): string => `
  SELECT e.id, e.community_id, e.committee_id, e.type, e.status, e.title, e.description,
    e.starts_at, e.ends_at, e.location, e.goal_amount::float8 AS goal_amount,
    e.donation_url, e.decline_note, e.sequence, e.created_by, e.created_at,
    ${buildMemberSummarySql('e.created_by')} AS author,
    coalesce(
      (SELECT currency FROM donations WHERE event_id = e.id ORDER BY created_at LIMIT 1),
      (SELECT currency FROM communities WHERE id = e.community_id)) AS currency,
    (SELECT json_build_object('id', id, 'name', name, 'chair_id', chair_id)
      FROM committees WHERE id = e.committee_id) AS committee,
    (SELECT coalesce(sum(amount), 0)::float8 FROM donations WHERE event_id = e.id)
      AS raised_amount,
    (SELECT json_build_object(
        'yes', count(*) FILTER (WHERE answer = 'yes'),
        'maybe', count(*) FILTER (WHERE answer = 'maybe'),
        'no', count(*) FILTER (WHERE answer = 'no'))
      FROM rsvps WHERE event_id = e.id) AS rsvp_counts,
    to_json(ARRAY(
      SELECT ${buildMemberSummarySql('r.user_id')} FROM rsvps r
      WHERE r.event_id = e.id AND r.answer = 'yes'
      ORDER BY r.answered_at, r.user_id LIMIT 3)) AS first_attendees,
    (SELECT answer FROM rsvps WHERE event_id = e.id AND user_id = ${viewerIdSql}) AS my_answer
  FROM events e`;

/** Selects the events that the caller may see. Takes the values of `getViewerValues`. */
const SELECT_EVENTS = `
  ${buildEventsSql('$2')}
  WHERE e.community_id = $1 AND (${IS_PUBLIC} OR e.created_by = $2 OR $3)`;

const getViewerValues = ({ communityId, userId, role }: MemberContext) => [
  communityId,
  userId,
  role === 'admin',
];

const selectEvent = defineQuery<EventViewRow>(`${SELECT_EVENTS} AND e.id = $4`);

/** The second condition follows from the first, and lets an index on starts_at skip the past. */
const buildEndsAfterSql = (instantSql: string): string => `
  e.ends_at > ${instantSql} AND e.starts_at > ${instantSql} - (
    SELECT max(ends_at - starts_at) FROM events WHERE community_id = $1)`;

const defineEventList = (conditionSql: string, order: 'timeAscending' | 'timeDescending') => {
  const [comparison, direction] =
    order === 'timeAscending' ? (['>', 'ASC'] as const) : (['<', 'DESC'] as const);
  const definePageQuery = (committeeSql: string) =>
    defineQuery<EventViewRow>(`
      ${SELECT_EVENTS} AND (${conditionSql}) AND ${committeeSql}
        AND ${buildEndsAfterSql('$5::timestamptz')} AND e.starts_at < $6
        AND ${buildBoundedKeysetSql(['e.starts_at', 'e.id'], comparison, ['$7', '$8'])}
      ORDER BY e.starts_at ${direction}, e.id ${direction} LIMIT $9`);
  return {
    order,
    selectCommunityRows: definePageQuery('$4::uuid IS NULL'),
    selectCommitteeRows: definePageQuery('e.committee_id = $4'),
  };
};

const EVENT_LISTS = {
  upcoming: defineEventList(`${IS_PUBLIC} AND ${buildEndsAfterSql('now()')}`, 'timeAscending'),
  past: defineEventList(
    `${IS_PUBLIC} AND e.starts_at < now() AND e.ends_at <= now()`,
    'timeDescending',
  ),
  all: defineEventList(IS_PUBLIC, 'timeAscending'),
  proposals: defineEventList(
    "e.status = 'proposed' OR (e.status = 'declined' AND e.created_by = $2 AND e.ends_at > now())",
    'timeAscending',
  ),
};

const serializeEvent = (context: MemberContext, row: EventViewRow): CommunityEvent => ({
  ...row,
  author: serializeMember(context, row.author),
  first_attendees: row.first_attendees.map((member) => serializeMember(context, member)),
});

/** A SQL expression for a public event as JSON, for embedding in another statement's row. */
export const buildEmbeddedEventSql = (eventIdSql: string, viewerIdSql: string): string => `(
  SELECT to_json(embedded) FROM (
    ${buildEventsSql(viewerIdSql)} WHERE e.id = ${eventIdSql} AND ${IS_PUBLIC}) embedded)`;

/** PostgreSQL's JSON has times with a UTC offset, where the API has `Z`. */
export const serializeEmbeddedEvent = (
  context: MemberContext,
  row: EventViewRow,
): CommunityEvent => ({
  ...serializeEvent(context, row),
  starts_at: new Date(row.starts_at).toISOString(),
  ends_at: new Date(row.ends_at).toISOString(),
  created_at: new Date(row.created_at).toISOString(),
});

/** Returns null for an event of another community and for another member's proposal. */
export const findEvent = async (
  context: MemberContext,
  eventId: string,
): Promise<CommunityEvent | null> => {
  const [row] = await selectEvent(context.db, [...getViewerValues(context), eventId]);
  return row ? serializeEvent(context, row) : null;
};

export const getEvent = async (context: MemberContext, eventId: string): Promise<CommunityEvent> =>
  requireFound(await findEvent(context, eventId));

export const listEvents = async (
  context: MemberContext,
  query: RouteQuery<typeof eventRoutes.listEvents>,
): Promise<Page<CommunityEvent>> => {
  const { order, selectCommunityRows, selectCommitteeRows } = EVENT_LISTS[query.filter];
  const selectRows = query.committee_id ? selectCommitteeRows : selectCommunityRows;
  const filterValues = [query.committee_id, query.from ?? '-infinity', query.to ?? 'infinity'];
  const page = await loadPage(query, {
    order,
    selectRows: (bounds) =>
      selectRows(context.db, [...getViewerValues(context), ...filterValues, ...bounds]),
    getSortValue: (row) => row.starts_at,
  });
  return mapPage(page, (row) => serializeEvent(context, row));
};
