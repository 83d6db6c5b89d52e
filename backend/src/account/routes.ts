import { accountRoutes } from '@hourkin/domain/api/account';
import { revokeAllSessions, revokeSession } from '../auth/sessions';
import { handleCommand, handleJson, type RouteHandler } from '../http/handlers';
import { confirmEmailChange, requestEmailChange } from './emailChange';
import { listSessions } from './sessionList';

export const accountHandlers: RouteHandler[] = [
  handleJson(accountRoutes.listSessions, (context, { query }) => listSessions(context, query)),
  handleCommand(accountRoutes.revokeOtherSessions, {
    execute: ({ db, userId, sessionId }) => revokeAllSessions(db, userId, sessionId),
  }),
  handleCommand(accountRoutes.revokeSession, {
    execute: ({ db, userId }, { params }) => revokeSession(db, userId, params.id),
  }),

  // These open their own transactions, because the count of a wrong code must survive the error.
  handleJson(accountRoutes.requestEmailChange, async (context, { body }) => {
    await requestEmailChange(context, body);
    return undefined;
  }),
  handleJson(accountRoutes.confirmEmailChange, (context, { body }) =>
    confirmEmailChange(context, body),
  ),
];
