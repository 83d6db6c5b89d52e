import * as v from 'valibot';
import { createRequiredTextSchema, IdSchema } from '../fields';
import { createPageSchema, MemberSummarySchema, PageQuerySchema } from './common';
import { defineRoute } from './route';

const MESSAGE_MAX_LENGTH = 2000;

const MessageSchema = v.object({
  id: v.string(),
  author_id: v.string(),
  author: MemberSummarySchema,
  body: v.string(),
  created_at: v.string(),
});
export type Message = v.InferOutput<typeof MessageSchema>;

/** Declares the routes of the message thread that each item of `collection` has. */
export const defineThreadRoutes = (collection: 'requests' | 'offers') => ({
  listMessages: defineRoute({
    method: 'GET',
    path: `/${collection}/:id/messages`,
    summary: 'List the messages of the thread, newest first',
    access: 'member',
    query: PageQuerySchema,
    output: createPageSchema(MessageSchema),
    resource: 'message',
    topics: ['message', 'member'],
  }),
  sendMessage: defineRoute({
    method: 'POST',
    path: `/${collection}/:id/messages`,
    summary: 'Send a message to the thread',
    access: 'member',
    body: v.object({ body: createRequiredTextSchema(MESSAGE_MAX_LENGTH) }),
    output: MessageSchema,
    status: 201,
    resource: 'message',
    topics: ['message'],
  }),
  markMessagesRead: defineRoute({
    method: 'POST',
    path: `/${collection}/:id/messages/read`,
    summary: 'Mark the thread as read, up to and including `message_id`',
    access: 'member',
    body: v.object({ message_id: IdSchema }),
    topics: ['message', 'notification'],
  }),
});
export type ThreadRoutes = ReturnType<typeof defineThreadRoutes>;

/** The thread between a request's requester and its current volunteer. */
export const messageRoutes = defineThreadRoutes('requests');
