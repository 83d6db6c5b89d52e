import { accountRoutes } from '@hourkin/domain/api/account';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { getCalendarDate } from '@hourkin/domain/dates';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  blockMember,
  callAction,
  completeExchange,
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeFixture,
  createOpenRequest,
  getWallet,
  listNoticeKinds,
  removeMember,
} from './support';

const server = await startTestServer();
const { community, admin, walter, priya, exchange } = await createExchangeFixture(server);

describe('transitions', () => {
  const clients = { requester: walter, volunteer: priya, bystander: admin };
  const requestFactories = {
    open: () => createOpenRequest(exchange),
    accepted: () => createAcceptedRequest(exchange),
    started: async () => callAction(priya, 'start', await createAcceptedRequest(exchange)),
    completed: () => createCompletedRequest(exchange),
    closed: () => completeExchange(exchange),
    cancelled: async () => callAction(walter, 'cancel', await createAcceptedRequest(exchange)),
  };
  const body = { actual_minutes: 90, stars: 5, confirmed_minutes: 60, place: 'Mill Lane' };

  it.each([
    ['open', 'volunteer', 'accept', 'accepted'],
    ['open', 'requester', 'cancel', 'cancelled'],
    ['accepted', 'volunteer', 'start', 'accepted'],
    ['accepted', 'requester', 'unassign', 'open'],
    ['accepted', 'volunteer', 'complete', 'completed'],
    ['started', 'volunteer', 'withdraw', 'open'],
    ['started', 'requester', 'cancel', 'cancelled'],
  ])('%s: the %s can %s, giving %s', async (state, role, action, expectedStatus) => {
    const request = await requestFactories[state]();

    const { status } = await callAction(clients[role], action, request, { body });

    expect(status).toBe(expectedStatus);
  });

  it.each([
    ['open', 'requester', 'accept', 403, 'request_own'],
    ['open', 'bystander', 'cancel', 403, 'request_wrong_role'],
    ['open', 'bystander', 'update', 403, 'request_wrong_role'],
    ['open', 'requester', 'unassign', 409, 'request_is_open'],
    ['accepted', 'bystander', 'accept', 409, 'request_taken'],
    ['accepted', 'requester', 'complete', 403, 'request_wrong_role'],
    ['accepted', 'volunteer', 'review', 409, 'request_is_accepted'],
    ['started', 'requester', 'unassign', 409, 'request_already_started'],
    ['completed', 'requester', 'cancel', 409, 'request_is_completed'],
    ['completed', 'requester', 'update', 409, 'request_is_completed'],
    ['completed', 'volunteer', 'withdraw', 409, 'request_is_completed'],
    ['completed', 'bystander', 'review', 403, 'request_wrong_role'],
    ['closed', 'requester', 'review', 409, 'request_is_closed'],
    ['closed', 'volunteer', 'complete', 409, 'request_is_closed'],
    ['cancelled', 'bystander', 'accept', 409, 'request_is_cancelled'],
    ['cancelled', 'volunteer', 'complete', 409, 'request_is_cancelled'],
  ])('%s: the %s cannot %s (%i %s)', async (state, role, action, status, code) => {
    const request = await requestFactories[state]();

    await expect(callAction(clients[role], action, request, { body })).rejects.toMatchObject({
      status,
      code,
    });
  });

  it.each([
    ['unassign', walter, priya, 'unassigned'],
    ['cancel', walter, priya, 'cancelled'],
    ['update', walter, priya, 'changed'],
    ['withdraw', priya, walter, 'withdrawn'],
    ['complete', priya, walter, 'review_due'],
  ])('notifies the other party of %s', async (action, actor, recipient, kind) => {
    const request = await createAcceptedRequest(exchange);

    await callAction(actor, action, request, { body });

    expect(await listNoticeKinds(server, recipient, request)).toContain(kind);
    expect(await listNoticeKinds(server, actor, request)).not.toContain(kind);
  });

  it('notifies the requester when the volunteer corrects the hours', async () => {
    const request = await createCompletedRequest(exchange);

    await callAction(priya, 'complete', request, { body: { actual_minutes: 15 } });

    expect(await listNoticeKinds(server, walter, request)).toContain('work_corrected');
  });

  it('clears the assignment and its start when the volunteer withdraws', async () => {
    const request = await callAction(priya, 'withdraw', await requestFactories.started());

    expect(request).toMatchObject({ volunteer_id: null, accepted_at: null, started_at: null });
  });
});

describe('fields', () => {
  it.each([
    ['title', '   '],
    ['category', 'astrology'],
    ['est_minutes', 0],
    ['est_minutes', 20],
    ['est_minutes', 1455],
    ['due_at', '2027-02-30'],
  ])('refuses %s = %j', async (field, value) => {
    await expect(
      createOpenRequest({ ...exchange, fields: { [field]: value } }),
    ).rejects.toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
  });

  it.each([
    ['2031-03-14', '2031-03-14', 'DTSTART;VALUE=DATE:20310314'],
    ['2031-03-14T09:15:00-04:00', '2031-03-14T13:15:00.000Z', 'DTSTART:20310314T131500Z'],
  ])('returns due_at %s as %s, and as %s in a calendar', async (due_at, expectedDueAt, icsLine) => {
    const request = await createAcceptedRequest({ ...exchange, fields: { due_at } });

    const response = await priya.send(requestRoutes.getRequestIcs, { params: { id: request.id } });

    expect(request.due_at).toBe(expectedDueAt);
    expect(await response.text()).toContain(icsLine);
  });

  it('keeps the fields that an edit omits', async () => {
    const fields = { description: 'Two beds', place: 'Mill Lane', due_at: '2031-03-14' };
    const request = await createOpenRequest({ ...exchange, fields });

    const edited = await callAction(walter, 'update', request, { body: { est_minutes: 45 } });

    expect(edited).toMatchObject({ ...fields, est_minutes: 45 });
  });

  it('refuses a new estimate once a volunteer has accepted', async () => {
    const request = await createAcceptedRequest(exchange);

    await expect(
      callAction(walter, 'update', request, { body: { est_minutes: 45 } }),
    ).rejects.toMatchObject({ status: 409, code: 'request_terms_fixed' });
  });

  it('refuses an acceptance of terms that have since been edited', async () => {
    const request = await createOpenRequest(exchange);
    await callAction(walter, 'update', request, { body: { est_minutes: 480 } });

    await expect(
      callAction(priya, 'accept', request, { query: { expected_revision: request.revision } }),
    ).rejects.toMatchObject({ status: 409, code: 'request_changed' });
  });
});

describe('logged hours', () => {
  const logHours = (request, body) => callAction(priya, 'complete', request, { body });

  it("dates the work today in the community's time zone by default", async () => {
    const { worked_on, completed_at } = await createCompletedRequest(exchange);

    expect(worked_on).toBe(getCalendarDate(new Date(completed_at), community.time_zone));
  });

  it('refuses a future worked_on', async () => {
    await expect(
      createCompletedRequest({ ...exchange, workedOn: '2199-01-01' }),
    ).rejects.toMatchObject({ status: 400, code: 'request_worked_in_future' });
  });

  it('corrects the hours beyond the estimate and keeps worked_on', async () => {
    const request = await createCompletedRequest({ ...exchange, workedOn: '2026-03-01' });

    const corrected = await logHours(request, { actual_minutes: 300 });

    expect(corrected).toMatchObject({ actual_minutes: 300, worked_on: '2026-03-01' });
  });

  it('refuses a correction after the requester has reviewed', async () => {
    const request = await createCompletedRequest(exchange);
    await callAction(walter, 'review', request, { body: { stars: 5, confirmed_minutes: 120 } });

    await expect(logHours(request, { actual_minutes: 60 })).rejects.toMatchObject({
      status: 409,
      code: 'request_hours_confirmed',
    });
  });
});

describe('a requester at −2.00', () => {
  const removeRequester = ({ admin, params, walter }) => removeMember(admin, params, walter);
  const deleteRequester = ({ walter }) =>
    walter.call(accountRoutes.deleteAccount, { body: { password: walter.password } });

  it.each([
    ['is removed', removeRequester],
    ['deletes their account', deleteRequester],
  ])('%s, and the volunteer keeps +2.00 and the history', async (_name, endMembership) => {
    const fixture = await createExchangeFixture(server);
    const request = await completeExchange(fixture.exchange);

    await endMembership(fixture);

    expect(await getWallet(fixture.priya, fixture.params)).toMatchObject({ balance_minutes: 120 });
    expect(await callAction(fixture.priya, 'get', request)).toMatchObject({ status: 'closed' });
  });
});

describe('blocks', () => {
  it('stops a blocked member from accepting', async () => {
    const fixture = await createExchangeFixture(server);
    await blockMember(fixture.walter, fixture.params, fixture.priya);

    await expect(createAcceptedRequest(fixture.exchange)).rejects.toMatchObject({
      status: 403,
      code: 'member_blocked',
    });
  });

  it('lets a blocked member write a review that is due', async () => {
    const fixture = await createExchangeFixture(server);
    const request = await createCompletedRequest(fixture.exchange);
    await blockMember(fixture.walter, fixture.params, fixture.priya);

    const reviewed = await callAction(fixture.priya, 'review', request, { body: { stars: 3 } });

    expect(reviewed.volunteer_has_reviewed).toBe(true);
  });
});
