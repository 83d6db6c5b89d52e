import { expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  completeExchange,
  createSettledClass,
  createWalletFixture,
} from '../../wallet/__tests__/support';

const server = await startTestServer();

const listBadgeCodes = (profile) => profile.badges.map((badge) => badge.code).sort();

test('the first exchange earns first_help for the volunteer only', async () => {
  const { exchange, walter, priya, getProfile } = await createWalletFixture(server);
  await completeExchange(exchange);
  expect(listBadgeCodes(await getProfile(priya))).toEqual(['first_help']);
  expect(listBadgeCodes(await getProfile(walter))).toEqual([]);
});

test.each([
  ['hours_10', [585]],
  ['hours_50', [1440, 1440, 105]],
  ['hours_100', [1440, 1440, 1440, 1440, 225]],
])('%s is earned by the quarter hour that reaches its target', async (code, earlierMinutes) => {
  const { exchange, priya, getProfile } = await createWalletFixture(server);
  for (const minutes of earlierMinutes) await completeExchange({ ...exchange, minutes });
  expect(listBadgeCodes(await getProfile(priya))).not.toContain(code);

  await completeExchange({ ...exchange, minutes: 15 });
  expect(listBadgeCodes(await getProfile(priya))).toContain(code);
});

test('receiving 10 h and giving 10 h earns hours_10 at a balance of zero', async () => {
  const { exchange, walter, priya, getProfile } = await createWalletFixture(server);
  await completeExchange({ ...exchange, requester: priya, volunteer: walter, minutes: 600 });
  await completeExchange({ ...exchange, minutes: 600 });

  const profile = await getProfile(priya);
  expect(profile.balance_minutes).toBe(0);
  expect(listBadgeCodes(profile)).toContain('hours_10');
});

test('two concurrent credits of 5 h earn hours_10', async () => {
  const { exchange, admin, walter, priya, getProfile } = await createWalletFixture(server);
  await Promise.all(
    [admin, walter].map((requester) => completeExchange({ ...exchange, requester, minutes: 300 })),
  );
  expect(listBadgeCodes(await getProfile(priya))).toContain('hours_10');
});

test('five_stars is earned by the fifth five-star review', async () => {
  const { exchange, priya, getProfile } = await createWalletFixture(server);
  for (const stars of [5, 5, 4, 5, 5]) await completeExchange({ ...exchange, stars });
  expect(listBadgeCodes(await getProfile(priya))).not.toContain('five_stars');

  await completeExchange({ ...exchange, stars: 5 });
  expect(listBadgeCodes(await getProfile(priya))).toContain('five_stars');
});

test('an exchange confirmed at zero hours advances no badge', async () => {
  const { exchange, priya, getWallet } = await createWalletFixture(server);
  await completeExchange({ ...exchange, confirmedMinutes: 0, stars: 5 });
  const { badge_progress } = await getWallet(priya);
  expect(badge_progress.map((badge) => badge.value)).toEqual([0, 0, 0, 0, 0, 0]);
});

test('a 5 h class for two counts 10 credited hours toward the badges', async () => {
  const { community, admin, walter, priya, getWallet } = await createWalletFixture(server);
  await createSettledClass({
    communityId: community.id,
    teacher: priya,
    participants: [admin, walter],
    fields: { minutes: 300 },
  });
  expect((await getWallet(priya)).badge_progress).toEqual([
    { code: 'first_help', value: 0, target: 1, earned_at: null },
    { code: 'hours_10', value: 600, target: 600, earned_at: expect.any(String) },
    { code: 'hours_50', value: 600, target: 3000, earned_at: null },
    { code: 'hours_100', value: 600, target: 6000, earned_at: null },
    { code: 'first_class', value: 1, target: 1, earned_at: expect.any(String) },
    { code: 'five_stars', value: 1, target: 5, earned_at: null },
  ]);
});
