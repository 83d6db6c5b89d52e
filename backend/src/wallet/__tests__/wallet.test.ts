import { requestRoutes } from '@hourkin/domain/api/requests';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  completeExchange,
  createCompletedRequest,
  createHeldClass,
  createWalletFixture,
} from './support';

const server = await startTestServer();

describe('after 2.5 h given and 1 h received', async () => {
  const { exchange, params, admin, walter, priya, getWallet } = await createWalletFixture(server);
  const { months } = await getWallet(priya);
  const given = await completeExchange({
    ...exchange,
    minutes: 150,
    workedOn: `${months.at(-2).month}-28`,
  });
  const received = await completeExchange({
    ...exchange,
    requester: priya,
    volunteer: walter,
    title: 'Rehang a gate',
    minutes: 60,
  });

  test('the balance is given less received', async () => {
    expect(await getWallet(priya)).toMatchObject({
      given_minutes: 150,
      received_minutes: 60,
      balance_minutes: 90,
      pending_minutes: 0,
    });
  });

  test('the other party has the opposite balance', async () => {
    expect(await getWallet(walter)).toMatchObject({ balance_minutes: -90 });
  });

  test('the last six months are totalled by the day of the work', async () => {
    const wallet = await getWallet(priya);
    expect(wallet.months.map((month) => month.given_minutes)).toEqual([0, 0, 0, 0, 150, 0]);
    expect(wallet.months.map((month) => month.received_minutes)).toEqual([0, 0, 0, 0, 0, 60]);
  });

  test('the ledger pages from the newest row to the oldest', async () => {
    const listPage = (cursor) =>
      priya.call(walletRoutes.listLedgerEntries, { params, query: { limit: 1, cursor } });
    const firstPage = await listPage(undefined);
    expect(firstPage.items).toMatchObject([
      { ref_id: received.id, minutes: -60, title: 'Rehang a gate' },
    ]);
    expect(await listPage(firstPage.next_cursor)).toMatchObject({
      items: [{ ref_id: given.id, minutes: 150, counterparty: { id: walter.id } }],
      next_cursor: null,
    });
  });

  test("an admin's ledger has no rows of other members", async () => {
    const { items } = await admin.call(walletRoutes.listLedgerEntries, { params });
    expect(items).toEqual([]);
  });

  test('the snapshot has the totals, the badges and the last exchange', async () => {
    expect(await priya.call(walletRoutes.getBalanceSnapshot, { params })).toEqual({
      given_minutes: 150,
      received_minutes: 60,
      badges: ['first_help'],
      last_exchange: { subject_type: 'request', subject_id: received.id, title: 'Rehang a gate' },
    });
  });
});

describe('a completed request without reviews', async () => {
  const { exchange, walter, priya, getWallet } = await createWalletFixture(server);
  await createCompletedRequest({ ...exchange, minutes: 150 });

  test('is pending for the volunteer, outside the balance', async () => {
    expect(await getWallet(priya)).toMatchObject({
      balance_minutes: 0,
      pending_minutes: 150,
      pending: [{ waiting_on: 'caller', counterparty: { id: walter.id } }],
    });
  });

  test('is negative pending time for the requester', async () => {
    expect(await getWallet(walter)).toMatchObject({ balance_minutes: 0, pending_minutes: -150 });
  });
});

describe('after the requester alone confirms 2 h of 2.5 h', async () => {
  const { exchange, walter, priya, getWallet } = await createWalletFixture(server);
  const { id } = await createCompletedRequest({ ...exchange, minutes: 150 });
  await walter.call(requestRoutes.reviewRequest, {
    params: { id },
    body: { stars: 4, confirmed_minutes: 120 },
  });

  test('the requester has the confirmed time pending', async () => {
    expect(await getWallet(walter)).toMatchObject({
      pending: [{ minutes: -120, waiting_on: 'counterparty' }],
    });
  });

  test("the volunteer's pending time does not reveal the blind review", async () => {
    expect(await getWallet(priya)).toMatchObject({ pending_minutes: 150 });
  });
});

describe('a held 1 h class for two without reviews', async () => {
  const { community, admin, walter, priya, getWallet } = await createWalletFixture(server);
  await createHeldClass({
    communityId: community.id,
    teacher: priya,
    participants: [admin, walter],
  });

  test('is pending for the teacher once for each attendee', async () => {
    expect(await getWallet(priya)).toMatchObject({
      pending: [{ minutes: 120, waiting_on: 'attendees' }],
    });
  });

  test('is pending once for an attendee', async () => {
    expect(await getWallet(walter)).toMatchObject({ pending_minutes: -60 });
  });
});
