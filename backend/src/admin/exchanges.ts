import type { Exchange } from '@hourkin/domain/api/admin';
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
import { buildVisibleTitleSql } from './titles';

type ExchangeRow = Omit<Exchange, 'giver' | 'minutes' | 'receivers' | 'corrections'> & {
  /** The exchange's id in the API. `id` is that of a ledger row, by which the index is sorted. */
  subject_id: string;
  giver: MemberSummaryRow;
  receivers: { member: MemberSummaryRow; minutes: number }[];
  corrections: (Omit<Exchange['corrections'][number], 'admin'> & { admin: MemberSummaryRow })[];
};

// In every query of this module, $1 is the community's id and $2 is the viewer's id.

/** `credit` is the giver's original ledger row. */
const EXCHANGE_COLUMNS_SQL = `
  credit.subject_id, credit.community_id, credit.subject_type, credit.skill,
  credit.worked_on, credit.created_at,
  ${buildVisibleTitleSql('credit.subject_id', '$2')} AS title,
  ${buildMemberSummarySql('credit.user_id')} AS giver,
  (SELECT json_agg(receiver ORDER BY member ->> 'display_name' COLLATE "und-x-icu") FROM (
    SELECT ${buildMemberSummarySql('debit.user_id')} AS member, -sum(debit.minutes) AS minutes
    FROM ledger_entries debit WHERE debit.subject_id = credit.subject_id AND debit.side = 'received'
    GROUP BY debit.user_id
  ) receiver) AS receivers,
  (SELECT coalesce(json_agg(correction ORDER BY created_at, id), '[]') FROM (
    SELECT c.id, c.note, entry.minutes, entry.created_at,
      ${buildMemberSummarySql('c.admin_id')} AS admin
    FROM ledger_entries entry JOIN ledger_corrections c ON c.id = entry.ref_id
    WHERE entry.subject_id = credit.subject_id AND entry.side = 'given'
  ) correction) AS corrections`;

const IS_CREDIT_SQL = `credit.reason IN ('service_given', 'class_taught')`;

const selectExchange = defineQuery<ExchangeRow>(`
  SELECT credit.id, ${EXCHANGE_COLUMNS_SQL} FROM ledger_entries credit
  WHERE credit.community_id = $1 AND credit.subject_id = $3 AND ${IS_CREDIT_SQL}`);

const selectMemberExchangePage = defineQuery<ExchangeRow>(`
  SELECT own.id, ${EXCHANGE_COLUMNS_SQL}
  FROM ledger_entries own
  JOIN ledger_entries credit ON credit.subject_id = own.subject_id AND ${IS_CREDIT_SQL}
  WHERE own.community_id = $1 AND own.user_id = $3 AND own.reason <> 'correction'
    AND (own.created_at, own.id) < ($4, $5)
  ORDER BY own.created_at DESC, own.id DESC LIMIT $6`);

const serializeExchange = (
  context: MemberContext,
  { subject_id, ...row }: ExchangeRow,
): Exchange => ({
  ...row,
  id: subject_id,
  giver: serializeMember(context, row.giver),
  minutes: row.receivers.reduce((sum, receiver) => sum + receiver.minutes, 0),
  receivers: row.receivers.map(({ member, minutes }) => ({
    member: serializeMember(context, member),
    minutes,
  })),
  corrections: row.corrections.map((correction) => ({
    ...correction,
    admin: serializeMember(context, correction.admin),
    created_at: new Date(correction.created_at).toISOString(),
  })),
});

/** Throws a 404 for a request or class that has not been credited. */
export const getExchange = async (
  context: MemberContext,
  exchangeId: string,
): Promise<Exchange> => {
  const [row] = await selectExchange(context.db, [context.communityId, context.userId, exchangeId]);
  return serializeExchange(context, requireFound(row));
};

export const listMemberExchanges = async (
  context: MemberContext,
  memberId: string,
  query: PageQuery,
): Promise<Page<Exchange>> => {
  const { db, communityId, userId } = context;
  const page = await loadPage(query, {
    order: 'timeDescending',
    selectRows: (bounds) =>
      selectMemberExchangePage(db, [communityId, userId, memberId, ...bounds]),
    getSortValue: (row) => row.created_at,
  });
  return mapPage(page, (row) => serializeExchange(context, row));
};
