import type { Page } from '@hourkin/domain/api/common';
import type { Offer, offerRoutes } from '@hourkin/domain/api/offers';
import type { RouteQuery } from '@hourkin/domain/api/route';
import { DURATION_MAX_MINUTES } from '@hourkin/domain/limits';
import { getSkillLevel } from '@hourkin/domain/skills';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { buildBoundedKeysetSql, loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { requireFound } from '../errors';
import { buildRatingSql, buildSkillMinutesSql } from '../ledger/totals';
import { buildNotBlockedSql } from '../moderation/blockChecks';
import {
  buildVisibleReviewsSql,
  serializeReview,
  type ReviewViewRow,
} from '../reviews/serialization';

type DerivedField = 'teacher' | 'teacher_level' | 'seats_left' | 'participants' | 'reviews';

/** A page has hundreds of seats, and a tuple is cheaper to build and parse than an object. */
type SeatTuple = [
  memberId: string,
  displayName: string | null,
  avatarKey: string | null,
  attended: boolean,
];

interface OfferViewRow extends Omit<Offer, DerivedField> {
  teacher: MemberSummaryRow;
  teacher_skill_minutes: number;
  participants: SeatTuple[];
  reviews: ReviewViewRow[];
  agenda_key: number;
}

// In every query of this module, $1 is the community's id and $2 is the viewer's id.

export const IS_UNHELD_SQL = `o.status IN ('open', 'full')`;
const IS_UPCOMING_SQL = `${IS_UNHELD_SQL} AND o.starts_at + o.minutes * interval '1 minute' > now()`;
/** No upcoming class starts earlier. As a bound, it lets an index skip the past classes. */
const EARLIEST_UPCOMING_START_SQL = `now() - interval '${DURATION_MAX_MINUTES} minutes'`;
const START_MS_SQL = '(extract(epoch FROM o.starts_at) * 1000)::bigint';
/** More than twice the milliseconds of any date with a four-digit year. */
const AGENDA_KEY_LIMIT = 6e14;

/** Ascending, this sorts upcoming classes from the soonest, then the others from the latest. */
const AGENDA_KEY_SQL = `
  CASE WHEN ${IS_UPCOMING_SQL} THEN ${START_MS_SQL} ELSE ${AGENDA_KEY_LIMIT} - ${START_MS_SQL} END`;

const PARTICIPANTS_SQL = `(
  SELECT coalesce(json_agg((
    SELECT json_build_array(id, display_name, avatar_key, seat.attended)
    FROM users WHERE id = seat.member_id
  ) ORDER BY seat.joined_at, seat.member_id), '[]')
  FROM class_seats seat WHERE seat.offer_id = o.id)`;

const LEDGER_MINUTES_SQL = `(
  SELECT coalesce(sum(minutes), 0) FROM ledger_entries
  WHERE user_id = $2 AND (ref_id = o.id OR (subject_id = o.id AND reason = 'correction')))`;

/** NULL when the viewer has no seat. */
const HAS_ATTENDED_SQL =
  '(SELECT attended FROM class_seats WHERE offer_id = o.id AND member_id = $2)';

const UNREAD_MESSAGE_COUNT_SQL = `(
  SELECT count(*) FROM messages message
  LEFT JOIN thread_reads reader ON reader.thread_id = o.id AND reader.user_id = $2
  WHERE message.thread_id = o.id AND message.author_id <> $2
    AND ${buildNotBlockedSql('$2', 'message.author_id')}
    AND message.created_at > coalesce(reader.read_until, '-infinity'))`;

const buildOffersSql = (sourceSql: string): string => `
  SELECT o.id, o.community_id, o.teacher_id, o.title, o.description, o.skill, o.seats, o.minutes,
    o.starts_at, o.place, o.status, o.revision, o.created_at, o.held_at, o.settled_at,
    ${AGENDA_KEY_SQL} AS agenda_key,
    ${buildMemberSummarySql('o.teacher_id')} AS teacher,
    ${buildSkillMinutesSql('$1', 'o.teacher_id', 'o.skill')} AS teacher_skill_minutes,
    ${buildRatingSql('$1', 'o.teacher_id')} AS teacher_rating,
    ${PARTICIPANTS_SQL} AS participants,
    CASE WHEN o.settled_at IS NULL THEN '[]' ELSE ${buildVisibleReviewsSql('o.id', '$2')} END
      AS reviews,
    CASE WHEN o.settled_at IS NULL THEN 0 ELSE ${LEDGER_MINUTES_SQL} END AS ledger_minutes,
    CASE WHEN o.teacher_id = $2 OR ${HAS_ATTENDED_SQL} IS NOT NULL
      THEN ${UNREAD_MESSAGE_COUNT_SQL} ELSE 0 END AS unread_message_count
  FROM ${sourceSql} o
  WHERE o.community_id = $1`;

const selectOffer = defineQuery<OfferViewRow>(`${buildOffersSql('class_offers')} AND o.id = $3`);

const selectUpcomingPage = defineQuery<OfferViewRow>(`
  ${buildOffersSql('class_offers')} AND ${IS_UPCOMING_SQL}
    AND o.starts_at > ${EARLIEST_UPCOMING_START_SQL}
    AND ${buildBoundedKeysetSql(['o.starts_at', 'o.id'], '>', ['$3', '$4'])}
  ORDER BY o.starts_at, o.id LIMIT $5`);

const IS_AFTER_CURSOR_SQL = `(${AGENDA_KEY_SQL}, o.id) > ($3::bigint, $4)`;

/**
 * A page of upcoming classes and a page of the others, each read in order from an index on
 * `startSql`. `fromSql` ends in a WHERE clause.
 */
const buildAgendaSourceSql = (fromSql: string, startSql: string): string => {
  const selectSql = `SELECT o.* ${fromSql} AND o.community_id = $1 AND ${IS_AFTER_CURSOR_SQL}`;
  return `(
    (${selectSql} AND ${IS_UPCOMING_SQL} AND ${startSql} > ${EARLIEST_UPCOMING_START_SQL}
      ORDER BY ${startSql}, o.id LIMIT $5)
    UNION ALL
    (${selectSql} AND NOT (${IS_UPCOMING_SQL})
      AND ${startSql} <= to_timestamp(greatest(${AGENDA_KEY_LIMIT} - $3, 0) / 1000 + 1)
      ORDER BY ${startSql} DESC, o.id LIMIT $5))`;
};

const JOINED_OFFERS_SQL = buildAgendaSourceSql(
  'FROM class_seats seat JOIN class_offers o ON o.id = seat.offer_id WHERE seat.member_id = $2',
  'seat.offer_starts_at',
);

const TAUGHT_OFFERS_SQL = buildAgendaSourceSql(
  'FROM class_offers o WHERE o.teacher_id = $2',
  'o.starts_at',
);

/** Once a class is settled no hours wait on a review, so it is asked for only for a week. */
const IS_RECENTLY_HELD_SQL = `held_at > now() - interval '7 days'`;
const IS_UNREVIEWED_SQL =
  '(SELECT id FROM reviews WHERE subject_id = o.id AND from_id = $2) IS NULL';

/**
 * The bound on the start lets an index skip the viewer's older seats. The ORDER BY keeps the
 * planner from finding the minimum by reading all classes in the order of their start.
 */
const RECENTLY_ATTENDED_OFFERS_SQL = `(
  SELECT offer.*
  FROM class_seats, LATERAL (SELECT * FROM class_offers WHERE id = offer_id LIMIT 1) offer
  WHERE member_id = $2 AND attended AND offer_starts_at >= (
    SELECT min(starts_at) FROM (
      SELECT starts_at FROM class_offers WHERE community_id = $1 AND ${IS_RECENTLY_HELD_SQL}
      ORDER BY held_at) recent))`;

const WAITING_OFFERS_SQL = `(
  SELECT * FROM class_offers o
  WHERE o.teacher_id = $2 AND ${IS_UNHELD_SQL} AND o.starts_at <= now()
    AND EXISTS (SELECT FROM class_seats WHERE offer_id = o.id)
  UNION ALL
  SELECT * FROM class_offers o
  WHERE o.status = 'held' AND o.settled_at IS NULL AND ${HAS_ATTENDED_SQL} AND ${IS_UNREVIEWED_SQL}
  UNION ALL
  SELECT * FROM ${RECENTLY_ATTENDED_OFFERS_SQL} o
  WHERE o.settled_at IS NOT NULL AND ${IS_RECENTLY_HELD_SQL} AND ${IS_UNREVIEWED_SQL})`;

const defineAgendaList = (sourceSql: string) =>
  ({
    order: 'digitsAscending',
    sortColumn: 'agenda_key',
    selectPage: defineQuery<OfferViewRow>(`
      ${buildOffersSql(sourceSql)} AND ${IS_AFTER_CURSOR_SQL} ORDER BY agenda_key, o.id LIMIT $5`),
  }) as const;

const LISTS_BY_FILTER = {
  upcoming: { order: 'timeAscending', sortColumn: 'starts_at', selectPage: selectUpcomingPage },
  joined: defineAgendaList(JOINED_OFFERS_SQL),
  teaching: defineAgendaList(TAUGHT_OFFERS_SQL),
  waiting: defineAgendaList(WAITING_OFFERS_SQL),
} as const;

const serializeOffer = (context: MemberContext, row: OfferViewRow): Offer => ({
  id: row.id,
  community_id: row.community_id,
  teacher_id: row.teacher_id,
  teacher_rating: row.teacher_rating,
  title: row.title,
  description: row.description,
  skill: row.skill,
  seats: row.seats,
  minutes: row.minutes,
  starts_at: row.starts_at,
  place: row.place,
  status: row.status,
  revision: row.revision,
  created_at: row.created_at,
  held_at: row.held_at,
  settled_at: row.settled_at,
  ledger_minutes: row.ledger_minutes,
  unread_message_count: row.unread_message_count,
  teacher: serializeMember(context, row.teacher),
  teacher_level: getSkillLevel(row.teacher_skill_minutes),
  seats_left: row.seats - row.participants.length,
  participants: row.participants.map(([id, display_name, avatar_key, attended]) => ({
    member_id: id,
    member: serializeMember(context, { id, display_name, avatar_key }),
    attended,
  })),
  reviews: row.reviews.map((review) => serializeReview(context, review)),
});

export const getOffer = async (context: MemberContext, offerId: string): Promise<Offer> => {
  const [row] = await selectOffer(context.db, [context.communityId, context.userId, offerId]);
  return serializeOffer(context, requireFound(row));
};

export const listOffers = async (
  context: MemberContext,
  query: RouteQuery<typeof offerRoutes.listOffers>,
): Promise<Page<Offer>> => {
  const { order, sortColumn, selectPage } = LISTS_BY_FILTER[query.filter];
  const page = await loadPage(query, {
    order,
    selectRows: (bounds) =>
      selectPage(context.db, [context.communityId, context.userId, ...bounds]),
    getSortValue: (row) => String(row[sortColumn]),
  });
  return mapPage(page, (row) => serializeOffer(context, row));
};
