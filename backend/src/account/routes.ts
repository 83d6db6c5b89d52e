import { accountRoutes } from '@hourkin/domain/api/account';
import { revokeAllSessions, revokeSession } from '../auth/sessions';
import { executeOnceOutsideTransaction } from '../db/idempotency';
import {
  handleCommand,
  handleHttp,
  handleJson,
  sendOutput,
  type RouteHandler,
} from '../http/handlers';
import { getIdempotentCall } from '../http/input';
import { exportAccount } from './dataExport';
import { deleteAccount } from './deletion';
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
  handleHttp(accountRoutes.exportAccount, async (context, _input, { response }) => {
    const json = JSON.stringify(await exportAccount(context), null, 2);
    response.attachment('hourkin-data.json').send(json);
  }),

  // These open their own transactions, because the count of a wrong code must survive the error.
  handleHttp(accountRoutes.requestEmailChange, async (context, { body }, { request, response }) => {
    await executeOnceOutsideTransaction(context, getIdempotentCall(request), () =>
      requestEmailChange(context, body),
    );
    sendOutput(accountRoutes.requestEmailChange, response, undefined);
  }),
  handleJson(accountRoutes.confirmEmailChange, (context, { body }) =>
    confirmEmailChange(context, body),
  ),
  handleJson(accountRoutes.deleteAccount, async (context, { body }) => {
    await deleteAccount(context, body);
    return undefined;
  }),
];
