import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';
import { createApiClient, createTestCommunity } from '../../../../dev/apiClient';
import { completeExchange } from '../../../../dev/exchanges';
import { RECOVERY_TIMEOUT } from './databaseFaults';

const CONCURRENT_EXCHANGE_COUNT = 6;

/**
 * Runs concurrent exchanges until `finishExchanges` is called. As in the app, a failed write is
 * repeated with the same Idempotency-Key, and an acknowledged write never is.
 */
export const startExchangeLoad = async (getServerUrl: () => string) => {
  const { community, admin, walter, priya } = await createTestCommunity(getServerUrl());
  const failures = new Set<number | 'network error'>();
  const requestIds: string[] = [];
  let isFinishing = false;
  onTestFinished(() => void (isFinishing = true));

  const createRetryingClient = ({ token }) => ({
    call: (route, input) => {
      const headers = { 'Idempotency-Key': randomUUID() };
      return vi.waitFor(async () => {
        try {
          return await createApiClient(getServerUrl(), token).call(route, input, headers);
        } catch (error) {
          failures.add(error.status ?? 'network error');
          throw error;
        }
      }, RECOVERY_TIMEOUT);
    },
  });
  const exchangeOptions = {
    communityId: community.id,
    requester: createRetryingClient(walter),
    volunteer: createRetryingClient(priya),
  };

  const runExchanges = async () => {
    while (!isFinishing) requestIds.push((await completeExchange(exchangeOptions)).id);
  };
  const exchanges = Promise.all(Array.from({ length: CONCURRENT_EXCHANGE_COUNT }, runExchanges));

  return {
    failures,
    waitForNextExchange: async () => {
      const previousCount = requestIds.length;
      await expect.poll(() => requestIds.length, RECOVERY_TIMEOUT).toBeGreaterThan(previousCount);
    },
    finishExchanges: async () => {
      isFinishing = true;
      await exchanges;
      return { requestIds, observerId: admin.id };
    },
  };
};

/** Expects the database to hold exactly the exchanges `requestIds`, with each effect once. */
export const expectExchangesStoredOnce = async (deployment, { requestIds, observerId }) => {
  await deployment.waitForJobs();
  const rows = await deployment.runSql(
    `SELECT r.id, r.status,
      (SELECT count(*)::int FROM reviews WHERE subject_id = r.id) AS review_count,
      ARRAY(SELECT minutes FROM ledger_entries WHERE subject_id = r.id ORDER BY minutes) AS ledger,
      (SELECT count(*)::int FROM notifications WHERE subject_id = r.id AND user_id = $1)
        AS notification_count
    FROM requests r ORDER BY r.id`,
    [observerId],
  );
  const expectedEffects = {
    status: 'closed',
    review_count: 2,
    ledger: [-120, 120],
    notification_count: 1,
  };
  expect(rows).toEqual(requestIds.toSorted().map((id) => ({ id, ...expectedEffects })));
};
