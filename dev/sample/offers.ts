import { TZDate } from '@date-fns/tz';
import { offerRoutes } from '@hourkin/domain/api/offers';
import { addDays } from 'date-fns/addDays';
import { parse } from 'date-fns/parse';
import { createClass } from '../classes';
import type { SampleCommunity } from './community';
import { SAMPLE_CLASSES, type SampleClass } from './offers/classes';

/** A badge has the timestamp of the ledger row that was written in the same transaction. */
const BACKDATE_CLASSES_SQL = `
  WITH times AS (
    SELECT id, starts_at + minutes * interval '1 minute' AS ended_at,
      least(starts_at, now()) - interval '4 days' AS offered_at
    FROM class_offers WHERE community_id = $1),
  updated_reviews AS (
    UPDATE reviews SET created_at = ended_at FROM times WHERE subject_id = times.id),
  updated_badges AS (
    UPDATE badges b SET earned_at = ended_at
    FROM ledger_entries e JOIN times ON times.id = e.subject_id
    WHERE b.community_id = $1 AND e.user_id = b.user_id AND e.created_at = b.earned_at
    RETURNING b.user_id, b.code, b.earned_at),
  notification_times AS (
    SELECT n.id, CASE WHEN kind = 'class_joined' THEN offered_at ELSE ended_at END AS sent_at
    FROM notifications n JOIN times ON times.id = n.subject_id WHERE kind <> 'message'
    UNION ALL
    SELECT n.id, b.earned_at
    FROM notifications n JOIN updated_badges b ON b.user_id = n.user_id AND b.code = n.badge_code),
  updated_notifications AS (
    UPDATE notifications n SET created_at = sent_at, read_at = sent_at
    FROM notification_times t WHERE t.id = n.id)
  UPDATE class_offers o SET created_at = offered_at,
    held_at = CASE WHEN held_at IS NOT NULL THEN ended_at END,
    settled_at = CASE WHEN settled_at IS NOT NULL THEN ended_at END
  FROM times WHERE o.id = times.id`;

const seedClass = async (
  { community, members, backdate }: SampleCommunity,
  { fields, dayOffset, time, attendees, messages = [], reviews = [], ...people }: SampleClass,
): Promise<void> => {
  const teacher = members[people.teacher];
  const day = addDays(TZDate.tz(community.time_zone), dayOffset);
  const startsAt = parse(time, 'HH:mm', day).toISOString();
  const isPast = dayOffset < 0;

  const { id } = await createClass({
    communityId: community.id,
    teacher,
    participants: people.participants.map((name) => members[name]),
    fields: isPast ? fields : { ...fields, starts_at: startsAt },
  });
  if (isPast)
    await backdate('UPDATE class_offers SET starts_at = $2 WHERE id = $1', [id, startsAt]);

  const params = { id };
  for (const [author, body] of messages) {
    await members[author].call(offerRoutes.sendOfferMessage, { params, body: { body } });
  }
  if (attendees) {
    const body = { attendee_ids: attendees.map((name) => members[name].id) };
    await teacher.call(offerRoutes.holdOffer, { params, body });
  }
  for (const [author, stars, comment] of reviews) {
    await members[author].call(offerRoutes.reviewOffer, { params, body: { stars, comment } });
  }
};

export const seedOffers = async (sample: SampleCommunity): Promise<void> => {
  for (const sampleClass of SAMPLE_CLASSES) await seedClass(sample, sampleClass);
  await sample.backdate(BACKDATE_CLASSES_SQL, [sample.community.id]);
};
