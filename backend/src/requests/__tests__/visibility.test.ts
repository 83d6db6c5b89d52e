import { requestRoutes } from '@hourkin/domain/api/requests';
import { describe, expect, it } from 'vitest';
import { openChangeStream } from '../../__tests__/support/changeStream';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  callAction,
  completeExchange,
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeFixture,
  createOpenRequest,
  listNoticeKinds,
  listRequestIds,
} from './support';

const server = await startTestServer();

describe('lists', async () => {
  const { params, admin, walter, priya, exchange } = await createExchangeFixture(server);
  const pastDate = { due_at: '2026-01-01' };
  const closed = await completeExchange(exchange);
  const completed = await createCompletedRequest(exchange);
  const accepted = await createAcceptedRequest(exchange);
  const overdue = await createAcceptedRequest({ ...exchange, fields: pastDate });
  const expired = await createOpenRequest({ ...exchange, fields: pastDate });
  const lift = await createOpenRequest({
    ...exchange,
    requester: admin,
    title: 'Lift to the Café',
    category: 'transport',
    fields: { description: 'Near Łukasz', place: 'Northgate' },
  });

  it.each([
    ['open', 'anyone', priya, [lift, expired]],
    ['mine', 'the requester', walter, [expired, overdue, accepted, completed, closed]],
    ['accepted', 'the volunteer', priya, [overdue, accepted, completed, closed]],
    ['waiting', 'the requester', walter, [expired, completed]],
    ['waiting', 'the volunteer', priya, [overdue, completed]],
  ])('lists %s for %s, newest first', async (filter, _role, viewer, expectedRequests) => {
    expect(await listRequestIds(viewer, params, { filter })).toEqual(
      expectedRequests.map((request) => request.id),
    );
  });

  it.each(['CAFE', ' café  lift ', 'lukasz', 'northg'])('finds a request by %j', async (search) => {
    expect(await listRequestIds(priya, params, { search })).toEqual([lift.id]);
  });

  it.each(['%', '_', '.*', 'lift garden'])('finds nothing for %j', async (search) => {
    expect(await listRequestIds(priya, params, { search })).toEqual([]);
  });

  it('filters by category', async () => {
    expect(await listRequestIds(priya, params, { category: 'transport' })).toEqual([lift.id]);
  });

  it('continues a list from its cursor', async () => {
    const query = { filter: 'mine', limit: 3 };
    const { next_cursor } = await walter.call(requestRoutes.listRequests, { params, query });

    expect(await listRequestIds(walter, params, { ...query, cursor: next_cursor })).toEqual([
      completed.id,
      closed.id,
    ]);
  });
});

describe('private details', async () => {
  const { admin, walter, priya, exchange } = await createExchangeFixture(server);
  const options = {
    ...exchange,
    fields: { private_details: '12 Quay Street', due_at: '2031-03-14' },
  };
  const readDetails = async (reader, request) =>
    (await callAction(reader, 'get', request)).private_details;

  it('shows them to the two parties and to no admin', async () => {
    const request = await createAcceptedRequest(options);

    expect(await readDetails(walter, request)).toBe('12 Quay Street');
    expect(await readDetails(priya, request)).toBe('12 Quay Street');
    expect(await readDetails(admin, request)).toBeNull();
  });

  it.each(['unassign', 'cancel'])('hides them from the volunteer after %s', async (action) => {
    const request = await createAcceptedRequest(options);

    await callAction(walter, action, request);

    expect(await readDetails(priya, request)).toBeNull();
  });

  it('excludes them from search', async () => {
    await createOpenRequest(options);

    expect(await listRequestIds(priya, { id: exchange.communityId }, { search: 'Quay' })).toEqual(
      [],
    );
  });

  it('excludes them from the calendar file', async () => {
    const { id } = await createAcceptedRequest(options);

    const response = await priya.send(requestRoutes.getRequestIcs, { params: { id } });

    expect(response.status).toBe(200);
    expect(await response.text()).not.toContain('Quay');
  });
});

describe('a request addressed to one member', async () => {
  const { params, admin, walter, priya, exchange } = await createExchangeFixture(server);
  const options = { ...exchange, fields: { addressee_id: priya.id } };

  it('is listed for the addressee and for no other member', async () => {
    const request = await createOpenRequest(options);

    expect(await listRequestIds(priya, params)).toContain(request.id);
    expect(await listRequestIds(admin, params)).not.toContain(request.id);
  });

  it.each(['get', 'accept'])('answers 404 when another member calls %s', async (action) => {
    const request = await createOpenRequest(options);

    await expect(callAction(admin, action, request)).rejects.toMatchObject({ status: 404 });
  });

  it("stays out of another member's stream", async () => {
    const stream = await openChangeStream(admin, params.id);

    const addressedRequest = await createAcceptedRequest(options);
    const publicRequest = await createOpenRequest(exchange);

    await stream.waitForChange({ kind: 'request', id: publicRequest.id });
    expect(stream.changes.map((change) => change.id)).not.toContain(addressedRequest.id);
  });

  it('is credited like any other request', async () => {
    expect(await completeExchange(options)).toMatchObject({ credited_minutes: 120 });
  });

  it('waits on the requester once it is declined', async () => {
    const request = await createOpenRequest(options);

    await callAction(priya, 'decline', request);

    expect(await listNoticeKinds(server, walter, request)).toEqual(['withdrawn']);
    expect(await listRequestIds(walter, params, { filter: 'waiting' })).toContain(request.id);
  });

  it('can be accepted by anyone once it is published', async () => {
    const request = await createOpenRequest(options);

    await callAction(walter, 'publish', request);

    expect(await callAction(admin, 'accept', request)).toMatchObject({ volunteer_id: admin.id });
  });

  it('refuses an addressee from another community', async () => {
    const { priya: outsider } = await createExchangeFixture(server);

    await expect(
      createOpenRequest({ ...exchange, fields: { addressee_id: outsider.id } }),
    ).rejects.toMatchObject({ status: 400, code: 'member_not_found' });
  });
});
