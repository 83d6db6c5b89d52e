import { communityRoutes } from '@hourkin/domain/api/communities';
import { eventRoutes } from '@hourkin/domain/api/events';
import { impactRoutes } from '@hourkin/domain/api/impact';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { describe, expect, test, vi } from 'vitest';
import { addMember, startTestServer } from '../../__tests__/support/testServer';
import { capturePdfText } from '../../pdf/__tests__/support';
import {
  completeExchange,
  createAcceptedRequest,
  createCompletedRequest,
  createOpenRequest,
  createSettledClass,
  createWalletFixture,
  getInstantFromNow,
} from '../../wallet/__tests__/support';

const MARCH = { from: '2025-03-01', to: '2025-03-31' };
// Each of these instants is in the following month in UTC.
const LAST_EVENING_OF_FEBRUARY = '2025-02-28T23:30:00-08:00';
const LAST_EVENING_OF_MARCH = '2025-03-31T23:30:00-07:00';

const START_OF_APRIL = '2025-04-01T00:00:00-07:00';

const server = await startTestServer();

const createReportFixture = async () => {
  const fixture = await createWalletFixture(server);
  const { admin, params } = fixture;
  await admin.call(communityRoutes.updateCommunity, {
    params,
    body: { time_zone: 'America/Los_Angeles' },
  });
  const getReport = (query) => admin.call(impactRoutes.getImpactReport, { params, query });
  return { ...fixture, getReport };
};

describe('credited work', async () => {
  const { community, params, exchange, admin, walter, priya, getReport, getWallet, correctCredit } =
    await createReportFixture();
  const tom = await addMember(server.url, community, { display_name: 'Tom Weller' });
  const ana = await addMember(server.url, community, { display_name: 'Ana Ruiz' });
  const mei = await addMember(server.url, community, { display_name: 'Mei Chen' });
  const midMarch = { ...exchange, workedOn: '2025-03-15' };

  // Priya gives 10 h of gardening and receives 10 h of repairs.
  await completeExchange({ ...exchange, minutes: 600, workedOn: '2025-03-01' });
  await completeExchange({
    ...midMarch,
    requester: priya,
    volunteer: walter,
    category: 'repairs',
    minutes: 600,
  });

  // Tom's 3 h of errands are corrected to 1 h.
  await correctCredit(
    await completeExchange({ ...midMarch, volunteer: tom, category: 'errands', minutes: 180 }),
    60,
  );

  // None of Mei's work counts: it is confirmed at zero, corrected to zero, or not yet reviewed.
  const meiHelps = { ...midMarch, volunteer: mei, category: 'tutoring' };
  await completeExchange({ ...meiHelps, confirmedMinutes: 0 });
  await correctCredit(await completeExchange(meiHelps), 0);
  await createCompletedRequest(meiHelps);

  // On the last evening, Walter logs 45 min of gardening and Tom teaches a 2 h class for three.
  vi.setSystemTime(LAST_EVENING_OF_MARCH);
  await completeExchange({ ...exchange, requester: ana, volunteer: walter, minutes: 45 });
  await createSettledClass({
    communityId: community.id,
    teacher: tom,
    participants: [admin, walter, ana],
    fields: { skill: 'arts', minutes: 120 },
  });
  vi.setSystemTime(START_OF_APRIL);
  await completeExchange({ ...exchange, volunteer: mei, minutes: 30 });
  vi.useRealTimers();

  const report = await getReport(MARCH);

  test('totals clock hours, net of corrections', () => {
    expect(report.clock_minutes).toBe(600 + 600 + 60 + 45 + 120);
  });

  test('counts exchanges and classes separately', () => {
    expect(report).toMatchObject({ exchange_count: 4, class_count: 1 });
  });

  test('counts each giver and each receiver once', () => {
    expect(report.giver_count).toBe([priya, walter, tom].length);
    expect(report.receiver_count).toBe([priya, walter, ana, admin].length);
  });

  test('counts a member with a balance of zero as active', async () => {
    expect(await getWallet(priya)).toMatchObject({ balance_minutes: 0 });
    expect(report.active_member_count).toBe([priya, walter, tom, ana, admin].length);
  });

  test('lists categories by descending hours', () => {
    expect(report.categories).toEqual([
      { skill: 'gardening', clock_minutes: 645 },
      { skill: 'repairs', clock_minutes: 600 },
      { skill: 'arts', clock_minutes: 120 },
      { skill: 'errands', clock_minutes: 60 },
    ]);
  });

  test("ends a month at midnight in the community's time zone", async () => {
    const { months } = await getReport({ from: '2025-03-01', to: '2025-05-31' });
    expect(months).toEqual([
      { month: '2025-03', clock_minutes: 1425 },
      { month: '2025-04', clock_minutes: 30 },
      { month: '2025-05', clock_minutes: 0 },
    ]);
  });

  test("equals the sum of the givers' statements", async () => {
    const statements = await Promise.all(
      [priya, walter, tom].map((giver) =>
        giver.call(walletRoutes.getStatementSummary, { params, query: MARCH }),
      ),
    );
    expect(statements.map((statement) => statement.clock_minutes)).toEqual([600, 645, 180]);
  });

  test('the PDF has the total and names nobody', async () => {
    const strings = await capturePdfText(() =>
      admin.send(impactRoutes.downloadImpactReport, { params, query: MARCH }),
    );
    expect(strings).toContain('23.75');
    expect(strings.join('\n')).not.toMatch(/Denise|Walter|Priya|Tom|Ana|Mei/);
  });
});

test('counts filled requests and takes the median of their waits', async () => {
  const { exchange, walter, getReport } = await createReportFixture();
  const backdateRequest = ({ id }, createdAt, waitMinutes) =>
    server.runSql(
      `UPDATE requests SET created_at = $2, accepted_at = $2::timestamptz + make_interval(mins => $3)
      WHERE id = $1`,
      [id, createdAt, waitMinutes],
    );
  for (const waitMinutes of [10, 90, 3000]) {
    await backdateRequest(
      await createAcceptedRequest(exchange),
      LAST_EVENING_OF_MARCH,
      waitMinutes,
    );
  }
  await backdateRequest(await createOpenRequest(exchange), LAST_EVENING_OF_MARCH, null);
  await backdateRequest(await createAcceptedRequest(exchange), START_OF_APRIL, 1);
  const cancelled = await createAcceptedRequest(exchange);
  await walter.call(requestRoutes.cancelRequest, { params: { id: cancelled.id } });
  await backdateRequest(cancelled, LAST_EVENING_OF_MARCH, 1);

  expect(await getReport(MARCH)).toMatchObject({
    request_count: 5,
    filled_request_count: 3,
    median_wait_minutes: 90,
  });
});

test('counts the members who joined in the period', async () => {
  const { admin, walter, priya, getReport } = await createReportFixture();
  const backdateMembership = ({ id }, joinedAt) =>
    server.runSql('UPDATE memberships SET joined_at = $2 WHERE user_id = $1', [id, joinedAt]);
  await backdateMembership(admin, LAST_EVENING_OF_FEBRUARY);
  await backdateMembership(walter, LAST_EVENING_OF_MARCH);
  await backdateMembership(priya, LAST_EVENING_OF_MARCH);

  expect(await getReport(MARCH)).toMatchObject({ new_member_count: 2 });
});

test('sums the money recorded in the period exactly', async () => {
  const { params, admin, getReport } = await createReportFixture();
  const { id } = await admin.call(eventRoutes.createEvent, {
    params,
    body: {
      title: 'Supper for the hall roof',
      type: 'fundraiser',
      starts_at: getInstantFromNow(60),
      ends_at: getInstantFromNow(120),
    },
  });
  for (const [amount, createdAt] of [
    ['0.1', LAST_EVENING_OF_MARCH],
    ['0.2', LAST_EVENING_OF_MARCH],
    ['500', START_OF_APRIL],
  ]) {
    await admin.call(eventRoutes.recordDonation, { params: { id }, body: { amount } });
    await server.runSql('UPDATE donations SET created_at = $2 WHERE amount = $1', [
      amount,
      createdAt,
    ]);
  }

  expect(await getReport(MARCH)).toMatchObject({ raised_amount: 0.3, currency: 'GBP' });
});

test('a community without activity has zero figures and no usual wait', async () => {
  const { getReport } = await createReportFixture();
  expect(await getReport(MARCH)).toMatchObject({
    clock_minutes: 0,
    active_member_count: 0,
    request_count: 0,
    median_wait_minutes: null,
    raised_amount: 0,
    categories: [],
  });
});
