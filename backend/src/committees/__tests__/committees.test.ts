import { randomUUID } from 'node:crypto';
import { committeeRoutes } from '@hourkin/domain/api/committees';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { postRoutes } from '@hourkin/domain/api/posts';
import { describe, expect, it } from 'vitest';
import { createChairedCommittee } from '../../../../dev/events';
import { addMember, signUpUser, startTestServer } from '../../__tests__/support/testServer';
import {
  buildEventPeriod,
  callEventRoute,
  createEventFixture,
} from '../../events/__tests__/support';

const server = await startTestServer();
const fixture = await createEventFixture(server);
const { admin, walter, priya, params, createEvent } = fixture;

const createCommittee = (chair = priya) =>
  createChairedCommittee(admin, params.id, { name: randomUUID(), chair });

const callCommitteeRoute = (client, routeName, committee, body) =>
  client.call(committeeRoutes[routeName], { params: { id: committee.id }, body });

const removeCommitteeMember = (client, committee, member) =>
  client.call(committeeRoutes.removeCommitteeMember, {
    params: { id: committee.id, user_id: member.id },
  });

describe('a committee', () => {
  it('cannot be created by a member', async () => {
    const result = walter.call(committeeRoutes.createCommittee, { params, body: { name: 'Quiz' } });
    await expect(result).rejects.toMatchObject({ status: 403 });
  });

  it.each([
    ['updateCommittee', { name: 'Quiz' }],
    ['addCommitteeMember', { user_id: walter.id }],
    ['deleteCommittee', undefined],
  ])('rejects %s by its chair', async (routeName, body) => {
    const result = callCommitteeRoute(priya, routeName, fixture.committee, body);
    await expect(result).rejects.toMatchObject({ status: 403 });
  });

  it('rejects a name that differs from another only by case', async () => {
    const body = { name: ' hall COMMITTEE ' };
    const result = admin.call(committeeRoutes.createCommittee, { params, body });
    await expect(result).rejects.toMatchObject({
      status: 409,
      fields: { name: expect.any(String) },
    });
  });

  it('shows its new name on its events', async () => {
    const committee = await createCommittee();
    const event = await createEvent(admin, { committee_id: committee.id });

    await callCommitteeRoute(admin, 'updateCommittee', committee, { name: 'Garden committee' });

    expect((await callEventRoute(walter, 'getEvent', event)).committee).toMatchObject({
      name: 'Garden committee',
      chair_id: priya.id,
    });
  });

  it('keeps its events when it is deleted', async () => {
    const committee = await createCommittee();
    const event = await createEvent(admin, { committee_id: committee.id });

    await callCommitteeRoute(admin, 'deleteCommittee', committee);

    expect(await callEventRoute(walter, 'getEvent', event)).toMatchObject({
      status: 'published',
      committee: null,
    });
  });

  it('keeps its posts when it is deleted', async () => {
    const committee = await createCommittee();
    const body = { body: 'Minutes of the first meeting', committee_id: committee.id };
    const { id } = await priya.call(postRoutes.createPost, { params, body });

    await callCommitteeRoute(admin, 'deleteCommittee', committee);

    const post = await walter.call(postRoutes.getPost, { params: { id } });
    expect(post).toMatchObject({ ...body, committee_id: null });
  });
});

describe('committee members', () => {
  it('include the chair, and are listed by name', async () => {
    const committee = await createCommittee(walter);
    await callCommitteeRoute(admin, 'addCommitteeMember', committee, { user_id: priya.id });

    const { items } = await callCommitteeRoute(walter, 'listCommitteeMembers', committee);

    expect(items.map(({ member }) => member.display_name)).toEqual(['Priya Nair', 'Walter Hughes']);
  });

  it('are notified once when added twice', async () => {
    const committee = await createCommittee();
    const body = { user_id: walter.id };
    await callCommitteeRoute(admin, 'addCommitteeMember', committee, body);
    await callCommitteeRoute(admin, 'addCommitteeMember', committee, body);

    expect(await fixture.listNotificationKinds(walter, committee)).toEqual(['committee_joined']);
  });

  it('must belong to the community', async () => {
    const body = { user_id: (await signUpUser(server.url)).id };
    const result = callCommitteeRoute(admin, 'addCommitteeMember', fixture.committee, body);
    await expect(result).rejects.toMatchObject({ status: 400 });
  });

  it('can leave', async () => {
    const committee = await removeCommitteeMember(priya, await createCommittee(), priya);
    expect(committee).toMatchObject({ is_member: false, member_count: 0, chair: null });
  });

  it('cannot be removed by another member', async () => {
    const result = removeCommitteeMember(walter, fixture.committee, priya);
    await expect(result).rejects.toMatchObject({ status: 403 });
  });

  it("lose a chair's right to edit when they are removed", async () => {
    const committee = await createCommittee();
    const event = await createEvent(priya, { committee_id: committee.id });
    await removeCommitteeMember(admin, committee, priya);

    const result = callEventRoute(priya, 'updateEvent', event, { title: 'Picnic' });

    await expect(result).rejects.toMatchObject({ status: 403 });
  });
});

describe('removal from the community', async () => {
  const member = await addMember(server.url, fixture.community);
  const committee = await createCommittee(member);
  const proposal = await fixture.proposeEvent(member);
  const upcomingEvent = await createEvent(admin);
  const pastEvent = await createEvent(admin);
  await callEventRoute(member, 'setRsvp', upcomingEvent, { answer: 'yes' });
  await callEventRoute(member, 'setRsvp', pastEvent, { answer: 'yes' });
  await callEventRoute(admin, 'updateEvent', pastEvent, buildEventPeriod(-1));

  await admin.call(membershipRoutes.updateMember, {
    params: { ...params, user_id: member.id },
    body: { status: 'removed' },
  });

  it('vacates the chair and the committee membership', async () => {
    expect(await callCommitteeRoute(admin, 'getCommittee', committee)).toMatchObject({
      chair: null,
      member_count: 0,
    });
  });

  it('deletes the RSVPs of upcoming events only', async () => {
    expect((await callEventRoute(admin, 'getEvent', upcomingEvent)).rsvp_counts.yes).toBe(0);
    expect((await callEventRoute(admin, 'getEvent', pastEvent)).rsvp_counts.yes).toBe(1);
  });

  it('withdraws waiting proposals', async () => {
    expect((await callEventRoute(admin, 'getEvent', proposal)).status).toBe('withdrawn');
  });
});
