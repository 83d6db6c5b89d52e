import { randomUUID } from 'node:crypto';
import { allRoutes } from '@hourkin/domain/api/index';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import type { Route } from '@hourkin/domain/api/route';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { createPopulatedCommunity, mapPathParameters } from './support/populatedCommunity';
import { buildValidInput } from './support/routeInputs';
import { addMember, createApiClient, startTestServer } from './support/testServer';

const server = await startTestServer();
const target = await createPopulatedCommunity(server);
const other = await createPopulatedCommunity(server);

const PUBLIC_PATHS = [
  '/auth/login',
  '/auth/magic-link',
  '/auth/signup',
  '/client-settings',
  '/files/:id',
  '/health',
  '/openapi.json',
  '/operator',
];

// Routes are selected by path, so that a wrong `access` in a declaration fails too.
const privateRoutes = allRoutes.filter(({ path }) => !PUBLIC_PATHS.includes(path));
const communityRoutes = privateRoutes.filter(({ path }) => /^\/[\w-]+\/:id/.test(path));

const buildValidBody = ({ body }: Route) => {
  const buildId = (collection = 'members') => fc.constant(target.ids[collection][0]);
  const bodies = buildValidInput(body, buildId).filter((value) => !body || v.is(body, value));
  return fc.sample(bodies, { seed: 1, numRuns: 1 })[0];
};

const getTargetId = (collection: string) => target.ids[collection][0];

/** Calls each route with real ids and a valid body, and expects `expectedStatus` from all. */
const expectStatus = async (client, routes, expectedStatus: number) => {
  expect(routes).not.toHaveLength(0);
  for (const route of routes) {
    const params = mapPathParameters(route, getTargetId);
    const response = await client.send(route, { params, body: buildValidBody(route) });
    await response.body?.cancel();
    expect.soft(response.status, `${route.method} ${route.path}`).toBe(expectedStatus);
  }
};

it('answers 401 to a signed-out caller', async () => {
  await expectStatus(createApiClient(server.url), privateRoutes, 401);
});

it('answers 404 to the admin of another community', async () => {
  await expectStatus(other.admin, communityRoutes, 404);
});

it('answers 404 to a removed admin', async () => {
  const removedAdmin = await addMember(server.url, target.community);
  const params = { id: target.community.id, user_id: removedAdmin.id };
  await target.admin.call(membershipRoutes.updateMember, { params, body: { role: 'admin' } });
  await target.admin.call(membershipRoutes.updateMember, { params, body: { status: 'removed' } });

  await expectStatus(removedAdmin, communityRoutes, 404);
});

it('answers 403 to a member on admin routes', async () => {
  const adminRoutes = allRoutes.filter(({ access }) => access === 'admin');
  await expectStatus(target.priya, adminRoutes, 403);
});

it("treats another community's id in a nested path like an id that does not exist", async () => {
  const nestedRoutes = communityRoutes.filter(({ path }) => /:id\/.*:/.test(path));
  const getResponse = async (route: Route, getNestedId) => {
    const params = mapPathParameters(route, (collection, index) =>
      index === 0 ? other.ids[collection][0] : getNestedId(collection),
    );
    const response = await other.admin.send(route, { params, body: buildValidBody(route) });
    return { path: route.path, status: response.status, text: await response.text() };
  };

  expect(nestedRoutes).not.toHaveLength(0);
  for (const route of nestedRoutes) {
    const expectedResponse = await getResponse(route, () => randomUUID());
    expect.soft(await getResponse(route, getTargetId)).toEqual(expectedResponse);
  }
});
