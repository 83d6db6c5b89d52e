import { impactRoutes } from '@hourkin/domain/api/impact';
import { expect, test, vi } from 'vitest';
import { addMember, startTestServer } from '../../__tests__/support/testServer';
import { completeExchange, createWalletFixture } from '../../wallet/__tests__/support';
import { generateCsv } from '../csv';

const { downloadLedgerCsv, downloadMembersCsv } = impactRoutes;

const server = await startTestServer();
const fixture = await createWalletFixture(server);
const { community, exchange } = fixture;
const volunteer = await addMember(server.url, community, { display_name: 'Łukasz Wójcik 陈' });
const requester = await addMember(server.url, community, { display_name: '=SUM(A1:A9)' });
await completeExchange({
  ...exchange,
  volunteer,
  requester,
  title: '@home, "urgent"',
  minutes: 150,
  workedOn: '2025-03-06',
});
await completeExchange({ ...exchange, workedOn: '2025-04-01' });

const downloadText = async (route, query, { admin, params } = fixture) => {
  const response = await admin.send(route, { params, query });
  // Response.text() would strip the byte order mark.
  return Buffer.from(await response.arrayBuffer()).toString();
};

const listRecords = (text) => text.split('\r\n').slice(1, -1);

test.each([downloadLedgerCsv, downloadMembersCsv])(
  '$path starts with a byte order mark',
  async (route) => {
    expect(await downloadText(route)).toMatch(/^\ufeff/);
  },
);

test.each(Object.values(impactRoutes))('$path is forbidden to a member', async (route) => {
  const response = await fixture.walter.send(route, { params: fixture.params });
  expect(response.status).toBe(403);
});

test('a ledger record keeps accents, commas and quotes', async () => {
  expect(await downloadText(downloadLedgerCsv)).toContain(
    `2025-03-06,Łukasz Wójcik 陈,"'@home, ""urgent""",Gardening,Help given,2.5,150,2.5,`,
  );
});

test.each([downloadLedgerCsv, downloadMembersCsv])('$path escapes a formula', async (route) => {
  expect(await downloadText(route)).toContain("'=SUM(A1:A9),");
});

test('a debit is a number, not escaped text', async () => {
  expect(await downloadText(downloadLedgerCsv)).toContain(',Help received,-2.5,-150,0,');
});

test("a member's record has the hours earned, the hours spent and a numeric balance", async () => {
  expect(await downloadText(downloadMembersCsv)).toContain(`,0,2.5,-2.5,,${requester.id}`);
});

test('the members file includes a member without exchanges', async () => {
  expect(await downloadText(downloadMembersCsv)).toContain(`,0,0,0,,${fixture.admin.id}`);
});

test('the ledger is limited to work between the two dates', async () => {
  const text = await downloadText(downloadLedgerCsv, { from: '2025-04-01', to: '2025-04-01' });
  const dates = listRecords(text).map((record) => record.split(',')[0]);
  expect(dates).toEqual(['2025-04-01', '2025-04-01']);
});

test('a ledger of several batches with equal timestamps has each row once', async () => {
  const large = await createWalletFixture(server);
  await server.runSql(
    `INSERT INTO ledger_entries (community_id, user_id, minutes, reason, side, ref_id, subject_id,
      subject_type, skill, clock_minutes, worked_on)
    SELECT $1, user_id, minutes, reason, side, id, id, 'request', 'other', 0, '2025-03-06'
    FROM (SELECT gen_random_uuid() AS id FROM generate_series(1, 1250)) subjects,
      (VALUES ($2::uuid, 60, 'service_given', 'given'), ($3, -60, 'service_received', 'received'))
        sides (user_id, minutes, reason, side)`,
    [large.community.id, large.priya.id, large.walter.id],
  );
  const records = listRecords(await downloadText(downloadLedgerCsv, {}, large));
  expect(records).toHaveLength(2500);
  expect(new Set(records).size).toBe(2500);
});

test('a batch is selected only after the previous one has been read', async () => {
  const selectBatch = vi.fn(async () => ['row']);
  const chunks = generateCsv({ header: ['Name'], selectBatch, toRecord: (row) => [row] });
  await chunks.next();
  expect(await chunks.next()).toMatchObject({ value: 'row\r\n' });
  expect(selectBatch).toHaveBeenCalledTimes(1);
});
