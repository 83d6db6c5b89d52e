import { accountRoutes } from '@hourkin/domain/api/account';
import { adminRoutes } from '@hourkin/domain/api/admin';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { expect, it } from 'vitest';
import { signUpUser, startTestServer } from '../../__tests__/support/testServer';
import {
  collectStatuses,
  createAdminFixture,
  listNoticeKinds,
} from '../../admin/__tests__/support';

const server = await startTestServer();

const listAdmins = (params) =>
  server.runSql(
    `SELECT user_id = c.owner_id AS is_owner FROM memberships JOIN communities c ON c.id = community_id
    WHERE community_id = $1 AND role = 'admin' AND status = 'active'`,
    [params.id],
  );

const deleteAccount = (user) =>
  user.call(accountRoutes.deleteAccount, { body: { password: user.password } });

it('gives a promoted member admin access and notifies them', async () => {
  const { community, params, walter, updateMember } = await createAdminFixture(server);

  const profile = await updateMember(walter, { role: 'admin' });

  expect(profile).toMatchObject({ user_id: walter.id, role: 'admin', status: 'active' });
  const { join_code } = await walter.call(communityRoutes.getCommunity, { params });
  expect(join_code).toBe(community.join_code);
  expect(await listNoticeKinds(server, walter, walter)).toEqual(['role_changed']);
});

it('refuses admin calls from a demoted admin', async () => {
  const { walter, priya, updateMember } = await createAdminFixture(server);
  await updateMember(walter, { role: 'admin' });

  await updateMember(walter, { role: 'member' });

  await expect(updateMember(priya, { role: 'admin' }, walter)).rejects.toMatchObject({
    status: 403,
  });
});

it('answers 404 for a user who never joined', async () => {
  const { updateMember } = await createAdminFixture(server);

  const update = updateMember(await signUpUser(server.url), { status: 'active' });

  await expect(update).rejects.toMatchObject({ status: 404 });
});

it.each([{ role: 'member' }, { status: 'removed' }])(
  'refuses %o on the owner from another admin',
  async (body) => {
    const { admin, walter, updateMember } = await createAdminFixture(server);
    await updateMember(walter, { role: 'admin' });

    const update = updateMember(admin, body, walter);

    await expect(update).rejects.toMatchObject({ status: 403, code: 'owner_protected' });
  },
);

it('refuses every way for the last admin to give up the role', async () => {
  const { admin, params, updateMember } = await createAdminFixture(server);
  const refusal = { status: 409, code: 'last_admin' };

  await expect(updateMember(admin, { role: 'member' })).rejects.toMatchObject(refusal);
  await expect(updateMember(admin, { status: 'removed' })).rejects.toMatchObject(refusal);
  await expect(admin.call(membershipRoutes.leaveCommunity, { params })).rejects.toMatchObject(
    refusal,
  );
});

it('passes ownership to the other admin when the owner steps down', async () => {
  const { admin, priya, updateMember, getProfile } = await createAdminFixture(server);
  await updateMember(priya, { role: 'admin' });

  const profile = await updateMember(admin, { role: 'member' });

  expect(profile).toMatchObject({ role: 'member', is_owner: false });
  expect(await getProfile(priya)).toMatchObject({ role: 'admin', is_owner: true });
});

it('transfers ownership to a member and keeps the previous owner as an admin', async () => {
  const { admin, walter, getMemberParams, getProfile } = await createAdminFixture(server);

  const profile = await admin.call(membershipRoutes.transferOwnership, {
    params: getMemberParams(walter),
  });

  expect(profile).toMatchObject({ id: walter.id, role: 'admin', is_owner: true });
  expect(await getProfile(admin)).toMatchObject({ role: 'admin', is_owner: false });
});

it('refuses an ownership transfer from an admin who is not the owner', async () => {
  const { walter, updateMember, getMemberParams } = await createAdminFixture(server);
  await updateMember(walter, { role: 'admin' });

  const transfer = walter.call(membershipRoutes.transferOwnership, {
    params: getMemberParams(walter),
  });

  await expect(transfer).rejects.toMatchObject({ status: 403, code: 'owner_required' });
});

it('demotes exactly one of two admins who demote each other at once', async () => {
  const { params, walter, priya, updateMember } = await createAdminFixture(server);
  await updateMember(walter, { role: 'admin' });
  await updateMember(priya, { role: 'admin' });

  const statuses = await collectStatuses([
    updateMember(walter, { role: 'member' }, priya),
    updateMember(priya, { role: 'member' }, walter),
  ]);

  expect(statuses).toEqual([200, 403]);
  expect(await listAdmins(params)).toHaveLength(2);
});

it('keeps an owner when the only two admins leave at once', async () => {
  const { admin, params, walter, updateMember } = await createAdminFixture(server);
  await updateMember(walter, { role: 'admin' });

  const statuses = await collectStatuses(
    [admin, walter].map((caller) => caller.call(membershipRoutes.leaveCommunity, { params })),
  );

  expect(statuses).toEqual([200, 409]);
  expect(await listAdmins(params)).toEqual([{ is_owner: true }]);
});

it("passes a deleted owner's community to an admin before an earlier member", async () => {
  const { admin, priya, updateMember, getProfile } = await createAdminFixture(server);
  await updateMember(priya, { role: 'admin' });

  await deleteAccount(admin);

  expect(await getProfile(priya, priya)).toMatchObject({ is_owner: true });
});

it("passes a deleted last admin's community to the longest-standing member", async () => {
  const { admin, walter, getProfile } = await createAdminFixture(server);

  await deleteAccount(admin);

  expect(await getProfile(walter, walter)).toMatchObject({ role: 'admin', is_owner: true });
});

it('logs each change once, newest first, with its actor and subject', async () => {
  const { admin, params, walter, updateMember } = await createAdminFixture(server);
  for (const body of [
    { role: 'admin' },
    { role: 'admin' },
    { status: 'removed' },
    { status: 'active' },
  ]) {
    await updateMember(walter, body);
  }

  const { items } = await admin.call(adminRoutes.listAdminLog, { params });

  expect(items).toMatchObject(
    ['member_restored', 'member_removed', 'member_promoted'].map((action) => ({
      action,
      actor: { id: admin.id },
      member: { display_name: 'Walter Hughes' },
    })),
  );
});
