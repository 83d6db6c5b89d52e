import { adminRoutes } from '@hourkin/domain/api/admin';
import { memberRoutes } from '@hourkin/domain/api/members';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { addMember } from '../../__tests__/support/testServer';
import { createExchangeFixture } from '../../requests/__tests__/support';

export * from '../../../../dev/classes';
export * from '../../requests/__tests__/support';

/** An exchange fixture with shortcuts for admin calls. `caller` defaults to the owner. */
export const createAdminFixture = async (server) => {
  const fixture = await createExchangeFixture(server);
  const { admin, community, params } = fixture;
  const getMemberParams = (member) => ({ ...params, user_id: member.id });

  const updateMember = (member, body, caller = admin) =>
    caller.call(membershipRoutes.updateMember, { params: getMemberParams(member), body });

  const getProfile = (member, caller = admin) =>
    caller.call(memberRoutes.getMember, { params: getMemberParams(member) });

  return {
    ...fixture,
    getMemberParams,
    updateMember,
    getProfile,
    addMember: () => addMember(server.url, community),
    getBalances: (...members) =>
      Promise.all(members.map(async (member) => (await getProfile(member)).balance_minutes)),
    listAttention: async (kind, query = {}, caller = admin) => {
      const input = { params, query: { kind, ...query } };
      return (await caller.call(adminRoutes.listAttentionItems, input)).items;
    },
  };
};

export const backdateCompletion = (server, request, age) =>
  server.runSql('UPDATE requests SET completed_at = now() - $2::interval WHERE id = $1', [
    request.id,
    age,
  ]);

/** Resolves to 200 for each fulfilled call and to the HTTP status of each rejected one, sorted. */
export const collectStatuses = async (calls) => {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) => (result.status === 'fulfilled' ? 200 : result.reason.status))
    .sort();
};
