import { eventRoutes } from '@hourkin/domain/api/events';
import { describe, expect, it } from 'vitest';
import { signUpUser, startTestServer } from '../../__tests__/support/testServer';
import { buildEventPeriod, callEventRoute, createEventFixture } from './support';

const server = await startTestServer();
const { admin, walter, priya, committee, createEvent, listNotificationKinds } =
  await createEventFixture(server);
const otherCommunity = await createEventFixture(server);

describe('creating', () => {
  it('notifies every member except the author', async () => {
    const event = await createEvent(admin);

    expect(await listNotificationKinds(walter, event)).toEqual(['event_created']);
    expect(await listNotificationKinds(admin, event)).toEqual([]);
  });

  it('lets a chair publish an event of their committee', async () => {
    const event = await createEvent(priya, { committee_id: committee.id });
    expect(event).toMatchObject({ status: 'published', committee: { name: 'Hall committee' } });
  });

  it("rejects a chair's event without their committee", async () => {
    await expect(createEvent(priya)).rejects.toMatchObject({ status: 403 });
  });

  it('rejects a member who is not the chair', async () => {
    const result = createEvent(walter, { committee_id: committee.id });
    await expect(result).rejects.toMatchObject({ status: 403 });
  });

  it.each([
    ['ends_at', 'is before the start', buildEventPeriod(1).ends_at],
    ['committee_id', 'belongs to another community', otherCommunity.committee.id],
    ['title', 'is blank', '  '],
  ])('names %s when it %s', async (field, _reason, value) => {
    await expect(createEvent(admin, { [field]: value })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  it('hides the event from a non-member', async () => {
    const event = await createEvent(admin);
    const result = callEventRoute(await signUpUser(server.url), 'getEvent', event);
    await expect(result).rejects.toMatchObject({ status: 404 });
  });
});

describe('editing', () => {
  it('keeps the fields that are omitted', async () => {
    const event = await createEvent(admin, { location: 'Mill Lane', description: 'Bring gloves' });
    const updated = await callEventRoute(admin, 'updateEvent', event, { title: 'Planting' });
    expect(updated).toEqual({ ...event, title: 'Planting', sequence: 1 });
  });

  it("lets a chair edit an admin's event of their committee", async () => {
    const event = await createEvent(admin, { committee_id: committee.id });
    const updated = await callEventRoute(priya, 'updateEvent', event, { location: 'The hall' });
    expect(updated.location).toBe('The hall');
  });

  it('rejects a chair who moves an event out of their committee', async () => {
    const event = await createEvent(priya, { committee_id: committee.id });
    const result = callEventRoute(priya, 'updateEvent', event, { committee_id: null });
    await expect(result).rejects.toMatchObject({ status: 403 });
  });

  it('rejects a chair who moves another event into their committee', async () => {
    const event = await createEvent(admin);
    const result = callEventRoute(priya, 'updateEvent', event, { committee_id: committee.id });
    await expect(result).rejects.toMatchObject({ status: 403 });
  });

  it('rejects a start after the saved end', async () => {
    const event = await createEvent(admin);
    const { starts_at } = buildEventPeriod(30);
    const result = callEventRoute(admin, 'updateEvent', event, { starts_at });
    await expect(result).rejects.toMatchObject({ status: 400, code: 'event_end_before_start' });
  });

  it('notifies nobody when nothing changed', async () => {
    const event = await createEvent(admin);
    await callEventRoute(walter, 'setRsvp', event, { answer: 'yes' });
    const { title, starts_at } = event;

    await callEventRoute(admin, 'updateEvent', event, { title, starts_at, location: '' });

    expect(await listNotificationKinds(walter, event)).not.toContain('changed');
  });
});

describe.each([
  ['updateEvent', 'changed', { location: 'The quay' }],
  ['cancelEvent', 'cancelled', undefined],
])('%s', (routeName, kind, body) => {
  it.each(['yes', 'maybe'])('notifies a member who answered %s, but not no', async (answer) => {
    const event = await createEvent(admin);
    await callEventRoute(walter, 'setRsvp', event, { answer });
    await callEventRoute(priya, 'setRsvp', event, { answer: 'no' });

    await callEventRoute(admin, routeName, event, body);

    expect(await listNotificationKinds(walter, event)).toContain(kind);
    expect(await listNotificationKinds(priya, event)).not.toContain(kind);
  });

  it('rejects an ordinary member', async () => {
    const result = callEventRoute(walter, routeName, await createEvent(admin), body);
    await expect(result).rejects.toMatchObject({ status: 403 });
  });

  it('rejects a cancelled event', async () => {
    const event = await callEventRoute(admin, 'cancelEvent', await createEvent(admin));
    const result = callEventRoute(admin, routeName, event, body);
    await expect(result).rejects.toMatchObject({ status: 409, code: 'event_is_cancelled' });
  });
});

describe('RSVP', () => {
  it("replaces the member's earlier answer", async () => {
    const event = await createEvent(admin);
    await callEventRoute(walter, 'setRsvp', event, { answer: 'yes' });

    expect(await callEventRoute(walter, 'setRsvp', event, { answer: 'maybe' })).toMatchObject({
      my_answer: 'maybe',
      rsvp_counts: { yes: 0, maybe: 1, no: 0 },
    });
  });

  it('counts five concurrent identical answers once', async () => {
    const event = await createEvent(admin);
    const sendAnswer = () => callEventRoute(walter, 'setRsvp', event, { answer: 'yes' });
    await Promise.all(Array.from({ length: 5 }, sendAnswer));

    expect((await callEventRoute(admin, 'getEvent', event)).rsvp_counts.yes).toBe(1);
  });

  it('lists the members who gave one answer', async () => {
    const event = await createEvent(admin);
    await callEventRoute(walter, 'setRsvp', event, { answer: 'yes' });
    await callEventRoute(priya, 'setRsvp', event, { answer: 'maybe' });

    const page = await walter.call(eventRoutes.listRsvps, {
      params: { id: event.id },
      query: { answer: 'maybe' },
    });

    expect(page.items.map((rsvp) => rsvp.member.display_name)).toEqual(['Priya Nair']);
  });

  it('rejects an event that has ended', async () => {
    const event = await createEvent(admin, buildEventPeriod(-1));
    const result = callEventRoute(walter, 'setRsvp', event, { answer: 'yes' });
    await expect(result).rejects.toMatchObject({ status: 409, code: 'event_ended' });
  });

  it('rejects a cancelled event', async () => {
    const event = await callEventRoute(admin, 'cancelEvent', await createEvent(admin));
    const result = callEventRoute(walter, 'setRsvp', event, { answer: 'yes' });
    await expect(result).rejects.toMatchObject({ status: 409 });
  });
});

describe('listing', async () => {
  const createListedEvent = async (overrides) =>
    (await otherCommunity.createEvent(otherCommunity.admin, overrides)).id;
  const listEventIds = (query) => otherCommunity.listEventIds(otherCommunity.walter, query);
  const committeeId = otherCommunity.committee.id;

  const futureId = await createListedEvent({ ...buildEventPeriod(9), committee_id: committeeId });
  const oldId = await createListedEvent(buildEventPeriod(-9));
  const recentId = await createListedEvent(buildEventPeriod(-3));
  const ongoingId = await createListedEvent({
    starts_at: buildEventPeriod(-1).starts_at,
    ends_at: buildEventPeriod(2).ends_at,
  });

  it('keeps an event upcoming until it ends, earliest first', async () => {
    expect(await listEventIds()).toEqual([ongoingId, futureId]);
  });

  it('lists past events latest first', async () => {
    expect(await listEventIds({ filter: 'past' })).toEqual([recentId, oldId]);
  });

  it('filters by committee', async () => {
    expect(await listEventIds({ committee_id: committeeId })).toEqual([futureId]);
  });

  it('includes an event that starts before the range and ends in it', async () => {
    const range = { from: buildEventPeriod(1).starts_at, to: buildEventPeriod(5).starts_at };
    expect(await listEventIds({ filter: 'all', ...range })).toEqual([ongoingId]);
  });

  it.each([
    ['upcoming', futureId],
    ['past', oldId],
  ])('continues the %s list from a cursor', async (filter, expectedId) => {
    const firstPage = await otherCommunity.walter.call(eventRoutes.listEvents, {
      params: otherCommunity.params,
      query: { filter, limit: 1 },
    });
    expect(await listEventIds({ filter, cursor: firstPage.next_cursor })).toEqual([expectedId]);
  });
});
