import type { Role } from '@hourkin/domain/api/communities';
import { IdSchema } from '@hourkin/domain/fields';
import * as v from 'valibot';
import type { MemberContext, RequestContext, UserContext } from '../context';
import { defineBatchedLookup } from '../db/batching';
import { defineQuery } from '../db/query';
import { ApiError, requireFound } from '../errors';
import { hashToken, SESSION_IDLE_TIMEOUT_DAYS, touchSession } from './sessions';

interface AccessRow {
  session_id: string;
  user_id: string;
  needs_touch: boolean;
  community_id: string | null;
  role: Role | null;
}

interface AccessKey {
  tokenHash: string;
  resourceId: string | null;
}

/**
 * Checks the session and the membership in one round trip, which simultaneous requests share.
 * Neither is ever cached.
 */
const defineAccessQuery = (communityIdSql: string) => {
  const selectRows = defineQuery<{ access: AccessRow | null }>(`
    SELECT (
      SELECT to_json(found) FROM (
        SELECT s.id AS session_id, s.user_id, m.community_id, m.role,
          s.last_used_at < now() - interval '1 hour' AS needs_touch
        FROM sessions s
        LEFT JOIN memberships m
          ON m.community_id = ${communityIdSql} AND m.user_id = s.user_id AND m.status = 'active'
        WHERE s.token_hash = caller.token_hash
          AND s.last_used_at > now() - interval '${SESSION_IDLE_TIMEOUT_DAYS} days'
      ) found) AS access
    FROM unnest($1::text[], $2::uuid[]) WITH ORDINALITY caller (token_hash, resource_id)
    ORDER BY ordinality`);

  return defineBatchedLookup((db, keys: AccessKey[]) =>
    selectRows(db, [keys.map((key) => key.tokenHash), keys.map((key) => key.resourceId)]),
  );
};

const defineResourceAccessQuery = (table: string) =>
  defineAccessQuery(`(SELECT community_id FROM ${table} WHERE id = caller.resource_id)`);

type AccessQuery = ReturnType<typeof defineAccessQuery>;

const selectCommunityAccess = defineAccessQuery('caller.resource_id');

/** Keyed by the first segment of a route's path, which names the collection of its `:id`. */
const ACCESS_QUERIES: Record<string, AccessQuery> = {
  communities: selectCommunityAccess,
  committees: defineResourceAccessQuery('committees'),
  events: defineResourceAccessQuery('events'),
  offers: defineResourceAccessQuery('class_offers'),
  posts: defineResourceAccessQuery('posts'),
  replies: defineResourceAccessQuery('replies'),
  reports: defineResourceAccessQuery('reports'),
  requests: defineResourceAccessQuery('requests'),
};

const loadAccess = async (
  { db, bearerToken }: RequestContext,
  selectAccess: AccessQuery,
  resourceId: string | null,
): Promise<AccessRow> => {
  if (!bearerToken) throw new ApiError(401, 'unauthenticated');
  const row = await selectAccess(db, { tokenHash: hashToken(bearerToken), resourceId });
  const access = row?.access;
  if (!access) throw new ApiError(401, 'unauthenticated');
  if (access.needs_touch) await touchSession(db, access.session_id);
  return access;
};

export const authenticateUser = async (context: RequestContext): Promise<UserContext> => {
  const access = await loadAccess(context, selectCommunityAccess, null);
  return { ...context, userId: access.user_id, sessionId: access.session_id };
};

/** Throws a 404 unless the caller is an active member of the community that owns the resource. */
export const authenticateMember = async (
  context: RequestContext,
  collection: string,
  resourceId: unknown,
): Promise<MemberContext> => {
  const selectAccess = ACCESS_QUERIES[collection];
  if (!selectAccess) throw new Error(`ACCESS_QUERIES has no entry for collection "${collection}"`);

  const validId = v.is(IdSchema, resourceId) ? resourceId : null;
  const access = await loadAccess(context, selectAccess, validId);
  return {
    ...context,
    userId: access.user_id,
    sessionId: access.session_id,
    communityId: requireFound(access.community_id),
    role: requireFound(access.role),
  };
};

export const requireAdmin = (context: MemberContext): void => {
  if (context.role !== 'admin') throw new ApiError(403, 'admin_required');
};

const lockUserRow = defineQuery<{ id: string }>(
  'SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR KEY SHARE',
);

const SELECT_ACTIVE_ROLE_SQL = `
  SELECT role FROM memberships WHERE community_id = $1 AND user_id = $2 AND status = 'active'`;

const MEMBERSHIP_LOCK_QUERIES = {
  shared: defineQuery<{ role: Role }>(`${SELECT_ACTIVE_ROLE_SQL} FOR KEY SHARE`),
  exclusive: defineQuery<{ role: Role }>(`${SELECT_ACTIVE_ROLE_SQL} FOR UPDATE`),
};

/**
 * Repeats the access check inside a write's transaction and holds its result until the commit.
 * Account deletion, removal and demotion take FOR UPDATE on these rows first, so each of them
 * runs entirely before or entirely after the write.
 */
export const lockCallerAccess = async (
  context: UserContext | MemberContext,
  membershipLockMode: keyof typeof MEMBERSHIP_LOCK_QUERIES = 'shared',
): Promise<void> => {
  const [user] = await lockUserRow(context.db, [context.userId]);
  if (!user) throw new ApiError(401, 'unauthenticated');
  if (!('communityId' in context)) return;

  const lockMembershipRow = MEMBERSHIP_LOCK_QUERIES[membershipLockMode];
  const [membership] = await lockMembershipRow(context.db, [context.communityId, context.userId]);
  const { role } = requireFound(membership);
  if (context.role === 'admin') requireAdmin({ ...context, role });
};
