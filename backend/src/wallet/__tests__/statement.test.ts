import { walletRoutes } from '@hourkin/domain/api/wallet';
import { expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import { capturePdfText } from '../../pdf/__tests__/support';
import { completeExchange, createCompletedRequest, createWalletFixture } from './support';

const MARCH = { from: '2025-03-01', to: '2025-03-31' };

const server = await startTestServer();
const { exchange, params, walter, priya } = await createWalletFixture(server);
for (const work of [
  { workedOn: '2025-02-28', minutes: 600 },
  { workedOn: '2025-03-01', minutes: 90, title: 'Weed for Walter' },
  { workedOn: '2025-03-01', minutes: 45, category: 'transport' },
  { workedOn: '2025-03-31', minutes: 150, confirmedMinutes: 120 },
  { workedOn: '2025-03-15', minutes: 600, confirmedMinutes: 0 },
  { workedOn: '2025-03-16', minutes: 600, requester: priya, volunteer: walter },
  { workedOn: '2025-04-01', minutes: 600 },
]) {
  await completeExchange({ ...exchange, ...work });
}
await createCompletedRequest({ ...exchange, workedOn: '2025-03-17' });

const captureStatement = (query) =>
  capturePdfText(() => priya.send(walletRoutes.downloadStatement, { params, query }));

test('totals only the hours given and credited between the two dates', async () => {
  expect(await priya.call(walletRoutes.getStatementSummary, { params, query: MARCH })).toEqual({
    clock_minutes: 255,
    day_count: 2,
    categories: [
      { skill: 'gardening', clock_minutes: 210 },
      { skill: 'transport', clock_minutes: 45 },
    ],
  });
});

test('rejects an end before the start', async () => {
  const query = { from: MARCH.to, to: MARCH.from };
  await expect(
    priya.call(walletRoutes.getStatementSummary, { params, query }),
  ).rejects.toMatchObject({ status: 400, fields: { to: expect.any(String) } });
});

test('the PDF has a confirmation for the coordinator to sign', async () => {
  expect(await captureStatement(MARCH)).toEqual(
    expect.arrayContaining([
      'I confirm that the records of Riverside Helpers show 4.25 hours given by Priya Nair in this period.',
      'Coordinator’s signature',
    ]),
  );
});

test("the PDF has no recipient's name, even from a request's title", async () => {
  const text = (await captureStatement(MARCH)).join('\n');
  expect(text).toContain('Helped a member');
  expect(text).not.toContain('Walter');
});

test('the PDF without dates covers all records up to today', async () => {
  const text = (await captureStatement({})).join('\n');
  expect(text).toContain('All records up to');
  expect(text).not.toMatch(/1970|2199/);
});
