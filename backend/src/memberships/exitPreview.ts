import type { ExitPreview } from '@hourkin/domain/api/memberships';
import { requireAdmin } from '../auth/access';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { defineQuery } from '../db/query';
import { requireFound } from '../errors';
import { buildWalletTotalsSql } from '../ledger/totals';
import { UNHELD_SEATS_SQL, UNHELD_TAUGHT_OFFERS_SQL } from '../offers/memberExit';
import { SUCCESSOR_SQL } from './ownership';

interface ExitPreviewRow extends Pick<
  ExitPreview,
  'counts' | 'balance_minutes' | 'is_only_member'
> {
  is_owner: boolean;
  next_admin: MemberSummaryRow | null;
}

/** $1 is the community's id and $2 is the departing member's id. */
const COUNTED_ROWS_SQL: Record<keyof ExitPreview['counts'], string> = {
  cancelled_requests: `requests
    WHERE community_id = $1 AND requester_id = $2 AND status IN ('open', 'accepted')`,
  reopened_requests: `requests
    WHERE community_id = $1 AND volunteer_id = $2 AND status = 'accepted'`,
  cancelled_classes: UNHELD_TAUGHT_OFFERS_SQL,
  seats: UNHELD_SEATS_SQL,
  rsvps: `rsvps r JOIN events e ON e.id = r.event_id
    WHERE e.community_id = $1 AND r.user_id = $2 AND r.answer <> 'no'
      AND e.status = 'published' AND e.ends_at > now()`,
  committees: `committee_members seat JOIN committees committee ON committee.id = seat.committee_id
    WHERE committee.community_id = $1 AND seat.user_id = $2`,
  due_reviews: `requests r
    WHERE r.community_id = $1 AND r.status = 'completed'
      AND (r.requester_id = $2 OR r.volunteer_id = $2)
      AND NOT EXISTS (SELECT FROM reviews WHERE subject_id = r.id AND from_id = $2)`,
};

const COUNT_PAIRS_SQL = Object.entries(COUNTED_ROWS_SQL)
  .map(([name, rowsSql]) => `'${name}', (SELECT count(*) FROM ${rowsSql})`)
  .join(', ');

const selectExitPreview = defineQuery<ExitPreviewRow>(`
  SELECT json_build_object(${COUNT_PAIRS_SQL}) AS counts, totals.balance_minutes,
    c.owner_id = m.user_id AS is_owner, NOT EXISTS (${SUCCESSOR_SQL}) AS is_only_member,
    (SELECT ${buildMemberSummarySql('successor.user_id')} FROM (${SUCCESSOR_SQL}) successor
      WHERE successor.role = 'admin') AS next_admin
  FROM memberships m JOIN communities c ON c.id = m.community_id,
    ${buildWalletTotalsSql('$1', '$2')} totals
  WHERE m.community_id = $1 AND m.user_id = $2`);

export const getExitPreview = async (
  context: MemberContext,
  userId: string,
): Promise<ExitPreview> => {
  if (userId !== context.userId) requireAdmin(context);
  const [row] = await selectExitPreview(context.db, [context.communityId, userId]);
  const { is_owner, next_admin, ...preview } = requireFound(row);
  return {
    ...preview,
    is_last_admin: is_owner && !next_admin,
    next_owner: is_owner && next_admin ? serializeMember(context, next_admin) : null,
  };
};
