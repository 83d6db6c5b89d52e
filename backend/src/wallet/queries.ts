import type { MemberSummary, Page, PageQuery } from '@hourkin/domain/api/common';
import type {
  BadgeProgress,
  BalanceSnapshot,
  LedgerEntry,
  PendingExchange,
  Wallet,
} from '@hourkin/domain/api/wallet';
import {
  BADGE_CODES,
  BADGE_RULES,
  type BadgeCode,
  type BadgeMetrics,
} from '@hourkin/domain/badges';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { requireFound } from '../errors';
import { ENTRY_TEXT_COLUMNS_SQL } from '../ledger/entryColumns';
import { BADGE_METRICS_SQL, buildWalletTotalsSql } from '../ledger/totals';
import { PENDING_EXCHANGES_SQL } from './pendingExchanges';

type ExchangeRow<Exchange> = Omit<Exchange, 'counterparty'> & {
  counterparty: MemberSummaryRow | null;
};
/** When each earned badge was earned. */
type BadgeTimes = Partial<Record<BadgeCode, string>>;
type WalletRow = Omit<Wallet, 'pending' | 'pending_minutes' | 'badge_progress'> & {
  pending: ExchangeRow<PendingExchange>[];
  badge_metrics: BadgeMetrics;
  badge_times: BadgeTimes;
};

const CHART_MONTH_COUNT = 6;

/** One statement has one snapshot, so an exchange that closes meanwhile is counted exactly once. */
const selectWallet = defineQuery<WalletRow>(`
  SELECT totals.given_minutes, totals.received_minutes, totals.balance_minutes,
    ${PENDING_EXCHANGES_SQL} AS pending,
    ${BADGE_METRICS_SQL} AS badge_metrics,
    (SELECT coalesce(json_object_agg(code, earned_at), '{}') FROM badges
      WHERE community_id = $1 AND user_id = $2) AS badge_times,
    (SELECT json_agg(monthly ORDER BY month) FROM (
      SELECT recent.month, coalesce(given_minutes, 0) AS given_minutes,
        coalesce(received_minutes, 0) AS received_minutes
      FROM (
        SELECT to_char(now() AT TIME ZONE time_zone - age * interval '1 month', 'YYYY-MM') AS month
        FROM communities, generate_series(0, ${CHART_MONTH_COUNT - 1}) age WHERE id = $1
      ) recent
      LEFT JOIN ledger_month_totals worked
        ON community_id = $1 AND user_id = $2 AND worked.month = recent.month
    ) monthly) AS months
  FROM ${buildWalletTotalsSql('$1', '$2')} totals`);

const selectBalanceSnapshot = defineQuery<BalanceSnapshot>(`
  SELECT totals.given_minutes, totals.received_minutes,
    ARRAY(SELECT code FROM badges WHERE community_id = $1 AND user_id = $2) AS badges,
    (SELECT json_build_object('subject_type', subject_type, 'subject_id', subject_id, 'title', title)
      FROM (
        SELECT entry.subject_type, entry.subject_id, ${ENTRY_TEXT_COLUMNS_SQL}
        FROM ledger_entries entry
        WHERE entry.community_id = $1 AND entry.user_id = $2 AND entry.minutes <> 0
        ORDER BY entry.created_at DESC, entry.id DESC LIMIT 1
      ) latest) AS last_exchange
  FROM ${buildWalletTotalsSql('$1', '$2')} totals`);

const selectLedgerPage = defineQuery<ExchangeRow<LedgerEntry>>(`
  SELECT entry.id, entry.community_id, entry.user_id, entry.minutes, entry.reason, entry.ref_id,
    entry.side, entry.subject_type, entry.subject_id, entry.skill, entry.worked_on,
    entry.created_at, ${ENTRY_TEXT_COLUMNS_SQL},
    ${buildMemberSummarySql('entry.counterparty_id')} AS counterparty
  FROM ledger_entries entry
  WHERE entry.community_id = $1 AND entry.user_id = $2 AND (entry.created_at, entry.id) < ($3, $4)
  ORDER BY entry.created_at DESC, entry.id DESC LIMIT $5`);

const serializeExchange = <Row extends { counterparty: MemberSummaryRow | null }>(
  context: MemberContext,
  { counterparty, ...row }: Row,
): Omit<Row, 'counterparty'> & { counterparty: MemberSummary | null } => ({
  ...row,
  counterparty: counterparty && serializeMember(context, counterparty),
});

const listBadgeProgress = (metrics: BadgeMetrics, times: BadgeTimes): BadgeProgress[] =>
  BADGE_CODES.map((code) => ({
    code,
    value: metrics[BADGE_RULES[code].metric],
    target: BADGE_RULES[code].target,
    earned_at: times[code] ? new Date(times[code]).toISOString() : null,
  }));

export const getWallet = async (context: MemberContext): Promise<Wallet> => {
  const [row] = await selectWallet(context.db, [context.communityId, context.userId]);
  const { pending, badge_metrics, badge_times, ...totals } = requireFound(row);
  return {
    ...totals,
    pending_minutes: pending.reduce((sum, exchange) => sum + exchange.minutes, 0),
    pending: pending.map((exchange) => serializeExchange(context, exchange)),
    badge_progress: listBadgeProgress(badge_metrics, badge_times),
  };
};

export const getBalanceSnapshot = async (context: MemberContext): Promise<BalanceSnapshot> => {
  const [row] = await selectBalanceSnapshot(context.db, [context.communityId, context.userId]);
  return requireFound(row);
};

export const listLedgerEntries = async (
  context: MemberContext,
  query: PageQuery,
): Promise<Page<LedgerEntry>> => {
  const { db, communityId, userId } = context;
  const page = await loadPage(query, {
    order: 'timeDescending',
    selectRows: (bounds) => selectLedgerPage(db, [communityId, userId, ...bounds]),
    getSortValue: (row) => row.created_at,
  });
  return mapPage(page, (row) => serializeExchange(context, row));
};
