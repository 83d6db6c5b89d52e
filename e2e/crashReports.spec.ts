import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { createTestCommunity } from '../dev/apiClient';
import { createAppContext } from './support/browser';
import { test as base, expect } from './support/fixtures';
import { startReleaseServer } from './support/releaseServer';

const PRIVATE_TEXT = 'The spare key is under the blue pot';

const test = base.extend({
  /** A release server whose DSN names a local receiver. `envelopes` holds what that received. */
  reportingServer: async ({}, use) => {
    const envelopes = [];
    const receiver = createServer(async (request, response) => {
      envelopes.push({ headers: request.headers, body: await readText(request) });
      response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{}');
    }).listen(0, '127.0.0.1');
    await once(receiver, 'listening');
    const server = await startReleaseServer({
      SENTRY_DSN: `http://publickey@127.0.0.1:${receiver.address().port}/1`,
    });
    await use({ url: server.url, envelopes });
    await server.stop();
    receiver.close();
  },
});

const parseEvent = (envelope) => JSON.parse(envelope.body.split('\n')[2]);

test('crash reports hold the user id, route, status and stack, and no user data', async ({
  browser,
  reportingServer: { url, envelopes },
}) => {
  const { walter, params, community } = await createTestCommunity(url);
  const request = await walter.call(requestRoutes.createRequest, {
    params,
    body: { title: PRIVATE_TEXT, description: PRIVATE_TEXT, category: 'pets', est_minutes: 60 },
  });
  const context = await createAppContext(browser, { serverUrl: url, token: walter.token });
  const page = await context.newPage();

  await test.step('a 500 is reported, and a failed connection is not', async () => {
    await page.route(
      `**/api/v1/requests/${request.id}`,
      (route) =>
        route.fulfill({
          status: 500,
          json: { error: { code: 'internal', message: PRIVATE_TEXT } },
        }),
      { times: 1 },
    );
    await page.route('**/wallet', (route) => route.abort());
    await page.goto(`/requests/${request.id}?code=${community.join_code}`);
    await expect.poll(() => envelopes).toHaveLength(1);
    expect(parseEvent(envelopes[0])).toMatchObject({
      user: { id: walter.id },
      tags: { route: 'GET /requests/:id', status: '500' },
    });
    expect(parseEvent(envelopes[0]).exception.values[0].stacktrace.frames).not.toEqual([]);
  });

  await test.step('an unhandled error is reported', async () => {
    await page.evaluate((message) => {
      console.error(message);
      setTimeout(() => {
        throw new RangeError(message);
      });
    }, `${PRIVATE_TEXT} ${walter.email}`);
    await expect.poll(() => envelopes).toHaveLength(2);
    expect(parseEvent(envelopes[1]).exception.values[0].type).toBe('RangeError');
  });

  await context.close();
  const secrets = [PRIVATE_TEXT, walter.email, 'Walter', walter.token, community.join_code];
  for (const secret of [...secrets, request.id]) {
    expect(JSON.stringify(envelopes)).not.toContain(secret);
  }
});
