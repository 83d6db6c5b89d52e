import { adminRoutes } from '@hourkin/domain/api/admin';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { eventRoutes } from '@hourkin/domain/api/events';
import { getCalendarDate } from '@hourkin/domain/dates';
import { describe, expect, it } from 'vitest';
import { buildEventBody } from '../../../../dev/events';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  callAction,
  completeExchange,
  createAcceptedRequest,
  createAdminFixture,
  createOpenRequest,
  getInstantFromNow,
} from './support';

const DAY_MINUTES = 24 * 60;

const server = await startTestServer();

const getIds = (items) => items.map((item) => item.id);

it('lists unfilled requests that are due soon, earliest first', async () => {
  const { exchange, listAttention } = await createAdminFixture(server);
  const createDueRequest = (due_at) => createOpenRequest({ ...exchange, fields: { due_at } });
  const dueDate = getInstantFromNow(2 * DAY_MINUTES).slice(0, 10);
  const dueInTwoDays = await createDueRequest(dueDate);
  const dueInAnHour = await createDueRequest(getInstantFromNow(60));
  await createDueRequest(getInstantFromNow(10 * DAY_MINUTES));
  await createDueRequest(null);

  expect(await listAttention('request_unfilled')).toMatchObject([
    { id: dueInAnHour.id, due_at: dueInAnHour.due_at },
    { id: dueInTwoDays.id, due_at: dueDate },
  ]);
});

it('omits an addressed request that is unfilled or overdue', async () => {
  const { exchange, priya, listAttention } = await createAdminFixture(server);
  const fields = { addressee_id: priya.id, due_at: getInstantFromNow(-DAY_MINUTES) };
  await createOpenRequest({ ...exchange, fields });
  await createAcceptedRequest({ ...exchange, fields });

  expect(await listAttention('request_unfilled')).toEqual([]);
  expect(await listAttention('request_overdue')).toEqual([]);
});

it('lists an accepted request once its estimated end has passed', async () => {
  const { exchange, listAttention } = await createAdminFixture(server);
  const createJob = (offsetMinutes) =>
    createAcceptedRequest({ ...exchange, fields: { due_at: getInstantFromNow(offsetMinutes) } });
  const overdue = await createJob(-150);
  await createJob(-90);

  expect(getIds(await listAttention('request_overdue'))).toEqual([overdue.id]);
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'treats a bare date as overdue only after that day ends in %s',
  async (time_zone) => {
    const { admin, params, exchange, listAttention } = await createAdminFixture(server);
    await admin.call(communityRoutes.updateCommunity, { params, body: { time_zone } });
    const createJob = (offsetMinutes) => {
      const due_at = getCalendarDate(new Date(getInstantFromNow(offsetMinutes)), time_zone);
      return createAcceptedRequest({ ...exchange, fields: { due_at } });
    };
    const dueYesterday = await createJob(-DAY_MINUTES);
    await createJob(5);

    expect(getIds(await listAttention('request_overdue'))).toEqual([dueYesterday.id]);
  },
);

it('lists work that was cancelled after its start, and not before it', async () => {
  const { exchange, walter, priya, listAttention } = await createAdminFixture(server);
  const started = await createAcceptedRequest(exchange);
  await callAction(priya, 'start', started);
  await callAction(walter, 'cancel', started);
  await callAction(walter, 'cancel', await createAcceptedRequest(exchange));

  expect(await listAttention('work_cancelled')).toMatchObject([
    { id: started.id, member: { id: walter.id }, other_member: { id: priya.id } },
  ]);
});

it('lists hours confirmed at under half of those logged, and not at exactly half', async () => {
  const { exchange, listAttention } = await createAdminFixture(server);
  const disputed = await completeExchange({ ...exchange, confirmedMinutes: 45 });
  await completeExchange({ ...exchange, confirmedMinutes: 60 });

  expect(await listAttention('hours_disputed')).toMatchObject([
    { id: disputed.id, logged_minutes: 120, confirmed_minutes: 45 },
  ]);
});

it('lists an event proposal until it is published', async () => {
  const { admin, params, walter, listAttention } = await createAdminFixture(server);
  const { id } = await walter.call(eventRoutes.proposeEvent, { params, body: buildEventBody() });
  expect(getIds(await listAttention('event_proposed'))).toEqual([id]);

  await admin.call(eventRoutes.publishProposal, { params: { id } });

  expect(await listAttention('event_proposed')).toEqual([]);
});

it('lists only members who have had no exchange in their first 30 days', async () => {
  const { params, exchange, addMember, listAttention } = await createAdminFixture(server);
  await completeExchange(exchange);
  const inactiveMember = await addMember();
  await server.runSql(
    `UPDATE memberships SET joined_at = now() - interval '31 days' WHERE community_id = $1`,
    [params.id],
  );
  await addMember();

  expect(getIds(await listAttention('newcomer_inactive'))).toEqual([inactiveMember.id]);
});

describe('a dismissed item', () => {
  const kind = 'request_unfilled';

  const createDismissedItem = async () => {
    const fixture = await createAdminFixture(server);
    const fields = { due_at: getInstantFromNow(60) };
    const request = await createOpenRequest({ ...fixture.exchange, fields });
    const setStatus = (status) =>
      fixture.admin.call(adminRoutes.updateAttentionItem, {
        params: { ...fixture.params, subject_id: request.id },
        body: { kind, status },
      });
    await setStatus('dismissed');
    return { ...fixture, request, setStatus };
  };

  it('is counted as dismissed instead of open', async () => {
    const { admin, params } = await createDismissedItem();
    const countItems = (status) =>
      admin.call(adminRoutes.countAttentionItems, { params, query: { status } });

    expect(await countItems('open')).toEqual({ counts: [] });
    expect(await countItems('dismissed')).toEqual({ counts: [{ kind, count: 1 }] });
  });

  it('can be reopened', async () => {
    const { request, setStatus, listAttention } = await createDismissedItem();

    await setStatus('open');

    expect(getIds(await listAttention(kind))).toEqual([request.id]);
  });

  it('is listed again when its request gets a new date', async () => {
    const { request, walter, listAttention } = await createDismissedItem();

    await callAction(walter, 'update', request, { body: { due_at: getInstantFromNow(120) } });

    expect(getIds(await listAttention(kind))).toEqual([request.id]);
  });
});

it('offers only time zones that PostgreSQL can convert to', async () => {
  const { admin } = await createAdminFixture(server);
  const { time_zones } = await admin.call(adminRoutes.getRegionOptions);

  const rows = await server.runSql('SELECT now() AT TIME ZONE name FROM unnest($1::text[]) name', [
    time_zones.map((option) => option.value),
  ]);

  expect(rows).toHaveLength(time_zones.length);
  expect(time_zones).toContainEqual({
    value: 'America/New_York',
    label: 'New York (Eastern Time)',
  });
});
