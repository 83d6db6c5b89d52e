import { authRoutes } from '@hourkin/domain/api/auth';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { allRoutes } from '@hourkin/domain/api/index';
import { notificationRoutes } from '@hourkin/domain/api/notifications';
import { systemRoutes } from '@hourkin/domain/api/system';
import { expect, it } from 'vitest';
import { signUpUser, startTestServer } from '../../__tests__/support/testServer';
import { allHandlers } from '../../routes';
import { loadSettings } from '../../settings';

const server = await startTestServer();
const user = await signUpUser(server.url);

const formatRoute = (route) => `${route.method} ${route.path}`;

it('has exactly one handler for each declared route', () => {
  const handledRoutes = allHandlers.map((handler) => formatRoute(handler.route));
  expect(handledRoutes.sort()).toEqual([...new Set(allRoutes.map(formatRoute))].sort());
});

it('describes every route in the OpenAPI document', async () => {
  const { paths } = await user.call(systemRoutes.getOpenApiDocument);
  const operationIds = Object.values(paths).flatMap((path) =>
    Object.values(path).map((operation) => operation.operationId),
  );
  expect(new Set(operationIds).size).toBe(allRoutes.length);
});

it.each([
  ['malformed JSON', '{"email":', 400],
  ['a body above the size limit', JSON.stringify({ email: 'a'.repeat(200_000) }), 413],
])('answers %s with an error envelope', async (_name, body, expectedStatus) => {
  const response = await fetch(`${server.url}/api/v1/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toEqual({
    error: { code: expect.any(String), message: expect.any(String) },
  });
});

it.each([
  ['cursor', 'not-a-cursor'],
  ['limit', 101],
  ['limit', 0],
])('rejects the page parameter %s=%s', async (name, value) => {
  await expect(
    user.call(communityRoutes.listCommunities, { query: { [name]: value } }),
  ).rejects.toMatchObject({ status: 400, fields: { [name]: expect.any(String) } });
});

it('logs requests without tokens, passwords or addresses', async () => {
  await user.call(authRoutes.getCurrentUser);
  await user.call(systemRoutes.getHealth);

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/me"');
  for (const secret of [user.token, user.password, user.email]) expect(log).not.toContain(secret);
});

it('names a missing setting', () => {
  expect(() => loadSettings({ ...server.environment, APP_SECRET: '' })).toThrow(
    'Setting APP_SECRET is required',
  );
});

it('treats null as an omitted field in a POST', async () => {
  const body = { name: 'Hillside', description: null };

  expect(await user.call(communityRoutes.createCommunity, { body })).toMatchObject({
    description: '',
  });
});

it('returns the stored push token with the user', async () => {
  await user.call(notificationRoutes.savePushToken, { body: { push_token: 'device-1' } });

  expect((await user.call(authRoutes.getCurrentUser)).push_token).toBe('device-1');
});
