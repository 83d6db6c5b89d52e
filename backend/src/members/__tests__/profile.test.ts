import { communityRoutes } from '@hourkin/domain/api/communities';
import { memberRoutes } from '@hourkin/domain/api/members';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  completeExchange,
  createCompletedRequest,
  createSettledClass,
  createWalletFixture,
} from '../../wallet/__tests__/support';

const server = await startTestServer();

test('a skill moves up at exactly 5, 20 and 50 hours', async () => {
  const { exchange, priya, getProfile } = await createWalletFixture(server);
  const levelsByHours = [];
  for (const hours of [4.75, 0.25, 14.75, 0.25, 24, 5.75, 0.25]) {
    await completeExchange({ ...exchange, minutes: hours * 60 });
    const [{ minutes, level }] = (await getProfile(priya)).skills;
    levelsByHours.push([minutes / 60, level]);
  }
  expect(levelsByHours).toEqual([
    [4.75, 'beginner'],
    [5, 'practised'],
    [19.75, 'practised'],
    [20, 'skilled'],
    [44, 'skilled'],
    [49.75, 'skilled'],
    [50, 'mentor'],
  ]);
});

describe('after a 3 h class for two', async () => {
  const { community, params, admin, walter, priya, getProfile } = await createWalletFixture(server);
  await createSettledClass({
    communityId: community.id,
    teacher: priya,
    participants: [admin, walter],
    fields: { skill: 'arts', minutes: 180 },
  });

  test("the teacher's skill counts clock hours", async () => {
    expect(await getProfile(priya)).toMatchObject({
      given_minutes: 360,
      skills: [{ skill: 'arts', minutes: 180, level: 'beginner' }],
    });
  });

  test('the directory finds only the teacher by that skill', async () => {
    const page = await walter.call(memberRoutes.listMembers, { params, query: { skill: 'arts' } });
    expect(page.items.map((member) => member.id)).toEqual([priya.id]);
  });

  test("the teacher's profile in another community is empty", async () => {
    const { id } = await priya.call(communityRoutes.createCommunity, {
      body: { name: 'Orchard Street' },
    });
    const profile = await priya.call(memberRoutes.getMember, { params: { id, user_id: priya.id } });
    expect(profile).toMatchObject({ given_minutes: 0, skills: [], badges: [], rating: null });
  });
});

describe('with two published reviews and one blind review', async () => {
  const { exchange, params, walter, priya, getProfile } = await createWalletFixture(server);
  await completeExchange({ ...exchange, stars: 5 });
  await completeExchange({ ...exchange, stars: 4 });
  const { id } = await createCompletedRequest(exchange);
  await walter.call(requestRoutes.reviewRequest, {
    params: { id },
    body: { stars: 1, confirmed_minutes: 60 },
  });

  test('the list has the published reviews, newest first', async () => {
    const { items } = await priya.call(memberRoutes.listMemberReviews, {
      params: { ...params, user_id: priya.id },
    });
    expect(items.map((review) => review.stars)).toEqual([4, 5]);
  });

  test('the rating is the mean of the published reviews', async () => {
    expect(await getProfile(priya)).toMatchObject({ rating: 4.5, rating_count: 2 });
  });
});
