import { expect, it } from 'vitest';
import { openChangeStream } from '../../__tests__/support/changeStream';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  callAction,
  completeExchange,
  createCompletedRequest,
  createExchangeFixture,
  getWallet,
  listLedgerRows,
  listNoticeKinds,
} from './support';

const server = await startTestServer();
const { community, admin, walter, priya, exchange } = await createExchangeFixture(server);

const sendReview = (client, request, body) => callAction(client, 'review', request, { body });

const advanceReminders = async (request, dayCount) => {
  await server.runSql(
    `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => run_at - make_interval(days => $2))
    FROM graphile_worker.jobs WHERE strpos(key, $1) > 0`,
    [request.id, dayCount],
  );
  await server.waitForJobs();
};

it('credits the confirmed minutes, not the logged ones, at the second review', async () => {
  const request = await completeExchange({ ...exchange, minutes: 150, confirmedMinutes: 120 });

  expect(request).toMatchObject({ status: 'closed', actual_minutes: 150, credited_minutes: 120 });
  expect(await listLedgerRows(server, request)).toEqual([
    { user_id: priya.id, minutes: 120, reason: 'service_given' },
    { user_id: walter.id, minutes: -120, reason: 'service_received' },
  ]);
});

it.each([
  ['volunteer', priya],
  ['requester', walter],
])('credits nothing when only the %s has reviewed', async (_role, reviewer) => {
  const request = await createCompletedRequest(exchange);

  const reviewed = await sendReview(reviewer, request, { stars: 5, confirmed_minutes: 120 });

  expect(reviewed.status).toBe('completed');
  expect(await listLedgerRows(server, request)).toEqual([]);
});

it('shows logged hours as pending, outside the balance', async () => {
  const fixture = await createExchangeFixture(server);

  await createCompletedRequest({ ...fixture.exchange, minutes: 150 });

  expect(await getWallet(fixture.priya, fixture.params)).toMatchObject({
    balance_minutes: 0,
    pending_minutes: 150,
  });
  expect(await getWallet(fixture.walter, fixture.params)).toMatchObject({
    balance_minutes: 0,
    pending_minutes: -150,
  });
});

it('shows a single review to its author only', async () => {
  const request = await createCompletedRequest(exchange);

  const reviewed = await sendReview(priya, request, { stars: 2, comment: 'Nobody was home' });

  expect(reviewed.reviews).toMatchObject([{ stars: 2, comment: 'Nobody was home' }]);
  for (const reader of [walter, admin]) {
    expect(await callAction(reader, 'get', request)).toMatchObject({
      reviews: [],
      volunteer_has_reviewed: true,
    });
  }
});

it('shows both reviews to every member once the request is closed', async () => {
  const request = await completeExchange({ ...exchange, stars: 4, volunteerStars: 3 });

  const { reviews } = await callAction(admin, 'get', request);

  expect(reviews).toMatchObject([
    { from_id: priya.id, to_id: walter.id, stars: 3 },
    { from_id: walter.id, to_id: priya.id, stars: 4 },
  ]);
});

it('credits the minutes of an edited review', async () => {
  const request = await createCompletedRequest(exchange);
  await sendReview(walter, request, { stars: 3, confirmed_minutes: 60 });
  await sendReview(walter, request, { stars: 5, confirmed_minutes: 90 });

  const closed = await sendReview(priya, request, { stars: 5 });

  expect(closed.credited_minutes).toBe(90);
  expect(closed.reviews).toHaveLength(2);
});

it('ignores confirmed_minutes from the volunteer', async () => {
  const request = await createCompletedRequest(exchange);
  await sendReview(walter, request, { stars: 5, confirmed_minutes: 60 });

  const closed = await sendReview(priya, request, { stars: 5, confirmed_minutes: 120 });

  expect(closed.credited_minutes).toBe(60);
});

it.each([
  ['confirmed_minutes', { confirmed_minutes: undefined }],
  ['confirmed_minutes', { confirmed_minutes: 135 }],
  ['confirmed_minutes', { confirmed_minutes: -15 }],
  ['confirmed_minutes', { confirmed_minutes: 20 }],
  ['stars', { stars: 0 }],
  ['stars', { stars: 4.5 }],
  ['stars', { stars: 6 }],
  ['comment', { comment: 'x'.repeat(501) }],
])('refuses an invalid %s (case %#)', async (field, override) => {
  const request = await createCompletedRequest(exchange);

  await expect(
    sendReview(walter, request, { stars: 5, confirmed_minutes: 120, ...override }),
  ).rejects.toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
});

it('closes at zero minutes with two zero rows and no badge', async () => {
  const fixture = await createExchangeFixture(server);

  const request = await completeExchange({ ...fixture.exchange, confirmedMinutes: 0 });

  expect(request.status).toBe('closed');
  expect(await listLedgerRows(server, request)).toMatchObject([{ minutes: 0 }, { minutes: 0 }]);
  expect(
    await server.runSql('SELECT code FROM badges WHERE community_id = $1', [fixture.community.id]),
  ).toEqual([]);
});

it('awards hours_10 to a member who gives 10 h after receiving 10 h', async () => {
  const fixture = await createExchangeFixture(server);
  const tenHours = { ...fixture.exchange, minutes: 600 };
  await completeExchange({ ...tenHours, requester: fixture.priya, volunteer: fixture.walter });

  await completeExchange(tenHours);

  const badges = await server.runSql('SELECT code FROM badges WHERE user_id = $1', [
    fixture.priya.id,
  ]);
  expect(badges).toContainEqual({ code: 'hours_10' });
  expect(await getWallet(fixture.priya, fixture.params)).toMatchObject({ balance_minutes: 0 });
});

it('refuses a review that was written before the hours were corrected', async () => {
  const request = await createCompletedRequest(exchange);
  await callAction(priya, 'complete', request, { body: { actual_minutes: 180 } });

  await expect(
    callAction(walter, 'review', request, {
      query: { expected_revision: request.revision },
      body: { stars: 5, confirmed_minutes: 120 },
    }),
  ).rejects.toMatchObject({ status: 409, code: 'request_changed' });
});

it("does not treat the other party's review as a new revision", async () => {
  const request = await createCompletedRequest(exchange);

  const reviewed = await sendReview(priya, request, { stars: 5 });

  expect(reviewed.revision).toBe(request.revision);
});

it('tells the volunteer once that their review is due when the requester is first', async () => {
  const request = await createCompletedRequest(exchange);

  await sendReview(walter, request, { stars: 4, confirmed_minutes: 120 });
  await sendReview(walter, request, { stars: 5, confirmed_minutes: 120 });

  expect(await listNoticeKinds(server, priya, request)).toEqual(['review_due']);
});

it('marks the review_due notice as read when the review is written', async () => {
  const request = await completeExchange(exchange);

  const notices = await server.runSql(
    "SELECT read_at FROM notifications WHERE subject_id = $1 AND kind = 'review_due'",
    [request.id],
  );

  expect(notices).toEqual([{ read_at: expect.anything() }]);
});

it("announces a first review to the other party's wallet", async () => {
  const request = await createCompletedRequest(exchange);
  const stream = await openChangeStream(priya, community.id);

  await sendReview(walter, request, { stars: 5, confirmed_minutes: 60 });

  await expect.poll(() => stream.changes).toContainEqual({ kind: 'wallet', id: community.id });
});

it('schedules reminders 1, 3 and 7 days after completion', async () => {
  const request = await createCompletedRequest(exchange);

  const jobs = await server.runSql(
    `SELECT round(extract(epoch FROM run_at - now()) / 3600)::integer AS delay_hours
    FROM graphile_worker.jobs WHERE strpos(key, $1) > 0 ORDER BY run_at`,
    [request.id],
  );

  expect(jobs.map((job) => job.delay_hours)).toEqual([24, 72, 168]);
});

it('only reminds a requester who says nothing for 30 days', async () => {
  const request = await createCompletedRequest(exchange);
  await sendReview(priya, request, { stars: 5 });

  await advanceReminders(request, 30);

  expect(await listNoticeKinds(server, walter, request)).toEqual([
    'request_accepted',
    ...Array(4).fill('review_due'),
  ]);
  expect(await listNoticeKinds(server, priya, request)).toEqual([]);
  expect(await callAction(walter, 'get', request)).toMatchObject({ status: 'completed' });
  expect(await listLedgerRows(server, request)).toEqual([]);
});

it('sends no reminder once the request is closed', async () => {
  const request = await completeExchange(exchange);

  await advanceReminders(request, 30);

  expect(await listNoticeKinds(server, walter, request)).toEqual([
    'request_accepted',
    'review_due',
  ]);
});
