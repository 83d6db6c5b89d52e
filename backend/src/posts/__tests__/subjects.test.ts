import { adminRoutes } from '@hourkin/domain/api/admin';
import { eventRoutes } from '@hourkin/domain/api/events';
import { postRoutes } from '@hourkin/domain/api/posts';
import { describe, expect, test } from 'vitest';
import { completeExchange, createCompletedRequest } from '../../../../dev/exchanges';
import { startTestServer } from '../../__tests__/support/testServer';
import { callPostRoute, createFeedCommunity, listNoticeKinds } from './support';

const server = await startTestServer();
const { admin, walter, priya, params, createPost, createEvent } = await createFeedCommunity(
  server.url,
);
const other = await createFeedCommunity(server.url);

const exchange = { communityId: params.id, requester: walter, volunteer: priya };
const request = await completeExchange({ ...exchange, title: 'A private matter', minutes: 240 });
await completeExchange({ ...exchange, requester: admin, category: 'transport', minutes: 360 });

describe('achievement posts', () => {
  test("shows the caller's badge with facts from the ledger", async () => {
    expect(await createPost(priya, { body: '', badge_code: 'hours_10' })).toMatchObject({
      type: 'achievement',
      achievement: {
        badge_code: 'hours_10',
        member: { id: priya.id },
        minutes: 600,
        neighbour_count: 2,
        is_revoked: false,
      },
    });
  });

  test('previews the achievement that the post then shows', async () => {
    const query = { badge_code: 'first_help' };
    const preview = await priya.call(postRoutes.previewAchievement, { params, query });
    expect((await createPost(priya, query)).achievement).toEqual(preview);
  });

  test('rejects a badge that the caller lacks', async () => {
    await expect(createPost(priya, { badge_code: 'hours_50' })).rejects.toMatchObject({
      code: 'post_badge_not_earned',
    });
  });

  test("rejects another member's badge from a non-admin", async () => {
    await expect(
      createPost(walter, { badge_code: 'hours_10', member_id: priya.id }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('notifies the member whose badge an admin celebrates', async () => {
    const post = await createPost(admin, { badge_code: 'hours_10', member_id: priya.id });
    expect(await listNoticeKinds(priya, post)).toEqual(['celebrated']);
  });

  test("shows a thank-you's category and hours, but not the request's text", async () => {
    const { id } = await createPost(walter, { request_id: request.id });
    const responseText = await (await admin.send(postRoutes.getPost, { params: { id } })).text();
    expect(JSON.parse(responseText).achievement).toMatchObject({
      member: { id: priya.id },
      skill: 'gardening',
      minutes: 240,
    });
    expect(responseText).not.toContain(request.title);
  });

  test('lets the volunteer share a request without naming the requester', async () => {
    const post = await createPost(priya, { request_id: request.id });
    expect(post.achievement).toMatchObject({
      member: { id: priya.id },
      is_own: true,
      minutes: 240,
    });
    expect(JSON.stringify(post)).not.toContain(walter.id);
  });

  test('rejects a request that the author had no part in', async () => {
    await expect(createPost(admin, { request_id: request.id })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('rejects a thank-you for a request that is not closed', async () => {
    const { id } = await createCompletedRequest(exchange);
    await expect(createPost(walter, { request_id: id })).rejects.toMatchObject({ status: 409 });
  });

  test('rejects a post with two subjects', async () => {
    await expect(
      createPost(priya, { badge_code: 'hours_10', event_id: (await createEvent()).id }),
    ).rejects.toMatchObject({ status: 400 });
  });
});

describe('after a ledger correction', async () => {
  const { id } = await completeExchange({
    ...exchange,
    requester: priya,
    volunteer: walter,
    minutes: 600,
  });
  const badgePost = await createPost(walter, { badge_code: 'hours_10' });
  const thankYouPost = await createPost(priya, { request_id: id });
  await admin.call(adminRoutes.correctCredit, {
    params: { ...params, exchange_id: id },
    body: { minutes: 60, note: 'Typing mistake' },
  });

  test('marks a badge that is no longer earned', async () => {
    expect((await callPostRoute(admin, 'getPost', badgePost)).achievement.is_revoked).toBe(true);
  });

  test("shows a thank-you's corrected hours", async () => {
    expect((await callPostRoute(admin, 'getPost', thankYouPost)).achievement.minutes).toBe(60);
  });
});

describe('event posts', () => {
  test("shows the event's current state", async () => {
    const eventParams = { id: (await createEvent()).id };
    const post = await createPost(walter, { event_id: eventParams.id });
    await priya.call(eventRoutes.setRsvp, { params: eventParams, body: { answer: 'yes' } });
    await admin.call(eventRoutes.updateEvent, { params: eventParams, body: { location: 'Quay' } });
    await admin.call(eventRoutes.cancelEvent, { params: eventParams });
    expect((await callPostRoute(priya, 'getPost', post)).event).toMatchObject({
      location: 'Quay',
      status: 'cancelled',
      my_answer: 'yes',
      rsvp_counts: { yes: 1 },
    });
  });

  test("rejects another community's event", async () => {
    const { id } = await other.createEvent();
    await expect(createPost(walter, { event_id: id })).rejects.toMatchObject({ status: 404 });
  });

  test('rejects a cancelled event', async () => {
    const { id } = await createEvent();
    await admin.call(eventRoutes.cancelEvent, { params: { id } });
    await expect(createPost(walter, { event_id: id })).rejects.toMatchObject({ status: 409 });
  });
});
