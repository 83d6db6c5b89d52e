import { authRoutes } from '@hourkin/domain/api/auth';
import { memberRoutes } from '@hourkin/domain/api/members';
import { expect, test } from 'vitest';
import {
  addMember,
  createTestCommunity,
  startTestServer,
} from '../../__tests__/support/testServer';

const server = await startTestServer();
const { community, params, admin, walter, priya } = await createTestCommunity(server.url);
for (const display_name of [
  'Élodie Müller',
  'Łukasz Żółć',
  'ana ruiz',
  'Νίκος Παππάς',
  'Ольга Ёлкина',
  'أَحمد حدّاد',
  '陈美玲',
]) {
  await addMember(server.url, community, { display_name });
}
await priya.call(authRoutes.updateCurrentUser, { body: { offered_skills: ['gardening', 'pets'] } });

const listNames = async (query) => {
  const page = await walter.call(memberRoutes.listMembers, { params, query });
  return page.items.map((member) => member.display_name);
};

const ALL_NAMES = [
  'ana ruiz',
  'Denise Okafor',
  'Élodie Müller',
  'Łukasz Żółć',
  'Priya Nair',
  'Walter Hughes',
  'Νίκος Παππάς',
  'Ольга Ёлкина',
  'أَحمد حدّاد',
  '陈美玲',
];

test('sorts by name regardless of case and accents', async () => {
  expect(await listNames({})).toEqual(ALL_NAMES);
});

test('pages without skipping or repeating a member', async () => {
  const names = [];
  let cursor;
  do {
    const page = await walter.call(memberRoutes.listMembers, {
      params,
      query: { limit: 3, cursor },
    });
    names.push(...page.items.map((member) => member.display_name));
    cursor = page.next_cursor;
  } while (cursor);
  expect(names).toEqual(ALL_NAMES);
});

test.each([
  ['ELODIE', 'Élodie Müller'],
  ['  muller   elo ', 'Élodie Müller'],
  ['lukasz zolc', 'Łukasz Żółć'],
  ['Ána', 'ana ruiz'],
  ['νικοσ', 'Νίκος Παππάς'],
  ['елкина', 'Ольга Ёлкина'],
  ['احمد حداد', 'أَحمد حدّاد'],
  ['美玲', '陈美玲'],
  ['Garden', 'Priya Nair'],
])('the search %j finds only %s', async (search, expectedName) => {
  expect(await listNames({ search })).toEqual([expectedName]);
});

test.each(['%', '_', '.*', 'pe'])('the search %j matches no name and no skill', async (search) => {
  expect(await listNames({ search })).toEqual([]);
});

test('filters by an offered skill', async () => {
  expect(await listNames({ skill: 'pets' })).toEqual(['Priya Nair']);
});

test('filters by role', async () => {
  expect(await listNames({ role: 'admin' })).toEqual(['Denise Okafor']);
});

test("a member's list holds no other member's balance or e-mail", async () => {
  const { items } = await walter.call(memberRoutes.listMembers, { params });
  const exposed = items.filter((member) => 'email' in member || 'balance_minutes' in member);
  expect(exposed.map((member) => member.id)).toEqual([walter.id]);
});

test("a member does not see another member's balance or e-mail", async () => {
  const profile = await walter.call(memberRoutes.getMember, {
    params: { ...params, user_id: priya.id },
  });
  expect(profile).not.toHaveProperty('email');
  expect(profile).not.toHaveProperty('balance_minutes');
});

test("an admin sees a member's balance and e-mail", async () => {
  const profile = await admin.call(memberRoutes.getMember, {
    params: { ...params, user_id: priya.id },
  });
  expect(profile).toMatchObject({ email: priya.email, balance_minutes: 0 });
});

test('only an admin lists removed members', async () => {
  await expect(listNames({ status: 'removed' })).rejects.toMatchObject({ status: 403 });
});

test('a user from another community has no profile here', async () => {
  const other = await createTestCommunity(server.url);
  await expect(
    admin.call(memberRoutes.getMember, { params: { ...params, user_id: other.priya.id } }),
  ).rejects.toMatchObject({ status: 404 });
});
