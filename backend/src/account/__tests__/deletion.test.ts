import { readdir } from 'node:fs/promises';
import { accountRoutes } from '@hourkin/domain/api/account';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { mediaRoutes } from '@hourkin/domain/api/media';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { postRoutes } from '@hourkin/domain/api/posts';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { beforeAll, describe, expect, it } from 'vitest';
import { createImage, uploadFile } from '../../../../dev/files';
import {
  createTestCommunity,
  signInUser,
  signUpUser,
  startTestServer,
} from '../../__tests__/support/testServer';
import { createAuthHelpers, createEmail, getSessionStatus } from '../../auth/__tests__/support';
import { createMemberWithHistory, PERSONAL_TEXTS } from './support';

const server = await startTestServer();
const { findTablesContaining, requestCode, signInByCode } = createAuthHelpers(server);

const deleteAccount = (user) =>
  user.call(accountRoutes.deleteAccount, { body: { password: user.password } });

describe('after a member at −2.00 deletes their account', () => {
  let history;
  const tablesBeforeDeletion = {};

  beforeAll(async () => {
    history = await createMemberWithHistory(server.url);
    for (const [key, text] of Object.entries(PERSONAL_TEXTS)) {
      tablesBeforeDeletion[key] = await findTablesContaining(text);
    }
    await deleteAccount(history.member);
  });

  it.each(Object.entries(PERSONAL_TEXTS))(
    'no table of any schema holds their %s',
    async (key, text) => {
      expect(tablesBeforeDeletion[key]).not.toEqual([]);
      expect(await findTablesContaining(text)).toEqual([]);
    },
  );

  it('the media directory holds none of their files', async () => {
    await server.waitForJobs();
    expect(await readdir(server.mediaDirectory)).toEqual([]);
  });

  it('every other balance is unchanged', async () => {
    const { admin, priya, walter, params } = history;
    const wallets = await Promise.all(
      [admin, priya, walter].map((user) => user.call(walletRoutes.getWallet, { params })),
    );
    expect(wallets.map((wallet) => wallet.balance_minutes)).toEqual([0, 180, -60]);
  });

  it('their volunteer’s history opens and names "Former member"', async () => {
    const params = { id: history.closedRequest.id };
    expect(await history.priya.call(requestRoutes.getRequest, { params })).toMatchObject({
      title: 'Weeding for …',
      status: 'closed',
      requester: { display_name: 'Former member', avatar_url: null },
    });
  });

  it('their accepted request is cancelled', async () => {
    const params = { id: history.acceptedRequest.id };
    expect((await history.priya.call(requestRoutes.getRequest, { params })).status).toBe(
      'cancelled',
    );
  });

  it('a mention of them reads "Former member"', async () => {
    const params = { id: history.mentioningPost.id };
    expect((await history.priya.call(postRoutes.getPost, { params })).body).toBe(
      'Ask @Former member',
    );
  });
});

describe('deleting an account', () => {
  it.each([{}, { password: 'wrong password' }, { code: '00000000' }])(
    'rejects the proof %j',
    async (body) => {
      const user = await signUpUser(server.url);
      expect((await user.send(accountRoutes.deleteAccount, { body })).status).toBe(400);
      expect(await getSessionStatus(user)).toBe(200);
    },
  );

  it('accepts a mailed code', async () => {
    const user = await signInByCode(createEmail());
    const body = { code: await requestCode(user.email) };
    expect((await user.send(accountRoutes.deleteAccount, { body })).status).toBe(204);
  });

  it('ends every session', async () => {
    const user = await signUpUser(server.url);
    const otherDevice = await signInUser(server.url, user);
    await deleteAccount(user);
    expect(await Promise.all([user, otherDevice].map(getSessionStatus))).toEqual([401, 401]);
  });

  it('frees the address for a new account', async () => {
    const user = await signUpUser(server.url);
    await deleteAccount(user);
    expect((await signUpUser(server.url, { email: user.email })).id).not.toBe(user.id);
  });

  it('leaves no post that was written concurrently', async () => {
    const { walter, params } = await createTestCommunity(server.url);
    const body = { body: 'Posted during the deletion' };
    const postUntilRejected = async () => {
      let response;
      do response = await walter.send(postRoutes.createPost, { params, body });
      while (response.ok);
    };
    await Promise.all([deleteAccount(walter), postUntilRejected()]);
    expect(await findTablesContaining(body.body)).toEqual([]);
  });
});

describe('deleting the owner’s account', () => {
  it('passes the community to the longest-standing admin', async () => {
    const { admin, priya, params } = await createTestCommunity(server.url);
    await admin.call(membershipRoutes.updateMember, {
      params: { ...params, user_id: priya.id },
      body: { role: 'admin' },
    });
    await deleteAccount(admin);
    expect((await priya.call(communityRoutes.getCommunity, { params })).owner_id).toBe(priya.id);
  });

  it('passes it to the longest-standing member when there is no other admin', async () => {
    const { admin, walter, params } = await createTestCommunity(server.url);
    await deleteAccount(admin);
    expect(await walter.call(communityRoutes.getCommunity, { params })).toMatchObject({
      owner_id: walter.id,
      role: 'admin',
    });
  });
});

describe('deleting the account of a community’s only member', () => {
  const createOwnedCommunity = async () => {
    const owner = await signUpUser(server.url);
    const body = { name: 'Orchard Street' };
    return { owner, community: await owner.call(communityRoutes.createCommunity, { body }) };
  };

  it('invalidates the joining code', async () => {
    const { owner, community } = await createOwnedCommunity();
    await deleteAccount(owner);
    const user = await signUpUser(server.url);
    const body = { code: community.join_code };
    expect((await user.send(communityRoutes.joinCommunity, { body })).status).toBe(404);
  });

  it('deletes the logo', async () => {
    const { owner, community } = await createOwnedCommunity();
    const body = await uploadFile(owner, await createImage());
    await owner.call(mediaRoutes.setLogo, { params: { id: community.id }, body });
    await deleteAccount(owner);
    await server.waitForJobs();
    expect(await readdir(server.mediaDirectory)).toEqual([]);
  });
});
