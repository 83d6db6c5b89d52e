import type { SampleCommunity } from './community';

const BACKDATE_SQL = `
  WITH times AS (
    SELECT id, created_at - dense_rank() OVER (ORDER BY subject_id) * interval '23 hours 10 minutes'
      AS sent_at
    FROM notifications WHERE community_id = $1 AND kind IN ('event_created', 'committee_joined'))
  UPDATE notifications n SET created_at = sent_at, read_at = sent_at
  FROM times WHERE times.id = n.id`;

/** Spreads the announcements over the past days, so that they do not fill the top of every inbox. */
export const backdateEventNotifications = async (sample: SampleCommunity): Promise<void> => {
  await sample.backdate(BACKDATE_SQL, [sample.community.id]);
};
