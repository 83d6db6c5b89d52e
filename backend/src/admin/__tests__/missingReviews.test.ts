import { adminRoutes } from '@hourkin/domain/api/admin';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { expect, it } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  backdateCompletion,
  callAction,
  collectStatuses,
  createAdminFixture,
  createCompletedRequest,
  createHeldClass,
  listLedgerRows,
  listNoticeKinds,
} from './support';

const server = await startTestServer();
const fixture = await createAdminFixture(server);
const { admin, walter, priya, params, exchange, addMember, listAttention } = fixture;

const enterReview = (subject, reviewer, body = {}) =>
  admin.call(adminRoutes.enterMissingReview, {
    params,
    body: {
      subject_type: 'request',
      subject_id: subject.id,
      reviewer_id: reviewer.id,
      stars: 5,
      confirmed_minutes: 90,
      ...body,
    },
  });

/** A request that was completed `age` ago and that only the volunteer has reviewed. */
const createUnreviewedRequest = async (age, overrides = {}) => {
  const options = { ...exchange, ...overrides };
  const request = await createCompletedRequest(options);
  await callAction(options.volunteer, 'review', request, { body: { stars: 5 } });
  await backdateCompletion(server, request, age);
  return request;
};

const findAttentionItem = async (subject) =>
  (await listAttention('review_missing')).find((item) => item.id === subject.id);

it('lists a request as uncredited when the requester ignores reminders for 30 days', async () => {
  const request = await createUnreviewedRequest('30 days');
  await server.runSql(
    `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => run_at - interval '30 days')
    FROM graphile_worker.jobs WHERE strpos(key, $1) > 0`,
    [request.id],
  );
  await server.waitForJobs();

  expect((await callAction(priya, 'get', request)).status).toBe('completed');
  expect(await listLedgerRows(server, request)).toEqual([]);
  expect(await listNoticeKinds(server, walter, request)).toContain('review_due');
  expect(await findAttentionItem(request)).toMatchObject({
    logged_minutes: 120,
    missing_reviewers: [{ id: walter.id }],
  });
});

it('closes the request with the entered review, labelled as entered by an admin', async () => {
  const request = await createUnreviewedRequest('168 hours 1 minute');

  await enterReview(request, walter);

  expect(await callAction(priya, 'get', request)).toMatchObject({
    status: 'closed',
    credited_minutes: 90,
    reviews: [{ entered_by_admin: false }, { from_id: walter.id, entered_by_admin: true }],
  });
  expect(await findAttentionItem(request)).toBeUndefined();
});

it('notifies both parties', async () => {
  const request = await createUnreviewedRequest('8 days');

  await enterReview(request, walter);

  expect(await listNoticeKinds(server, walter, request)).toContain('review_entered');
  expect(await listNoticeKinds(server, priya, request)).toContain('review_entered');
});

it('counts an entered review toward no rating', async () => {
  const volunteer = await addMember();

  await enterReview(await createUnreviewedRequest('8 days', { volunteer }), walter);

  expect(await fixture.getProfile(volunteer)).toMatchObject({ rating: null, rating_count: 0 });
});

it('neither lists nor accepts a review that has been due for under 7 days', async () => {
  const request = await createUnreviewedRequest('167 hours');

  expect(await findAttentionItem(request)).toBeUndefined();
  await expect(enterReview(request, walter)).rejects.toMatchObject({
    code: 'missing_review_too_early',
  });
});

it('lists and accepts the review of a member who has left, without a delay', async () => {
  const requester = await addMember();
  const request = await createUnreviewedRequest('0', { requester });
  await requester.call(membershipRoutes.leaveCommunity, { params });
  expect(await findAttentionItem(request)).toBeDefined();

  await enterReview(request, requester);

  expect((await callAction(priya, 'get', request)).status).toBe('closed');
});

it('refuses an admin who is a party', async () => {
  const request = await createUnreviewedRequest('8 days', { volunteer: admin });

  expect(await findAttentionItem(request)).toMatchObject({ is_party: true });
  await expect(enterReview(request, walter)).rejects.toMatchObject({ status: 403 });
});

it('refuses to replace a review that its author wrote', async () => {
  const request = await createUnreviewedRequest('8 days');

  await expect(enterReview(request, priya)).rejects.toMatchObject({ status: 409 });
});

it('refuses more minutes than were logged', async () => {
  const request = await createUnreviewedRequest('8 days');

  const entry = enterReview(request, walter, { confirmed_minutes: 135 });

  await expect(entry).rejects.toMatchObject({ code: 'request_confirmation_too_high' });
});

it('resolves an addressed request without showing its title', async () => {
  const request = await createUnreviewedRequest('8 days', { fields: { addressee_id: priya.id } });
  expect(await findAttentionItem(request)).toMatchObject({ title: null });

  await enterReview(request, walter);

  expect((await callAction(priya, 'get', request)).status).toBe('closed');
  const { items } = await admin.call(adminRoutes.listAdminLog, { params });
  expect(items[0]).toMatchObject({ action: 'review_entered', subject_id: request.id, title: null });
});

it('credits once when the admin and the requester review at once', async () => {
  const request = await createUnreviewedRequest('8 days');

  const statuses = await collectStatuses([
    enterReview(request, walter),
    callAction(walter, 'review', request, { body: { stars: 4, confirmed_minutes: 120 } }),
  ]);

  expect(statuses).toEqual([200, 409]);
  expect(await listLedgerRows(server, request)).toHaveLength(2);
});

it('settles a class that no attendee has reviewed for 7 days', async () => {
  const teacher = await addMember();
  const offer = await createHeldClass({
    communityId: params.id,
    teacher,
    participants: [walter, priya],
  });
  const backdateSql = `UPDATE class_offers SET held_at = now() - interval '8 days' WHERE id = $1`;
  await server.runSql(backdateSql, [offer.id]);
  expect((await findAttentionItem(offer)).missing_reviewers).toHaveLength(2);

  await enterReview(offer, walter, { subject_type: 'class' });

  expect(await fixture.getProfile(teacher)).toMatchObject({ balance_minutes: 120, rating: null });
  expect(await findAttentionItem(offer)).toBeUndefined();
});
