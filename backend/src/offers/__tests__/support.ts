import { notificationRoutes } from '@hourkin/domain/api/notifications';
import { addMember, createTestCommunity } from '../../__tests__/support/testServer';

/** A community in which Tom teaches. `options` describes a class that Walter and Priya join. */
export const createClassCommunity = async (server) => {
  const testCommunity = await createTestCommunity(server.url);
  const { community, walter, priya } = testCommunity;
  const tom = await addMember(server.url, community, { display_name: 'Tom Weller' });
  const options = { communityId: community.id, teacher: tom, participants: [walter, priya] };
  return { ...testCommunity, tom, options };
};

/** The sum of each member's ledger rows for one class. */
export const getLedgerMinutes = async (server, offerId) => {
  const rows = await server.runSql(
    'SELECT user_id, sum(minutes)::int AS minutes FROM ledger_entries WHERE subject_id = $1 GROUP BY user_id',
    [offerId],
  );
  return Object.fromEntries(rows.map((row) => [row.user_id, row.minutes]));
};

/** Oldest first. */
export const listNotificationKinds = async (member) => {
  const { items } = await member.call(notificationRoutes.listNotifications);
  return items.map((item) => item.kind).reverse();
};
