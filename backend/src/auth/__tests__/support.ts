import { randomUUID } from 'node:crypto';
import { authRoutes } from '@hourkin/domain/api/auth';
import { createApiClient, signUpUser } from '../../__tests__/support/testServer';

export const createEmail = () => `${randomUUID()}@example.org`;

export const getWrongCode = (code) => (code === '00000000' ? '11111111' : '00000000');

/** 200 while the client's session is valid, 401 after it has ended. */
export const getSessionStatus = async (client) =>
  (await client.send(authRoutes.getCurrentUser)).status;

export const createAuthHelpers = (server) => {
  const guest = createApiClient(server.url);

  const requestCode = async (email) => {
    await guest.call(authRoutes.signInByMagicLink, { body: { email } });
    return server.mailbox.waitForCode(email);
  };

  const redeemCode = (email, code, client = guest) =>
    client.call(authRoutes.signInByMagicLink, { body: { email, code } });

  const signInByCode = async (email) => {
    const result = await redeemCode(email, await requestCode(email));
    return { ...createApiClient(server.url, result.token), ...result, email };
  };

  const signUpConfirmedUser = async (details = {}) => {
    const user = await signUpUser(server.url, details);
    await redeemCode(user.email, await server.mailbox.waitForCode(user.email), user);
    return user;
  };

  /** The tables of every application schema, found from the catalog, that contain `text`. */
  const findTablesContaining = async (text) => {
    const tables = await server.runSql(`
      SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
      WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`);
    const searches = tables.map(
      ({ name }) =>
        `SELECT '${name}' AS name FROM ${name} t WHERE strpos(lower(t::text), lower($1)) > 0`,
    );
    return (await server.runSql(searches.join(' UNION '), [text])).map((row) => row.name);
  };

  return {
    guest,
    requestCode,
    redeemCode,
    signInByCode,
    signUpConfirmedUser,
    findTablesContaining,
  };
};
