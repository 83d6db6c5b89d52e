import type { AdminLogEntry } from '@hourkin/domain/api/admin';
import type { Page, PageQuery } from '@hourkin/domain/api/common';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { buildVisibleTitleSql } from './titles';

type LogRow = Omit<AdminLogEntry, 'actor' | 'member'> & {
  actor: MemberSummaryRow;
  member: MemberSummaryRow | null;
};

const selectLogPage = defineQuery<LogRow>(`
  SELECT entry.id, entry.action, entry.subject_id, entry.created_at,
    ${buildMemberSummarySql('entry.actor_id')} AS actor,
    ${buildMemberSummarySql('entry.subject_id')} AS member,
    coalesce(${buildVisibleTitleSql('entry.subject_id', '$2')},
      (SELECT title FROM events WHERE id = entry.subject_id),
      (SELECT name FROM committees WHERE id = entry.subject_id)) AS title
  FROM admin_log_entries entry
  WHERE entry.community_id = $1 AND (entry.created_at, entry.id) < ($3, $4)
  ORDER BY entry.created_at DESC, entry.id DESC LIMIT $5`);

export const listAdminLog = async (
  context: MemberContext,
  query: PageQuery,
): Promise<Page<AdminLogEntry>> => {
  const { db, communityId, userId } = context;
  const page = await loadPage(query, {
    order: 'timeDescending',
    selectRows: (bounds) => selectLogPage(db, [communityId, userId, ...bounds]),
    getSortValue: (row) => row.created_at,
  });
  return mapPage(page, (row) => ({
    ...row,
    actor: serializeMember(context, row.actor),
    member: row.member && serializeMember(context, row.member),
  }));
};
