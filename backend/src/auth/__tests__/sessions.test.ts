import { accountRoutes } from '@hourkin/domain/api/account';
import { authRoutes } from '@hourkin/domain/api/auth';
import { describe, expect, it } from 'vitest';
import { signInUser, signUpUser, startTestServer } from '../../__tests__/support/testServer';
import { createAuthHelpers, getSessionStatus } from './support';

const server = await startTestServer();
const { guest, findTablesContaining } = createAuthHelpers(server);

const ageSessions = (user, days) =>
  server.runSql(
    'UPDATE sessions SET last_used_at = last_used_at - make_interval(hours => $2) WHERE user_id = $1',
    [user.id, days * 24],
  );

const listSessions = async (client) => (await client.call(accountRoutes.listSessions)).items;

const getSessionId = async (client) =>
  (await listSessions(client)).find((session) => session.is_current).id;

const signInOnTwoDevices = async () => {
  const firstDevice = await signUpUser(server.url);
  return [firstDevice, await signInUser(server.url, firstDevice)];
};

describe('a session token', () => {
  it('is neither stored nor logged', async () => {
    const user = await signUpUser(server.url);
    await getSessionStatus(user);
    expect(await findTablesContaining(user.token)).toEqual([]);
    expect(server.logLines.join()).not.toContain(user.token);
  });

  it('expires after 90 days without use', async () => {
    const user = await signUpUser(server.url);
    await ageSessions(user, 91);
    expect(await getSessionStatus(user)).toBe(401);
  });

  it('is renewed by use', async () => {
    const user = await signUpUser(server.url);
    await ageSessions(user, 89);
    await getSessionStatus(user);
    await ageSessions(user, 89);
    expect(await getSessionStatus(user)).toBe(200);
  });

  it('ends on sign-out, on that device only', async () => {
    const devices = await signInOnTwoDevices();
    await devices[0].call(authRoutes.signOut);
    expect(await Promise.all(devices.map(getSessionStatus))).toEqual([401, 200]);
  });
});

describe('signed-in devices', () => {
  it.each([
    [
      'Safari on iPhone',
      'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Safari/604.1',
    ],
    [
      'Chrome on Android',
      'Mozilla/5.0 (Linux; Android 10; K) Chrome/131.0.0.0 Mobile Safari/537.36',
    ],
    [
      'Edge on Windows',
      'Mozilla/5.0 (Windows NT 10.0) Chrome/131.0.0.0 Safari/537.36 Edg/131.0.0.0',
    ],
    ['Hourkin app on iOS', 'Hourkin/1 CFNetwork/1568.100.1 Darwin/24.0.0'],
    ['Hourkin app on Android', 'okhttp/4.12.0'],
    ['Unknown device', 'curl/8.5.0'],
  ])('names %s', async (expectedName, userAgent) => {
    const user = await signUpUser(server.url);
    await guest.call(authRoutes.signIn, { body: user }, { 'User-Agent': userAgent });
    const otherSession = (await listSessions(user)).find((session) => !session.is_current);
    expect(otherSession.device_name).toBe(expectedName);
  });

  it('ends one session', async () => {
    const devices = await signInOnTwoDevices();
    await devices[0].call(accountRoutes.revokeSession, {
      params: { id: await getSessionId(devices[1]) },
    });
    expect(await Promise.all(devices.map(getSessionStatus))).toEqual([200, 401]);
  });

  it('ends all other sessions', async () => {
    const devices = await signInOnTwoDevices();
    await devices[1].call(accountRoutes.revokeOtherSessions);
    expect(await Promise.all(devices.map(getSessionStatus))).toEqual([401, 200]);
  });

  it("cannot end another user's session", async () => {
    const [user, otherUser] = [await signUpUser(server.url), await signUpUser(server.url)];
    await user.call(accountRoutes.revokeSession, { params: { id: await getSessionId(otherUser) } });
    expect(await getSessionStatus(otherUser)).toBe(200);
  });
});
