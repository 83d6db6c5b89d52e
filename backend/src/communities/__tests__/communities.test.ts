import { communityRoutes } from '@hourkin/domain/api/communities';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  createTestCommunity,
  signUpUser,
  startTestServer,
} from '../../__tests__/support/testServer';

const server = await startTestServer();
const { createCommunity, getCommunity, joinCommunity, listCommunities } = communityRoutes;

const joinWithCode = (user, code) => user.call(joinCommunity, { body: { code } });

describe('creating a community', () => {
  it('makes the creator its admin and owner', async () => {
    const { community, admin } = await createTestCommunity(server.url);
    expect(community).toMatchObject({ role: 'admin', owner_id: admin.id });
  });

  it('generates a code without ambiguous characters', async () => {
    const { community } = await createTestCommunity(server.url);
    expect(community.join_code).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
  });

  it.each([
    ['name', { name: ' ab ' }, 'Use at least 3 characters.'],
    ['name', { name: 'a'.repeat(61) }, 'Use at most 60 characters.'],
    ['time_zone', { name: 'Hill', time_zone: 'Mars/Base' }, 'Choose a time zone from the list.'],
  ])('rejects an invalid %s: %j', async (field, body, message) => {
    const user = await signUpUser(server.url);
    await expect(user.call(createCommunity, { body })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: message },
    });
  });
});

describe('joining', () => {
  it('ignores case, spaces and hyphens in the code', async () => {
    const { community } = await createTestCommunity(server.url);
    const code = community.join_code.toLowerCase();
    const joined = await joinWithCode(
      await signUpUser(server.url),
      ` ${code.slice(0, 3)} - ${code.slice(3)}`,
    );
    expect(joined).toMatchObject({ id: community.id, role: 'member' });
  });

  it('hides the code from members', async () => {
    const { community, params, priya } = await createTestCommunity(server.url);
    const response = await priya.send(getCommunity, { params });
    expect(await response.text()).not.toContain(community.join_code);
  });

  it('keeps the role of someone who joins twice', async () => {
    const { community, admin } = await createTestCommunity(server.url);
    expect(await joinWithCode(admin, community.join_code)).toMatchObject({
      role: 'admin',
      member_count: 3,
    });
  });

  it('rejects a code that was regenerated', async () => {
    const { community, params, admin } = await createTestCommunity(server.url);
    await admin.call(communityRoutes.regenerateJoinCode, { params });
    await expect(
      joinWithCode(await signUpUser(server.url), community.join_code),
    ).rejects.toMatchObject({ status: 404, fields: { code: 'Code not found' } });
  });

  it('answers 429 after 20 wrong codes', async () => {
    const user = await signUpUser(server.url);
    const sendWrongCode = () => user.send(joinCommunity, { body: { code: '000000' } });
    for (let attempt = 0; attempt < 20; attempt += 1)
      expect((await sendWrongCode()).status).toBe(404);

    const response = await sendWrongCode();
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('admits 100 people who sign up at once from one IP address', async () => {
    const { community, params, admin } = await createTestCommunity(server.url);
    await Promise.all(Array.from({ length: 100 }, () => addMember(server.url, community)));
    expect((await admin.call(getCommunity, { params })).member_count).toBe(103);
  });
});

describe('invitations', () => {
  const { getInvitation, getInvitationPdf } = communityRoutes;

  it('builds the link on PUBLIC_URL', async () => {
    const { community } = await createTestCommunity(server.url);
    expect(community.join_url).toBe(`http://127.0.0.1/join/${community.join_code}`);
  });

  it('describes the community without joining it', async () => {
    const { community } = await createTestCommunity(server.url);
    const user = await signUpUser(server.url);
    expect(await user.call(getInvitation, { query: { code: community.join_code } })).toMatchObject({
      name: 'Riverside Helpers',
      member_count: 3,
      is_member: false,
    });
  });

  it('counts wrong codes toward the limit for joining', async () => {
    const user = await signUpUser(server.url);
    const query = { code: '000000' };
    await Promise.all(Array.from({ length: 20 }, () => user.send(getInvitation, { query })));
    await expect(joinWithCode(user, query.code)).rejects.toMatchObject({ status: 429 });
  });

  it('prints the longest name on one page', async () => {
    const admin = await signUpUser(server.url);
    const { id } = await admin.call(createCommunity, { body: { name: 'W'.repeat(60) } });
    const response = await admin.send(getInvitationPdf, { params: { id } });
    expect(response.headers.get('Content-Type')).toBe('application/pdf');
    expect((await response.text()).match(/\/Type \/Page\b/g)).toHaveLength(1);
  });

  it('gives the PDF to admins only', async () => {
    const { params, priya } = await createTestCommunity(server.url);
    expect((await priya.send(getInvitationPdf, { params })).status).toBe(403);
  });
});

describe('listing', () => {
  it('pages through memberships that share a timestamp without loss', async () => {
    const user = await signUpUser(server.url);
    for (const name of ['One', 'Two', 'Three'])
      await user.call(createCommunity, { body: { name } });
    await server.runSql('UPDATE memberships SET joined_at = now() WHERE user_id = $1', [user.id]);

    const firstPage = await user.call(listCommunities, { query: { limit: 2 } });
    const lastPage = await user.call(listCommunities, { query: { cursor: firstPage.next_cursor } });

    const names = [...firstPage.items, ...lastPage.items].map((item) => item.name);
    expect(names.sort()).toEqual(['One', 'Three', 'Two']);
    expect(lastPage.next_cursor).toBeNull();
  });
});

describe('updating', () => {
  it('keeps the fields that are omitted', async () => {
    const { params, admin } = await createTestCommunity(server.url);
    const updated = await admin.call(communityRoutes.updateCommunity, {
      params,
      body: { currency: ' eur' },
    });
    expect(updated).toMatchObject({
      currency: 'EUR',
      name: 'Riverside Helpers',
      time_zone: 'Europe/London',
    });
  });
});
