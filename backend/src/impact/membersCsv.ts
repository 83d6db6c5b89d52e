import type { Role } from '@hourkin/domain/api/communities';
import type { Skill } from '@hourkin/domain/skills';
import type { MemberContext } from '../context';
import { MIN_UUID } from '../db/pagination';
import { defineQuery } from '../db/query';
import { getTranslator } from '../i18n';
import { buildWalletTotalsSql } from '../ledger/totals';
import { convertToHours, generateCsv } from './csv';

interface MemberCsvRow {
  user_id: string;
  display_name: string | null;
  email: string | null;
  offered_skills: Skill[];
  role: Role;
  status: 'active' | 'removed' | 'left';
  joined_on: string;
  given_minutes: number;
  received_minutes: number;
  balance_minutes: number;
}

const COLUMNS = [
  'member',
  'email',
  'role',
  'status',
  'joinedOn',
  'given',
  'received',
  'balance',
  'offeredSkills',
  'memberId',
] as const;

/** Former members are included, so that the balances sum to zero. */
const selectMemberBatch = defineQuery<MemberCsvRow>(`
  SELECT m.user_id, u.display_name, u.email, u.offered_skills, m.role,
    CASE WHEN m.has_left THEN 'left' ELSE m.status END AS status,
    (m.joined_at AT TIME ZONE c.time_zone)::date AS joined_on,
    totals.given_minutes, totals.received_minutes, totals.balance_minutes
  FROM (
    SELECT user_id, role, status, has_left, joined_at FROM memberships
    WHERE community_id = $1 AND user_id > $2 ORDER BY user_id LIMIT $3
  ) m
  JOIN users u ON u.id = m.user_id
  JOIN communities c ON c.id = $1
  CROSS JOIN LATERAL ${buildWalletTotalsSql('$1', 'm.user_id')} totals
  ORDER BY m.user_id`);

export const generateMembersCsv = ({
  db,
  communityId,
  language,
}: MemberContext): AsyncGenerator<string> => {
  const t = getTranslator(language);
  const listFormatter = new Intl.ListFormat(language, { style: 'narrow' });

  return generateCsv<MemberCsvRow>({
    header: COLUMNS.map((column) => t(`impact.csv.columns.${column}`)),
    selectBatch: (lastRow, rowLimit) =>
      selectMemberBatch(db, [communityId, lastRow?.user_id ?? MIN_UUID, rowLimit]),
    toRecord: (row) => [
      row.display_name ?? t('communities.formerMember'),
      row.email,
      t(`impact.csv.roles.${row.role}`),
      t(`impact.csv.statuses.${row.status}`),
      row.joined_on,
      convertToHours(row.given_minutes),
      convertToHours(row.received_minutes),
      convertToHours(row.balance_minutes),
      listFormatter.format(row.offered_skills.map((skill) => t(`skills.${skill}`))),
      row.user_id,
    ],
  });
};
