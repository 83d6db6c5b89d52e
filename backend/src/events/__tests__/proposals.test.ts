import { describe, expect, it } from 'vitest';
import { openChangeStream } from '../../__tests__/support/changeStream';
import { startTestServer } from '../../__tests__/support/testServer';
import { buildEventPeriod, callEventRoute, createEventFixture } from './support';

const server = await startTestServer();
const fixture = await createEventFixture(server);
const { admin, walter, priya, committee, proposeEvent, listEventIds, listNotificationKinds } =
  fixture;

describe('a waiting proposal', () => {
  it('notifies only the admins', async () => {
    const proposal = await proposeEvent(walter);

    expect(await listNotificationKinds(admin, proposal)).toEqual(['event_proposed']);
    expect(await listNotificationKinds(priya, proposal)).toEqual([]);
  });

  it('is listed only for its author and the admins', async () => {
    const { id } = await proposeEvent(walter);
    const query = { filter: 'proposals' };

    expect(await listEventIds(walter, query)).toContain(id);
    expect(await listEventIds(admin, query)).toContain(id);
    expect(await listEventIds(priya, query)).not.toContain(id);
  });

  it('is not among the upcoming events', async () => {
    const { id } = await proposeEvent(walter);
    expect(await listEventIds(admin)).not.toContain(id);
  });

  it.each(['getEvent', 'getEventIcs', 'listRsvps', 'listDonations'])(
    "answers another member's %s with 404",
    async (routeName) => {
      const result = callEventRoute(priya, routeName, await proposeEvent(walter));
      await expect(result).rejects.toMatchObject({ status: 404 });
    },
  );

  it("is absent from another member's stream", async () => {
    const stream = await openChangeStream(priya, fixture.community.id);
    const proposal = await proposeEvent(walter);
    const laterEvent = await fixture.createEvent(admin);

    await stream.waitForChange({ kind: 'event', id: laterEvent.id });

    expect(stream.changes.map((change) => change.id)).not.toContain(proposal.id);
  });

  it('stays a proposal when its author edits it', async () => {
    const proposal = await proposeEvent(walter);
    const updated = await callEventRoute(walter, 'updateEvent', proposal, { title: 'Picnic' });
    expect(updated).toMatchObject({ title: 'Picnic', status: 'proposed' });
  });

  it("leaves the admins' list when its author withdraws it", async () => {
    const proposal = await proposeEvent(walter);
    await callEventRoute(walter, 'withdrawProposal', proposal);
    expect(await listEventIds(admin, { filter: 'proposals' })).not.toContain(proposal.id);
  });

  it('gets one answer when publishing and declining race', async () => {
    const proposal = await proposeEvent(walter);

    const results = await Promise.allSettled([
      callEventRoute(admin, 'publishProposal', proposal),
      callEventRoute(admin, 'declineProposal', proposal, {}),
    ]);

    expect(results.map((result) => result.reason?.status ?? 200).sort()).toEqual([200, 409]);
  });
});

describe('publishing', () => {
  it('shows the event to every member', async () => {
    const event = await callEventRoute(admin, 'publishProposal', await proposeEvent(walter));
    expect(await listEventIds(priya)).toContain(event.id);
  });

  it('answers the author and notifies the other members', async () => {
    const event = await callEventRoute(admin, 'publishProposal', await proposeEvent(walter));

    expect(await listNotificationKinds(walter, event)).toEqual(['proposal_published']);
    expect(await listNotificationKinds(priya, event)).toEqual(['event_created']);
  });

  it("rejects the chair of the proposal's committee", async () => {
    const proposal = await proposeEvent(walter, { committee_id: committee.id });
    const result = callEventRoute(priya, 'publishProposal', proposal);
    await expect(result).rejects.toMatchObject({ status: 403 });
  });

  it('rejects a proposal whose date has passed', async () => {
    const proposal = await proposeEvent(walter, buildEventPeriod(-1));
    const result = callEventRoute(admin, 'publishProposal', proposal);
    await expect(result).rejects.toMatchObject({ status: 409, code: 'event_proposal_expired' });
  });
});

describe('declining', () => {
  it('notifies the author, who can read the note', async () => {
    const proposal = await proposeEvent(walter);
    await callEventRoute(admin, 'declineProposal', proposal, { note: 'The hall is booked.' });

    expect(await listNotificationKinds(walter, proposal)).toEqual(['proposal_declined']);
    expect(await callEventRoute(walter, 'getEvent', proposal)).toMatchObject({
      status: 'declined',
      decline_note: 'The hall is booked.',
    });
  });

  it("keeps the proposal in its author's list only", async () => {
    const { id } = await callEventRoute(admin, 'declineProposal', await proposeEvent(walter), {});

    expect(await listEventIds(walter, { filter: 'proposals' })).toContain(id);
    expect(await listEventIds(admin, { filter: 'proposals' })).not.toContain(id);
  });
});
