import type { Committee, CommitteeMember } from '@hourkin/domain/api/committees';
import type { Page, PageQuery } from '@hourkin/domain/api/common';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { requireFound } from '../errors';
import { CommitteeEntity, type CommitteeRow } from './entities';

type CommitteeViewRow = Omit<Committee, 'chair' | 'first_members'> & {
  chair: MemberSummaryRow | null;
  first_members: MemberSummaryRow[];
  sort_name: string;
};

type CommitteeMemberViewRow = Omit<CommitteeMember, 'member'> & {
  member: MemberSummaryRow;
  sort_name: string;
};

const SELECT_COMMITTEES = `
  SELECT c.id, c.community_id, c.name, fold_text(c.name) AS sort_name, c.chair_id, c.created_at,
    ${buildMemberSummarySql('c.chair_id')} AS chair,
    (SELECT count(*) FROM committee_members WHERE committee_id = c.id) AS member_count,
    to_json(ARRAY(
      SELECT ${buildMemberSummarySql('m.user_id')} FROM committee_members m
      WHERE m.committee_id = c.id ORDER BY m.user_id LIMIT 3)) AS first_members,
    EXISTS (SELECT FROM committee_members WHERE committee_id = c.id AND user_id = $2) AS is_member,
    (SELECT count(*) FROM events
      WHERE committee_id = c.id AND status = 'published' AND ends_at > now())
      AS upcoming_event_count
  FROM committees c WHERE c.community_id = $1`;

const selectCommittee = defineQuery<CommitteeViewRow>(`${SELECT_COMMITTEES} AND c.id = $3`);

const selectCommitteePage = defineQuery<CommitteeViewRow>(`
  ${SELECT_COMMITTEES} AND (fold_text(c.name), c.id) > ($3, $4)
  ORDER BY fold_text(c.name), c.id LIMIT $5`);

const selectMemberPage = defineQuery<CommitteeMemberViewRow>(`
  SELECT m.user_id AS id, m.committee_id, m.user_id, u.search_name AS sort_name,
    ${buildMemberSummarySql('m.user_id')} AS member
  FROM committee_members m JOIN users u ON u.id = m.user_id
  WHERE m.committee_id = $1 AND (u.search_name, m.user_id) > ($2, $3)
  ORDER BY sort_name, m.user_id LIMIT $4`);

const serializeCommittee = (
  context: MemberContext,
  { sort_name: _sortName, ...row }: CommitteeViewRow,
): Committee => ({
  ...row,
  chair: row.chair && serializeMember(context, row.chair),
  first_members: row.first_members.map((member) => serializeMember(context, member)),
});

export const getCommittee = async (
  context: MemberContext,
  committeeId: string,
): Promise<Committee> => {
  const { db, communityId, userId } = context;
  const [row] = await selectCommittee(db, [communityId, userId, committeeId]);
  return serializeCommittee(context, requireFound(row));
};

export const lockCommittee = async (
  { db }: MemberContext,
  committeeId: string,
): Promise<CommitteeRow> =>
  requireFound(
    await db.findOne(CommitteeEntity, {
      where: { id: committeeId },
      lock: { mode: 'for_no_key_update' },
    }),
  );

export const listCommittees = async (
  context: MemberContext,
  query: PageQuery,
): Promise<Page<Committee>> => {
  const { db, communityId, userId } = context;
  const page = await loadPage(query, {
    order: 'textAscending',
    selectRows: (bounds) => selectCommitteePage(db, [communityId, userId, ...bounds]),
    getSortValue: (row) => row.sort_name,
  });
  return mapPage(page, (row) => serializeCommittee(context, row));
};

export const listCommitteeMembers = async (
  context: MemberContext,
  committeeId: string,
  query: PageQuery,
): Promise<Page<CommitteeMember>> => {
  const page = await loadPage(query, {
    order: 'textAscending',
    selectRows: (bounds) => selectMemberPage(context.db, [committeeId, ...bounds]),
    getSortValue: (row) => row.sort_name,
  });
  return mapPage(page, ({ sort_name: _sortName, ...row }) => ({
    ...row,
    member: serializeMember(context, row.member),
  }));
};
