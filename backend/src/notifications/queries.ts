import type { PageQuery } from '@hourkin/domain/api/common';
import type { InboxNotification, notificationRoutes } from '@hourkin/domain/api/notifications';
import type { RouteOutput } from '@hourkin/domain/api/route';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { UserContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { requireFound } from '../errors';
import { buildNotBlockedSql } from '../moderation/blockChecks';
import { buildPostTextSql } from '../posts/mentions';
import { buildRequestVisibleSql } from '../requests/visibility';

const POST_EXCERPT_LENGTH = 240;

type NotificationViewRow = Omit<InboxNotification, 'actor'> & { actor: MemberSummaryRow | null };

// In every query of this module, $1 is the viewer's id.

const FROM_OWN_NOTIFICATIONS = `
  FROM notifications n
  JOIN memberships m ON m.community_id = n.community_id AND m.user_id = $1 AND m.status = 'active'
  WHERE n.user_id = $1`;

/** Titles are read here rather than stored, so an edit, a deletion or hiding also applies to them. */
const SUBJECT_TITLE_SQL = `CASE n.subject_type
  WHEN 'class' THEN (SELECT title FROM class_offers WHERE id = n.subject_id)
  WHEN 'committee' THEN (SELECT name FROM committees WHERE id = n.subject_id)
  WHEN 'request' THEN (
    SELECT title FROM requests
    WHERE id = n.subject_id AND ${buildRequestVisibleSql('requests', '$1')})
  WHEN 'event' THEN (
    SELECT title FROM events e
    WHERE id = n.subject_id
      AND (e.status IN ('published', 'cancelled') OR created_by = $1 OR m.role = 'admin'))
  WHEN 'post' THEN (
    SELECT nullif(left(${buildPostTextSql('posts')}, ${POST_EXCERPT_LENGTH}), '') FROM posts
    WHERE id = n.subject_id AND ${buildNotBlockedSql('$1', 'author_id')}
      AND (NOT hidden OR author_id = $1 OR m.role = 'admin'))
  END`;

const SELECT_NOTIFICATIONS = `
  SELECT n.id, n.kind, n.community_id, n.subject_type, n.subject_id, n.minutes, n.badge_code,
    n.created_at, n.read_at,
    (SELECT name FROM communities WHERE id = n.community_id) AS community_name,
    ${buildMemberSummarySql('n.actor_id')} AS actor,
    ${SUBJECT_TITLE_SQL} AS subject_title
  ${FROM_OWN_NOTIFICATIONS}`;

const selectNotification = defineQuery<NotificationViewRow>(
  `${SELECT_NOTIFICATIONS} AND n.id = $2`,
);

const selectNotificationPage = defineQuery<NotificationViewRow>(`
  ${SELECT_NOTIFICATIONS} AND (n.created_at, n.id) < ($2, $3)
  ORDER BY n.created_at DESC, n.id DESC LIMIT $4`);

const selectUnreadCount = defineQuery<{ unread_count: number }>(
  `SELECT count(*) AS unread_count ${FROM_OWN_NOTIFICATIONS} AND n.read_at IS NULL`,
);

const serializeNotification = (
  context: UserContext,
  row: NotificationViewRow,
): InboxNotification => ({ ...row, actor: row.actor && serializeMember(context, row.actor) });

export const getNotification = async (
  context: UserContext,
  notificationId: string,
): Promise<InboxNotification> => {
  const [row] = await selectNotification(context.db, [context.userId, notificationId]);
  return serializeNotification(context, requireFound(row));
};

export const listNotifications = async (
  context: UserContext,
  query: PageQuery,
): Promise<RouteOutput<typeof notificationRoutes.listNotifications>> => {
  const { db, userId } = context;
  const page = await loadPage(query, {
    order: 'timeDescending',
    selectRows: (bounds) => selectNotificationPage(db, [userId, ...bounds]),
    getSortValue: (row) => row.created_at,
  });
  const [countRow] = await selectUnreadCount(db, [userId]);
  return {
    ...mapPage(page, (row) => serializeNotification(context, row)),
    unread_count: requireFound(countRow).unread_count,
  };
};
