import { messageRoutes, type ThreadRoutes } from '@hourkin/domain/api/messages';
import { handleCommand, handleJson, type RouteHandler } from '../http/handlers';
import { resolveRequestThread } from '../requests/thread';
import {
  getMessage,
  listMessages,
  markMessagesRead,
  sendMessage,
  type ThreadResolver,
} from './service';

export const createThreadHandlers = (
  routes: ThreadRoutes,
  resolveThread: ThreadResolver,
): RouteHandler[] => [
  handleJson(routes.listMessages, async (context, { params, query }) =>
    listMessages(context, await resolveThread(context, params.id), query),
  ),
  handleCommand(routes.sendMessage, {
    execute: async (context, { params, body }) =>
      sendMessage(context, await resolveThread(context, params.id), body.body),
    load: getMessage,
  }),
  handleCommand(routes.markMessagesRead, {
    execute: async (context, { params, body }) =>
      markMessagesRead(context, await resolveThread(context, params.id), body.message_id),
  }),
];

export const messageHandlers = createThreadHandlers(messageRoutes, resolveRequestThread);
