import { authRoutes } from '@hourkin/domain/api/auth';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { allRoutes, routeGroups } from '@hourkin/domain/api/index';
import { buildRouteUrl, parseRouteOutput, type Route } from '@hourkin/domain/api/route';
import { TimeZoneSchema } from '@hourkin/domain/fields';
import fc from 'fast-check';
import * as v from 'valibot';
import { beforeAll, describe, expect, it } from 'vitest';
import { createDocument, createImage, uploadFile } from '../../../dev/files';
import { EDGE_VALUES } from './support/edgeValues';
import { createPopulatedCommunity, mapPathParameters } from './support/populatedCommunity';
import { buildFuzzedInput } from './support/routeInputs';
import { startTestServer } from './support/testServer';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 6);

const server = await startTestServer();
const foreign = await createPopulatedCommunity(server);
const foreignIds = Object.values(foreign.ids).flat();

/** An array becomes a repeated parameter. */
const encodeQuery = (query = {}) =>
  new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .flatMap(([name, value]) =>
        [value]
          .flat()
          .map((item) => [name, typeof item === 'string' ? item : JSON.stringify(item)]),
      ),
  );

const sendRequest = async (route: Route, { token, params, query, body, headers }) => {
  const response = await fetch(
    `${server.url}${buildRouteUrl(route, { params })}?${encodeQuery(query)}`,
    {
      method: route.method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
      body: route.method === 'GET' ? undefined : body,
    },
  );
  const isStream = response.ok && route.responseType === 'text/event-stream';
  if (isStream) await response.body.cancel();
  return { status: response.status, text: isStream ? '' : await response.text() };
};

const getLastServerError = () => server.logLines.findLast((line) => line.includes('"stack"'));

/** Routes without input often end a resource or a session, so they run after those with input. */
const getRunOrder = ({ method, body }: Route): number => {
  if (method === 'DELETE') return 2;
  return method === 'GET' || body ? 0 : 1;
};

const countFields = ({ query, body }: Route): number =>
  Object.keys({ ...query?.entries, ...body?.entries }).length;

describe.each(Object.entries(routeGroups))('generated input to %s', (_groupName, routes) => {
  let own;
  beforeAll(async () => {
    own = await createPopulatedCommunity(server);
  });

  const buildId = (collection?: string) => {
    const pickId = ({ ids }) =>
      fc.constantFrom(...(collection ? ids[collection] : Object.values(ids).flat()));
    return fc.oneof({ arbitrary: pickId(own), weight: 7 }, pickId(foreign));
  };

  const sortedRoutes = Object.values(routes).toSorted((a, b) => getRunOrder(a) - getRunOrder(b));

  it.each(sortedRoutes)('$method $path gives no 500 and no foreign data', async (route) => {
    const callers = route.access === 'admin' ? [own.admin] : [own.admin, own.walter];
    const inputs = fc.record({
      token: fc.constantFrom(...callers.map(({ token }) => token)),
      params: fc.record(mapPathParameters(route, (collection) => buildId(collection))),
      query: buildFuzzedInput(route.query, buildId),
      body: buildFuzzedInput(route.body, buildId).map((body) => JSON.stringify(body)),
    });
    const numRuns = RUNS_PER_FIELD * (1 + countFields(route));
    let validatedCount = 0;

    for (const input of fc.sample(inputs, { seed: SEED, numRuns, unbiased: true })) {
      const { status, text } = await sendRequest(route, input);
      const inputText = JSON.stringify(input);
      expect.soft(status, `${inputText}\n${getLastServerError()}`).not.toBe(500);
      expect
        .soft(
          foreignIds.filter((id) => text.includes(id)),
          inputText,
        )
        .toEqual([]);
      if (status < 300 && route.output && text) parseRouteOutput(route, text);
      if (!text.includes('"invalid_input"')) validatedCount += 1;
    }

    expect(validatedCount, 'Inputs that passed validation').toBeGreaterThan(0);
  });
});

describe('a malformed request', () => {
  const { token } = foreign.admin;
  const writeRoutes = allRoutes.filter(({ method }) => method !== 'GET');

  it.each([
    ['truncated JSON', 400, { body: '{"title": "a' }],
    ['JSON that is no object', 400, { body: '"text"' }],
    ['a body over 100 kB', 413, { body: JSON.stringify({ title: 'x'.repeat(103_000) }) }],
    ['invalid gzip', 400, { body: '{}', headers: { 'Content-Encoding': 'gzip' } }],
    [
      'an unknown charset',
      415,
      { body: '{}', headers: { 'Content-Type': 'application/json; charset=x' } },
    ],
  ])('with %s gets %i from every write', async (_name, expectedStatus, request) => {
    for (const route of writeRoutes) {
      const params = mapPathParameters(route, (collection) => foreign.ids[collection][0]);
      const { status } = await sendRequest(route, { token, params, ...request });
      expect.soft(status, `${route.method} ${route.path}`).toBe(expectedStatus);
    }
  });

  it.each(['1', "\0'"])('with the id %j gets 404 from every route', async (id) => {
    for (const route of allRoutes) {
      const validParams = mapPathParameters(route, (collection) => foreign.ids[collection][0]);
      for (const name of Object.keys(validParams)) {
        const params = { ...validParams, [name]: id };
        const { status } = await sendRequest(route, { token, params });
        expect.soft(status, `${route.method} ${route.path}, ${name}`).toBe(404);
      }
    }
  });
});

it.each(EDGE_VALUES.filter((value) => v.is(TimeZoneSchema, value)))(
  'gives no 500 on any read after storing control characters and the time zone %s',
  async (time_zone) => {
    const { admin, params, ids } = await createPopulatedCommunity(server);
    const name = '=\ud800\u202e\uffff\u0001\r\n"\\/%{{a}} 会 مر 👨‍👩‍👧';
    await admin.call(authRoutes.updateCurrentUser, { body: { display_name: name } });
    await admin.call(communityRoutes.updateCommunity, { params, body: { name, time_zone } });

    for (const route of allRoutes.filter(({ method }) => method === 'GET')) {
      const routeParams = mapPathParameters(route, (collection) => ids[collection][0]);
      const { status } = await sendRequest(route, { token: admin.token, params: routeParams });
      expect.soft(status, `${route.path}\n${getLastServerError()}`).not.toBe(500);
    }
  },
);

it('accepts or refuses a truncated and corrupted upload without a 500', async () => {
  const files = [
    ...['pdf', 'doc', 'xlsx', 'odt'].map((extension) => createDocument(extension)),
    ...(await Promise.all(
      ['jpg', 'png', 'webp', 'gif'].map((extension) =>
        createImage({ extension, width: 8, height: 8 }),
      ),
    )),
  ];
  const corruptedFiles = fc.constantFrom(...files).chain(({ mimeType, buffer }) =>
    fc.record({
      mimeType: fc.constant(mimeType),
      name: fc.constantFrom(...EDGE_VALUES.filter((value) => typeof value === 'string')),
      buffer: fc
        .tuple(
          fc.nat(buffer.length - 1),
          fc.nat(255),
          fc.option(fc.nat(buffer.length), { nil: undefined, freq: 2 }),
        )
        .map(([index, byte, length]) => buffer.with(index, byte).subarray(0, length)),
    }),
  );

  for (const file of fc.sample(corruptedFiles, {
    seed: SEED,
    numRuns: RUNS_PER_FIELD * files.length,
  })) {
    const status = await uploadFile(foreign.priya, file).then(
      () => 201,
      (error) => error.status,
    );
    expect.soft([201, 400, 413, 415], getLastServerError()).toContain(status);
  }
});
