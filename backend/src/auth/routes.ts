import { authRoutes } from '@hourkin/domain/api/auth';
import { handleCommand, handleHttp, handleJson, type RouteHandler } from '../http/handlers';
import { changePassword } from './passwordChange';
import { requestSignInCode, signInWithCode, signInWithPassword, signUp } from './service';
import { revokeSession } from './sessions';
import { getUser, updateUser } from './users';

export const authHandlers: RouteHandler[] = [
  handleJson(authRoutes.signUp, (context, { body }) => signUp(context, body)),
  handleJson(authRoutes.signIn, (context, { body }) => signInWithPassword(context, body)),
  handleHttp(authRoutes.signInByMagicLink, async (context, { body }, { response }) => {
    if (body.code === undefined) {
      await requestSignInCode(context, body);
      response.status(202).end();
    } else {
      response.json(await signInWithCode(context, body.email, body.code));
    }
  }),
  handleCommand(authRoutes.signOut, {
    execute: ({ db, userId, sessionId }) => revokeSession(db, userId, sessionId),
  }),
  handleJson(authRoutes.getCurrentUser, (context) => getUser(context, context.userId)),
  handleCommand(authRoutes.updateCurrentUser, {
    execute: (context, { body }) => updateUser(context, body),
    load: getUser,
  }),
  handleCommand(authRoutes.changePassword, {
    execute: (context, { body }) => changePassword(context, body),
    load: getUser,
  }),
];
