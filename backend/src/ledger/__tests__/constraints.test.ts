import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestCommunity, startTestServer } from '../../__tests__/support/testServer';
import { LedgerEntryEntity } from '../entities';

const CHECK_VIOLATION = '23514';
const UNIQUE_VIOLATION = '23505';

const server = await startTestServer();
const { community, admin, walter, priya } = await createTestCommunity(server.url);

const insertEntries = (entries) => server.services.db.insert(LedgerEntryEntity, entries);

const buildEntry = (subjectId, columns) => ({
  id: randomUUID(),
  community_id: community.id,
  ref_id: subjectId,
  subject_type: 'request',
  subject_id: subjectId,
  skill: 'gardening',
  clock_minutes: 0,
  worked_on: '2026-03-06',
  ...columns,
});

const buildCredit = (subjectId, member, minutes) =>
  buildEntry(subjectId, { user_id: member.id, minutes, reason: 'service_given', side: 'given' });

const buildDebit = (subjectId, member, minutes) =>
  buildEntry(subjectId, {
    user_id: member.id,
    minutes: -minutes,
    reason: 'service_received',
    side: 'received',
  });

const buildTransfer = (subjectId, minutes) => [
  buildCredit(subjectId, priya, minutes),
  buildDebit(subjectId, walter, minutes),
];

const buildCorrection = (subjectId, minutes) => {
  const columns = { ref_id: randomUUID(), reason: 'correction' };
  return buildTransfer(subjectId, -minutes).map((entry) => ({ ...entry, ...columns }));
};

/** Inserts a transfer of 120 minutes and returns its subject id. */
const insertTransfer = async () => {
  const subjectId = randomUUID();
  await insertEntries(buildTransfer(subjectId, 120));
  return subjectId;
};

const listMinutes = async (subjectId) => {
  const rows = await server.runSql(
    'SELECT minutes FROM ledger_entries WHERE subject_id = $1 ORDER BY minutes',
    [subjectId],
  );
  return rows.map((row) => row.minutes);
};

test('stores a balanced transfer', async () => {
  expect(await listMinutes(await insertTransfer())).toEqual([-120, 120]);
});

test('rejects a credit without a debit', async () => {
  await expect(insertEntries([buildCredit(randomUUID(), priya, 120)])).rejects.toThrow(
    'sum to 120, expected 0',
  );
});

test('stores neither row of an unbalanced transfer', async () => {
  const subjectId = randomUUID();
  const entries = [buildCredit(subjectId, priya, 120), buildDebit(subjectId, walter, 105)];
  await expect(insertEntries(entries)).rejects.toThrow('sum to 15, expected 0');
  expect(await listMinutes(subjectId)).toEqual([]);
});

test('rejects a transfer between two communities', async () => {
  const other = await createTestCommunity(server.url);
  const subjectId = randomUUID();
  const entries = [
    buildCredit(subjectId, priya, 120),
    { ...buildDebit(subjectId, other.walter, 120), community_id: other.community.id },
  ];
  await expect(insertEntries(entries)).rejects.toMatchObject({ code: CHECK_VIOLATION });
});

test('rejects a transfer that debits the volunteer', async () => {
  await expect(insertEntries(buildTransfer(randomUUID(), -120))).rejects.toMatchObject({
    constraint: 'ledger_entry_sign',
  });
});

test('rejects a repeated transfer', async () => {
  const subjectId = await insertTransfer();
  await expect(insertEntries(buildTransfer(subjectId, 120))).rejects.toMatchObject({
    code: UNIQUE_VIOLATION,
  });
});

test('rejects a second credit for one request between other members', async () => {
  const subjectId = await insertTransfer();
  const entries = [buildCredit(subjectId, admin, 60), buildDebit(subjectId, priya, 60)];
  await expect(insertEntries(entries)).rejects.toMatchObject({ code: UNIQUE_VIOLATION });
});

test.each([
  'UPDATE ledger_entries SET minutes = minutes * 2',
  'DELETE FROM ledger_entries',
  'TRUNCATE ledger_entries',
])('rejects %s', async (sql) => {
  const subjectId = await insertTransfer();
  await expect(server.runSql(sql)).rejects.toThrow('ledger_entries is append-only');
  expect(await listMinutes(subjectId)).toEqual([-120, 120]);
});

test('stores a correction of the whole credit', async () => {
  const subjectId = await insertTransfer();
  await insertEntries(buildCorrection(subjectId, 120));
  expect(await listMinutes(subjectId)).toEqual([-120, -120, 120, 120]);
});

test('rejects corrections that together exceed the credit', async () => {
  const subjectId = await insertTransfer();
  await insertEntries(buildCorrection(subjectId, 90));
  await expect(insertEntries(buildCorrection(subjectId, 45))).rejects.toThrow('exceeds the credit');
});
