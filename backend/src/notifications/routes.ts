import { notificationRoutes } from '@hourkin/domain/api/notifications';
import { handleCommand, handleJson, type RouteHandler } from '../http/handlers';
import { getNotification, listNotifications } from './queries';
import {
  getNotificationSettings,
  markNotificationsRead,
  savePushToken,
  updateNotificationSetting,
} from './service';

export const notificationHandlers: RouteHandler[] = [
  handleJson(notificationRoutes.listNotifications, (context, { query }) =>
    listNotifications(context, query),
  ),
  handleCommand(notificationRoutes.markNotificationRead, {
    execute: (context, { params }) => markNotificationsRead(context, { id: params.id }),
    load: getNotification,
  }),
  handleCommand(notificationRoutes.markAllNotificationsRead, {
    execute: (context) => markNotificationsRead(context),
  }),
  handleJson(notificationRoutes.getNotificationSettings, getNotificationSettings),
  handleCommand(notificationRoutes.updateNotificationSetting, {
    execute: (context, { body }) => updateNotificationSetting(context, body),
    load: getNotificationSettings,
  }),
  handleCommand(notificationRoutes.savePushToken, {
    execute: (context, { body }) => savePushToken(context, body.push_token),
  }),
];
