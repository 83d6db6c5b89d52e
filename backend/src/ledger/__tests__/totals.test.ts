import { expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  completeExchange,
  createSettledClass,
  createWalletFixture,
} from '../../wallet/__tests__/support';
import { listMismatchedTotals, TOTALS_TABLES } from './totalsOracle';

const RESTRICT_VIOLATION = '23001';

const server = await startTestServer();
const { community, exchange, walter, priya, correctCredit } = await createWalletFixture(server);

test('totals equal the sums after concurrent exchanges in both directions', async () => {
  const reversedExchange = { ...exchange, requester: priya, volunteer: walter };
  await Promise.all([exchange, reversedExchange, exchange, reversedExchange].map(completeExchange));
  expect(await listMismatchedTotals(server)).toEqual([]);
});

test('totals equal the sums after a class is corrected', async () => {
  const options = { communityId: community.id, teacher: priya, participants: [walter] };
  await correctCredit(await createSettledClass(options), 15);
  expect(await listMismatchedTotals(server)).toEqual([]);
});

test.each([
  'UPDATE reviews SET stars = 1 WHERE subject_id = $1',
  'DELETE FROM reviews WHERE subject_id = $1',
])('rating totals follow %s', async (sql) => {
  const { id } = await completeExchange(exchange);
  await server.runSql(sql, [id]);
  expect(await listMismatchedTotals(server)).toEqual([]);
});

test.each(TOTALS_TABLES)('PostgreSQL rejects a direct write to %s', async (table) => {
  await expect(server.runSql(`UPDATE ${table} SET user_id = user_id`)).rejects.toMatchObject({
    code: RESTRICT_VIOLATION,
  });
});
