import { committeeRoutes } from '@hourkin/domain/api/committees';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { eventRoutes } from '@hourkin/domain/api/events';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { notificationRoutes } from '@hourkin/domain/api/notifications';
import { offerRoutes } from '@hourkin/domain/api/offers';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { describe, expect, it } from 'vitest';
import { buildEventBody, createChairedCommittee } from '../../../../dev/events';
import { openChangeStream } from '../../__tests__/support/changeStream';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  callAction,
  collectStatuses,
  completeExchange,
  createAcceptedRequest,
  createAdminFixture,
  createClass,
  createCompletedRequest,
  createOpenRequest,
  getWallet,
  listNoticeKinds,
  listRequestIds,
} from '../../admin/__tests__/support';

const server = await startTestServer();
const fixture = await createAdminFixture(server);
const { admin, priya, community, params, exchange, addMember, updateMember } = fixture;

const removeMember = (member) => updateMember(member, { status: 'removed' });
const leaveCommunity = (member) => member.call(membershipRoutes.leaveCommunity, { params });

const joinCommunity = (member, code = community.join_code) =>
  member.call(communityRoutes.joinCommunity, { body: { code } });

const BLOCKED_QUERIES_SQL = `
  SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`;

const waitForBlockedQuery = () =>
  expect.poll(() => server.runSql(BLOCKED_QUERIES_SQL), { timeout: 10_000 }).not.toEqual([]);

/** A new member with one of every kind of commitment. Priya is the other party to each. */
const createBusyMember = async () => {
  const member = await addMember();
  const communityId = community.id;
  const event = await admin.call(eventRoutes.createEvent, { params, body: buildEventBody() });
  await member.call(eventRoutes.setRsvp, { params: { id: event.id }, body: { answer: 'yes' } });
  return {
    member,
    event,
    committee: await createChairedCommittee(admin, communityId, { name: member.id, chair: member }),
    openRequest: await createOpenRequest({ ...exchange, requester: member }),
    acceptedRequest: await createAcceptedRequest({ ...exchange, requester: member }),
    completedRequest: await createCompletedRequest({ ...exchange, requester: member }),
    job: await createAcceptedRequest({ ...exchange, requester: priya, volunteer: member }),
    taughtClass: await createClass({ communityId, teacher: member, participants: [priya] }),
    joinedClass: await createClass({
      communityId,
      teacher: priya,
      participants: [member],
      fields: { seats: 1 },
    }),
  };
};

describe.each([
  ['is removed', removeMember],
  ['leaves', leaveCommunity],
])('when a member %s', async (_description, endMembership) => {
  const work = await createBusyMember();
  await endMembership(work.member);
  const getRequest = (request) => callAction(priya, 'get', request);
  const callWithId = (route, { id }) => admin.call(route, { params: { id } });

  it('cancels their open and accepted requests', async () => {
    expect((await getRequest(work.openRequest)).status).toBe('cancelled');
    expect((await getRequest(work.acceptedRequest)).status).toBe('cancelled');
  });

  it('keeps a completed request waiting for its reviews', async () => {
    expect((await getRequest(work.completedRequest)).status).toBe('completed');
  });

  it('reopens the request that they accepted', async () => {
    expect(await getRequest(work.job)).toMatchObject({ status: 'open', volunteer_id: null });
  });

  it('cancels their unheld class', async () => {
    expect((await callWithId(offerRoutes.getOffer, work.taughtClass)).status).toBe('cancelled');
  });

  it('frees their seat, RSVP and committee membership', async () => {
    const offer = await callWithId(offerRoutes.getOffer, work.joinedClass);
    expect(offer).toMatchObject({ status: 'open', participants: [] });
    expect((await callWithId(eventRoutes.listRsvps, work.event)).items).toEqual([]);
    expect((await callWithId(committeeRoutes.listCommitteeMembers, work.committee)).items).toEqual(
      [],
    );
  });

  it('notifies the members who are affected', async () => {
    expect(await listNoticeKinds(server, priya, work.acceptedRequest)).toContain('cancelled');
    expect(await listNoticeKinds(server, priya, work.job)).toContain('withdrawn');
    expect(await listNoticeKinds(server, priya, work.taughtClass)).toContain('cancelled');
  });

  it('ends their access to lists', async () => {
    await expect(listRequestIds(work.member, params)).rejects.toMatchObject({ status: 404 });
    expect((await work.member.call(communityRoutes.listCommunities)).items).toEqual([]);
  });

  it('empties their inbox', async () => {
    const inbox = await work.member.call(notificationRoutes.listNotifications);
    expect(inbox).toMatchObject({ items: [], unread_count: 0 });
  });

  it('closes their stream', async () => {
    const member = await addMember();
    const stream = await openChangeStream(member, community.id);

    await endMembership(member);

    await expect(stream.closed).resolves.toBeUndefined();
  });
});

it('previews what a removal would release', async () => {
  const { member } = await createBusyMember();

  const { counts } = await admin.call(membershipRoutes.getExitPreview, {
    params: fixture.getMemberParams(member),
  });

  expect(counts).toEqual({
    cancelled_requests: 2,
    reopened_requests: 1,
    cancelled_classes: 1,
    seats: 1,
    rsvps: 1,
    committees: 1,
    due_reviews: 1,
  });
});

it("refuses a member the preview of another member's exit", async () => {
  const input = { params: fixture.getMemberParams(admin) };

  await expect(priya.call(membershipRoutes.getExitPreview, input)).rejects.toMatchObject({
    status: 403,
  });
});

it("removes a member at −2.00 and keeps the helper's +2.00 and history", async () => {
  const [requester, volunteer] = [await addMember(), await addMember()];
  const request = await completeExchange({ ...exchange, requester, volunteer });

  const profile = await removeMember(requester);

  expect(profile).toMatchObject({ status: 'removed', balance_minutes: -120 });
  expect((await getWallet(volunteer, params)).balance_minutes).toBe(120);
  const { items } = await volunteer.call(walletRoutes.listLedgerEntries, { params });
  expect(items).toMatchObject([{ ref_id: request.id, counterparty: { id: requester.id } }]);
  expect((await callAction(volunteer, 'get', request)).status).toBe('closed');
});

it('bars a removed member under a regenerated code', async () => {
  const other = await createAdminFixture(server);
  await other.updateMember(other.walter, { status: 'removed' });

  const { join_code } = await other.admin.call(communityRoutes.regenerateJoinCode, {
    params: other.params,
  });

  await expect(joinCommunity(other.walter, join_code)).rejects.toMatchObject({
    code: 'member_removed',
  });
});

it('restores a removed admin as an ordinary member with the old balance', async () => {
  const member = await addMember();
  await completeExchange({ ...exchange, requester: member });
  await updateMember(member, { role: 'admin' });
  await removeMember(member);

  const profile = await updateMember(member, { status: 'active' });

  expect(profile).toMatchObject({ status: 'active', role: 'member' });
  expect((await getWallet(member, params)).balance_minutes).toBe(-120);
});

it('refuses to promote a removed member', async () => {
  const member = await addMember();
  await removeMember(member);

  await expect(updateMember(member, { role: 'admin' })).rejects.toMatchObject({ status: 409 });
});

it('lets a member who left rejoin with the old balance', async () => {
  const member = await addMember();
  await completeExchange({ ...exchange, requester: member });
  await leaveCommunity(member);

  await joinCommunity(member);

  expect((await getWallet(member, params)).balance_minutes).toBe(-120);
});

it('refuses to restore a member who chose to leave', async () => {
  const member = await addMember();
  await leaveCommunity(member);

  const update = updateMember(member, { status: 'active' });

  await expect(update).rejects.toMatchObject({ status: 409, code: 'member_has_left' });
});

it('bars a member who left before their removal', async () => {
  const member = await addMember();
  await leaveCommunity(member);

  await removeMember(member);

  await expect(joinCommunity(member)).rejects.toMatchObject({ code: 'member_removed' });
});

it('assigns no request to a member who accepts during their removal', async () => {
  const member = await addMember();
  const requests = await Promise.all(Array.from({ length: 8 }, () => createOpenRequest(exchange)));
  const acceptRequest = (request) => callAction(member, 'accept', request).catch(() => null);

  await Promise.all([
    ...requests.slice(0, 4).map(acceptRequest),
    removeMember(member),
    ...requests.slice(4).map(acceptRequest),
  ]);

  const sql = 'SELECT id FROM requests WHERE volunteer_id = $1';
  expect(await server.runSql(sql, [member.id])).toEqual([]);
});

it('closes a community when its only member leaves', async () => {
  const { id, join_code } = await priya.call(communityRoutes.createCommunity, {
    body: { name: 'Hillside' },
  });

  await priya.call(membershipRoutes.leaveCommunity, { params: { id } });

  await expect(joinCommunity(admin, join_code)).rejects.toMatchObject({ code: 'code_not_found' });
});

it('answers five concurrent leave calls with one success and four 404s', async () => {
  const member = await addMember();

  const statuses = await collectStatuses(Array.from({ length: 5 }, () => leaveCommunity(member)));

  expect(statuses).toEqual([200, 404, 404, 404, 404]);
});

it('refuses a rejoin that overlaps a removal', async () => {
  const member = await addMember();
  await leaveCommunity(member);

  const { pendingStatuses } = await server.services.db.transaction(async (db) => {
    await db.query('SELECT FROM memberships WHERE user_id = $1 FOR UPDATE', [member.id]);
    const pendingStatuses = collectStatuses([joinCommunity(member)]);
    await waitForBlockedQuery();
    await db.query('UPDATE memberships SET has_left = false WHERE user_id = $1', [member.id]);
    return { pendingStatuses };
  });

  expect(await pendingStatuses).toEqual([403]);
});
