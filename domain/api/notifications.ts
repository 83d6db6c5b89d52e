import * as v from 'valibot';
import { BADGE_CODES } from '../badges';
import { createRequiredTextSchema } from '../fields';
import { NOTIFICATION_KINDS, NOTIFICATION_SUBJECT_TYPES } from '../notifications';
import { createPageSchema, MemberSummarySchema, PageQuerySchema } from './common';
import { defineRoute } from './route';

const PUSH_TOKEN_MAX_LENGTH = 4096;

const NotificationKindSchema = v.picklist(NOTIFICATION_KINDS);

const NotificationSchema = v.object({
  id: v.string(),
  kind: NotificationKindSchema,
  community_id: v.string(),
  community_name: v.string(),
  actor: v.pipe(v.nullable(MemberSummarySchema), v.description('Null for a reminder or a badge.')),
  subject_type: v.picklist(NOTIFICATION_SUBJECT_TYPES),
  subject_id: v.string(),
  subject_title: v.pipe(
    v.nullable(v.string()),
    v.description('The present title. Null if there is none, or the caller may no longer see it.'),
  ),
  minutes: v.pipe(v.nullable(v.number()), v.description('The signed change in the balance.')),
  badge_code: v.nullable(v.picklist(BADGE_CODES)),
  created_at: v.string(),
  read_at: v.nullable(v.string()),
});
export type InboxNotification = v.InferOutput<typeof NotificationSchema>;

const settingsResult = {
  path: '/me/notification-settings',
  access: 'user',
  output: v.object({
    id: v.pipe(v.string(), v.description('The user’s id.')),
    muted_kinds: v.array(NotificationKindSchema),
  }),
  resource: 'notification_settings',
  topics: ['account'],
} as const;

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: 'GET',
    path: '/me/notifications',
    summary: 'List the notifications from all of the caller’s communities, newest first',
    access: 'user',
    query: PageQuerySchema,
    output: v.object({ ...createPageSchema(NotificationSchema).entries, unread_count: v.number() }),
    resource: 'notification',
    topics: ['notification', 'community'],
  }),
  markNotificationRead: defineRoute({
    method: 'POST',
    path: '/me/notifications/:id/read',
    summary: 'Mark one notification as read',
    access: 'user',
    output: NotificationSchema,
    resource: 'notification',
    topics: ['notification'],
  }),
  markAllNotificationsRead: defineRoute({
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Mark every notification as read',
    access: 'user',
    topics: ['notification'],
  }),
  getNotificationSettings: defineRoute({
    ...settingsResult,
    method: 'GET',
    summary: 'Get the kinds of notification that the caller has switched off',
  }),
  updateNotificationSetting: defineRoute({
    ...settingsResult,
    method: 'PATCH',
    summary: 'Switch one kind of notification on or off, in all communities',
    body: v.object({ kind: NotificationKindSchema, enabled: v.boolean() }),
  }),
  savePushToken: defineRoute({
    method: 'POST',
    path: '/me/push-token',
    summary: 'Store the device token that a push gateway issued',
    access: 'user',
    body: v.object({ push_token: createRequiredTextSchema(PUSH_TOKEN_MAX_LENGTH) }),
  }),
};
