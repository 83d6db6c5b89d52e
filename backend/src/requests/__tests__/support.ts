import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { moderationRoutes } from '@hourkin/domain/api/moderation';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { createTestCommunity } from '../../__tests__/support/testServer';

export * from '../../../../dev/exchanges';

/** A test community, and the options of an exchange in which Priya helps Walter. */
export const createExchangeFixture = async (server) => {
  const fixture = await createTestCommunity(server.url);
  const { community, walter, priya } = fixture;
  return {
    ...fixture,
    exchange: { communityId: community.id, requester: walter, volunteer: priya },
  };
};

/** Calls the route `<action>Request` on `request`. */
export const callAction = (client, action, request, input = {}) =>
  client.call(requestRoutes[`${action}Request`], { params: { id: request.id }, ...input });

export const listNoticeKinds = async (server, member, request) => {
  const rows = await server.runSql(
    `SELECT kind FROM notifications
    WHERE user_id = $1 AND subject_id = $2 AND kind <> 'request_created' ORDER BY created_at`,
    [member.id, request.id],
  );
  return rows.map((row) => row.kind);
};

export const listLedgerRows = (server, request) =>
  server.runSql(
    'SELECT user_id, minutes, reason FROM ledger_entries WHERE ref_id = $1 ORDER BY reason',
    [request.id],
  );

export const listRequestIds = async (client, params, query) => {
  const { items } = await client.call(requestRoutes.listRequests, { params, query });
  return items.map((request) => request.id);
};

export const getWallet = (client, params) => client.call(walletRoutes.getWallet, { params });

export const removeMember = (admin, params, member) =>
  admin.call(membershipRoutes.updateMember, {
    params: { ...params, user_id: member.id },
    body: { status: 'removed' },
  });

export const blockMember = (blocker, params, member) =>
  blocker.call(moderationRoutes.blockMember, { params: { ...params, user_id: member.id } });
