import type { adminRoutes, AttentionItem, AttentionStatus } from '@hourkin/domain/api/admin';
import type { Page } from '@hourkin/domain/api/common';
import type { RouteBody, RouteQuery } from '@hourkin/domain/api/route';
import {
  ATTENTION_COUNT_LIMIT,
  ATTENTION_KINDS,
  type AttentionKind,
} from '@hourkin/domain/attention';
import { recordAdminAction } from '../communities/adminLog';
import { serializeMember, type MemberSummaryRow } from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { requireFound } from '../errors';
import { publishAttentionChange } from './attentionChanges';
import { ATTENTION_SOURCES } from './attentionSources';

/** The values of the fields that a kind's source does not select. */
const ITEM_DEFAULTS = {
  title: null,
  due_at: null,
  logged_minutes: null,
  confirmed_minutes: null,
  reason: null,
  is_party: false,
};

type AttentionRow = Pick<AttentionItem, 'id' | 'subject_type' | 'occurred_at'> &
  Partial<Pick<AttentionItem, keyof typeof ITEM_DEFAULTS>> & {
    member: MemberSummaryRow;
    other_member?: MemberSummaryRow | null;
    missing_reviewers?: MemberSummaryRow[];
    due_on?: string | null;
  };

/** A dismissal applies to one `occurred_at`, so a request that gets a new date is listed again. */
const buildIsDismissedSql = (kind: AttentionKind): string => `EXISTS (
  SELECT FROM attention_dismissals d
  WHERE d.community_id = $1 AND d.kind = '${kind}' AND d.subject_id = item.id
    AND d.occurred_at = item.occurred_at)`;

/**
 * A subquery of the first `limitSql` items of `kind` that have status $3 and match `filterSql`.
 * Each source is limited before the union, because PostgreSQL does not push the limit into it.
 * The cast gives $2 a type where a source does not use it.
 */
const buildItemsSql = (kind: AttentionKind, filterSql: string, limitSql: string): string => {
  const pageSql = `ORDER BY occurred_at, id LIMIT ${limitSql}`;
  const sourcePages = ATTENTION_SOURCES[kind].map(
    (sourceSql) => `(
      SELECT item.* FROM (${sourceSql}) item
      WHERE $2::uuid IS NOT NULL AND ${filterSql}
        AND ${buildIsDismissedSql(kind)} = ($3 = 'dismissed')
      ${pageSql})`,
  );
  return `(SELECT merged.* FROM (${sourcePages.join(' UNION ALL ')}) merged ${pageSql})`;
};

const defineKindQueries = (kind: AttentionKind) => ({
  selectPage: defineQuery<AttentionRow>(buildItemsSql(kind, '(occurred_at, id) > ($4, $5)', '$6')),
  insertDismissal: defineQuery<{ subject_id: string }>(`
    INSERT INTO attention_dismissals (community_id, kind, subject_id, occurred_at)
    SELECT $1, '${kind}', id, occurred_at FROM ${buildItemsSql(kind, 'id = $4', '1')} items
    ON CONFLICT DO NOTHING RETURNING subject_id`),
});

const QUERIES_BY_KIND = new Map(ATTENTION_KINDS.map((kind) => [kind, defineKindQueries(kind)]));

const buildCountSql = (kind: AttentionKind): string => `
  SELECT '${kind}' AS kind, count(*) AS count
  FROM ${buildItemsSql(kind, 'true', String(ATTENTION_COUNT_LIMIT))} items`;

const selectCounts = defineQuery<{ kind: AttentionKind; count: number }>(
  ATTENTION_KINDS.map(buildCountSql).join(' UNION ALL '),
);

const deleteDismissals = defineQuery(
  'DELETE FROM attention_dismissals WHERE community_id = $1 AND kind = $2 AND subject_id = $3',
);

/** Omits the kinds without items, and sorts the rest by urgency. */
export const countAttentionItems = async (
  { db, communityId, userId }: MemberContext,
  status: AttentionStatus,
) => {
  const rows = await selectCounts(db, [communityId, userId, status]);
  const counts = ATTENTION_KINDS.flatMap((kind) =>
    rows.filter((row) => row.kind === kind && row.count > 0),
  );
  return { counts };
};

export const listAttentionItems = async (
  context: MemberContext,
  { kind, status, ...pageQuery }: RouteQuery<typeof adminRoutes.listAttentionItems>,
): Promise<Page<AttentionItem>> => {
  const { db, communityId, userId } = context;
  const { selectPage } = requireFound(QUERIES_BY_KIND.get(kind));
  const page = await loadPage(pageQuery, {
    order: 'timeAscending',
    selectRows: (bounds) => selectPage(db, [communityId, userId, status, ...bounds]),
    getSortValue: (row) => row.occurred_at,
  });
  return mapPage(page, ({ due_on, other_member, missing_reviewers = [], ...row }) => ({
    ...ITEM_DEFAULTS,
    ...row,
    ...(due_on ? { due_at: due_on } : {}),
    kind,
    member: serializeMember(context, row.member),
    other_member: other_member ? serializeMember(context, other_member) : null,
    missing_reviewers: missing_reviewers.map((reviewer) => serializeMember(context, reviewer)),
  }));
};

/** Does nothing for an item that has been resolved meanwhile. */
export const updateAttentionItem = async (
  context: MemberContext,
  subjectId: string,
  { kind, status }: RouteBody<typeof adminRoutes.updateAttentionItem>,
): Promise<void> => {
  const { db, communityId, userId } = context;
  if (status === 'open') {
    await deleteDismissals(db, [communityId, kind, subjectId]);
  } else {
    const { insertDismissal } = requireFound(QUERIES_BY_KIND.get(kind));
    const rows = await insertDismissal(db, [communityId, userId, 'open', subjectId]);
    if (rows.length > 0) await recordAdminAction(context, 'attention_dismissed', subjectId);
  }
  await publishAttentionChange(context, subjectId);
};
