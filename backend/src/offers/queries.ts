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
import { loadPage, mapPage } from '../db/pagination';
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

interface OfferViewRow extends Omit<Offer, DerivedField> {
  teacher: MemberSummaryRow;
  teacher_skill_minutes: number;
  participants: { member_id: string; member: MemberSummaryRow; attended: boolean }[];
  reviews: ReviewViewRow[];
  agenda_key: string;
}

// In every query of this module, $1 is the community's id and $2 is the viewer's id.

const IS_UNHELD_SQL = `o.status IN ('open', 'full')`;
const IS_UPCOMING_SQL = `${IS_UNHELD_SQL} AND o.starts_at + o.minutes * interval '1 minute' > now()`;
const START_SECONDS_SQL = 'extract(epoch FROM o.starts_at)';

/** Ascending, this sorts upcoming classes from the soonest, then the others from the latest. */
const AGENDA_KEY_SQL = `to_char(
  CASE WHEN ${IS_UPCOMING_SQL} THEN ${START_SECONDS_SQL} ELSE 9e10 - ${START_SECONDS_SQL} END,
  'FM00000000000')`;

const PARTICIPANTS_SQL = `(
  SELECT coalesce(json_agg(json_build_object(
    'member_id', seat.member_id, 'attended', seat.attended,
    'member', ${buildMemberSummarySql('seat.member_id')}
  ) ORDER BY seat.joined_at, seat.member_id), '[]')
  FROM class_seats seat WHERE seat.offer_id = o.id)`;

const LEDGER_MINUTES_SQL = `(
  SELECT coalesce(sum(minutes), 0) FROM ledger_entries
  WHERE user_id = $2 AND (ref_id = o.id OR (subject_id = o.id AND reason = 'correction')))`;

const HAS_JOINED_SQL = 'o.id IN (SELECT offer_id FROM class_seats WHERE member_id = $2)';

const UNREAD_MESSAGE_COUNT_SQL = `(
  SELECT count(*) FROM messages message
  LEFT JOIN thread_reads reader ON reader.thread_id = o.id AND reader.user_id = $2
  WHERE message.thread_id = o.id AND message.author_id <> $2
    AND ${buildNotBlockedSql('$2', 'message.author_id')}
    AND message.created_at > coalesce(reader.read_until, '-infinity'))`;

const SELECT_OFFERS = `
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
    CASE WHEN o.teacher_id = $2 OR ${HAS_JOINED_SQL} THEN ${UNREAD_MESSAGE_COUNT_SQL} ELSE 0 END
      AS unread_message_count
  FROM class_offers o
  WHERE o.community_id = $1`;

/** Once a class is settled no hours wait on a review, so it is asked for only for a week. */
const IS_WAITING_ON_VIEWER_SQL = `o.id IN (
  SELECT o.id FROM class_offers o
  WHERE o.teacher_id = $2 AND ${IS_UNHELD_SQL} AND o.starts_at <= now()
    AND EXISTS (SELECT FROM class_seats WHERE offer_id = o.id)
  UNION ALL
  SELECT o.id FROM class_seats seat JOIN class_offers o ON o.id = seat.offer_id
  WHERE seat.member_id = $2 AND seat.attended
    AND (o.settled_at IS NULL OR o.held_at > now() - interval '7 days')
    AND NOT EXISTS (SELECT FROM reviews WHERE subject_id = o.id AND from_id = $2))`;

const selectOffer = defineQuery<OfferViewRow>(`${SELECT_OFFERS} AND o.id = $3`);

// The lower bound on starts_at lets the index skip the community's past classes.
const selectUpcomingPage = defineQuery<OfferViewRow>(`
  ${SELECT_OFFERS} AND ${IS_UPCOMING_SQL}
    AND o.starts_at > now() - interval '${DURATION_MAX_MINUTES} minutes'
    AND (o.starts_at, o.id) > ($3, $4)
  ORDER BY o.starts_at, o.id LIMIT $5`);

/** A list of the viewer's own classes. Sorting it costs no more than their own history. */
const defineAgendaList = (filterSql: string) =>
  ({
    order: 'textAscending',
    sortColumn: 'agenda_key',
    selectPage: defineQuery<OfferViewRow>(`
      ${SELECT_OFFERS} AND ${filterSql} AND (${AGENDA_KEY_SQL}, o.id) > ($3, $4)
      ORDER BY agenda_key, o.id LIMIT $5`),
  }) as const;

const LISTS_BY_FILTER = {
  upcoming: { order: 'timeAscending', sortColumn: 'starts_at', selectPage: selectUpcomingPage },
  joined: defineAgendaList(HAS_JOINED_SQL),
  teaching: defineAgendaList('o.teacher_id = $2'),
  waiting: defineAgendaList(IS_WAITING_ON_VIEWER_SQL),
} as const;

const serializeOffer = (
  context: MemberContext,
  { agenda_key, teacher_skill_minutes, ...row }: OfferViewRow,
): Offer => ({
  ...row,
  teacher: serializeMember(context, row.teacher),
  teacher_level: getSkillLevel(teacher_skill_minutes),
  seats_left: row.seats - row.participants.length,
  participants: row.participants.map((seat) => ({
    ...seat,
    member: serializeMember(context, seat.member),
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
    getSortValue: (row) => row[sortColumn],
  });
  return mapPage(page, (row) => serializeOffer(context, row));
};
