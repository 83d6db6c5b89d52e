import { randomUUID } from 'node:crypto';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { afterAll, expect, it } from 'vitest';
import { startServerProcess } from '../../__tests__/support/serverProcess';
import { addMember, createApiClient, startTestServer } from '../../__tests__/support/testServer';
import {
  callAction,
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeFixture,
  createOpenRequest,
  getWallet,
  listLedgerRows,
  listNoticeKinds,
  listRequestIds,
} from './support';

const VOLUNTEER_COUNT = 50;
/** Each race is repeated, because one run may not interleave. */
const RACE_OPTIONS = { repeats: 4 };
const REVIEW = { body: { stars: 5, confirmed_minutes: 120 } };

const server = await startTestServer();
const secondProcess = await startServerProcess(server.environment, afterAll);

const { community, params, walter, priya, exchange } = await createExchangeFixture(server);

/** Returns a client of the first process for an even `index`, and of the second for an odd one. */
const getProcessClient = (member, index) =>
  index % 2 === 0 ? member : createApiClient(secondProcess.url, member.token);

/** Sends the calls concurrently, alternating between the processes. Returns `ok` or error codes. */
const raceCalls = (calls) =>
  Promise.all(
    calls.map(([member, action, request, input], index) =>
      callAction(getProcessClient(member, index), action, request, input).then(
        () => 'ok',
        (error) => error.code,
      ),
    ),
  );

it('gives a request to exactly one of 50 concurrent volunteers', async () => {
  const volunteers = await Promise.all(
    Array.from({ length: VOLUNTEER_COUNT }, () => addMember(server.url, community)),
  );
  const request = await createOpenRequest(exchange);

  const outcomes = await raceCalls(volunteers.map((volunteer) => [volunteer, 'accept', request]));

  expect(outcomes.toSorted()).toEqual(['ok', ...Array(VOLUNTEER_COUNT - 1).fill('request_taken')]);
  expect(await callAction(walter, 'get', request)).toMatchObject({
    volunteer_id: volunteers[outcomes.indexOf('ok')].id,
  });
  expect(await listNoticeKinds(server, walter, request)).toEqual(['request_accepted']);
});

it('closes once when both reviews arrive concurrently', RACE_OPTIONS, async () => {
  const request = await createCompletedRequest(exchange);

  const outcomes = await raceCalls([
    [walter, 'review', request, REVIEW],
    [priya, 'review', request, REVIEW],
  ]);

  expect(outcomes).toEqual(['ok', 'ok']);
  expect(await listLedgerRows(server, request)).toMatchObject([
    { minutes: 120 },
    { minutes: -120 },
  ]);
});

it('applies either a cancellation or a concurrent completion', RACE_OPTIONS, async () => {
  const request = await createAcceptedRequest(exchange);

  const outcomes = await raceCalls([
    [walter, 'cancel', request],
    [priya, 'complete', request, { body: { actual_minutes: 60 } }],
  ]);

  const { status } = await callAction(walter, 'get', request);
  expect({ status, outcomes }).toBeOneOf([
    { status: 'cancelled', outcomes: ['ok', 'request_is_cancelled'] },
    { status: 'completed', outcomes: ['request_is_completed', 'ok'] },
  ]);
});

it('never confirms more than the hours of a concurrent correction', RACE_OPTIONS, async () => {
  const request = await createCompletedRequest(exchange);

  const outcomes = await raceCalls([
    [walter, 'review', request, REVIEW],
    [priya, 'complete', request, { body: { actual_minutes: 60 } }],
  ]);

  expect(outcomes).toBeOneOf([
    ['ok', 'request_hours_confirmed'],
    ['request_confirmation_too_high', 'ok'],
  ]);
});

it("credits both when two members close each other's requests", RACE_OPTIONS, async () => {
  const initialWallet = await getWallet(priya, params);
  const waltersRequest = await createCompletedRequest(exchange);
  const priyasRequest = await createCompletedRequest({
    ...exchange,
    requester: priya,
    volunteer: walter,
  });
  await callAction(priya, 'review', waltersRequest, REVIEW);
  await callAction(walter, 'review', priyasRequest, REVIEW);

  const outcomes = await raceCalls([
    [walter, 'review', waltersRequest, REVIEW],
    [priya, 'review', priyasRequest, REVIEW],
  ]);

  expect(outcomes).toEqual(['ok', 'ok']);
  expect(await getWallet(priya, params)).toMatchObject({
    given_minutes: initialWallet.given_minutes + 120,
    received_minutes: initialWallet.received_minutes + 120,
  });
});

it('stores one review and two ledger rows when the closing review is sent five times', async () => {
  const request = await createCompletedRequest(exchange);
  await callAction(priya, 'review', request, REVIEW);

  const outcomes = await raceCalls(Array(5).fill([walter, 'review', request, REVIEW]));

  expect(outcomes.toSorted()).toEqual(['ok', ...Array(4).fill('request_is_closed')]);
  expect((await callAction(walter, 'get', request)).reviews).toHaveLength(2);
  expect(await listLedgerRows(server, request)).toHaveLength(2);
});

it('creates one request when both processes receive the same idempotency key', async () => {
  const input = { params, body: { title: 'Rehang a gate', category: 'repairs', est_minutes: 45 } };
  const headers = { 'Idempotency-Key': randomUUID() };

  const [first, second] = await Promise.all(
    [0, 1].map((index) =>
      getProcessClient(walter, index).call(requestRoutes.createRequest, input, headers),
    ),
  );

  expect(second.id).toBe(first.id);
  expect(await listRequestIds(walter, params, { search: 'Rehang' })).toEqual([first.id]);
});
