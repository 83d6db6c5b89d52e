import { adminRoutes } from '@hourkin/domain/api/admin';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { offerRoutes } from '@hourkin/domain/api/offers';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createClass, createStartedClass } from '../../../../dev/classes';
import { createOpenRequest } from '../../../../dev/exchanges';
import { signUpUser, startTestServer } from '../../__tests__/support/testServer';
import { ADMIN_INDEX, createModelExchange, getModelLedger, MODEL_RULES } from './exchangeModel';
import { listMismatchedTotals } from './totalsOracle';

const MEMBER_INDEXES = [0, 1, 2, 3];

/** Other actions have weight 1. With equal weights, most exchanges would end as cancelled. */
const ACTION_WEIGHTS = { accept: 3, join: 3, complete: 5, hold: 10, review: 5, correct: 2 };

const server = await startTestServer();

const ROUTES = {
  request: {
    accept: requestRoutes.acceptRequest,
    start: requestRoutes.startRequest,
    unassign: requestRoutes.unassignRequest,
    withdraw: requestRoutes.withdrawRequest,
    cancel: requestRoutes.cancelRequest,
    complete: requestRoutes.completeRequest,
    review: requestRoutes.reviewRequest,
    correct: adminRoutes.correctCredit,
  },
  class: {
    join: offerRoutes.joinOffer,
    leave: offerRoutes.leaveOffer,
    edit: offerRoutes.updateOffer,
    cancel: offerRoutes.cancelOffer,
    hold: offerRoutes.holdOffer,
    review: offerRoutes.reviewOffer,
    correct: adminRoutes.correctCredit,
  },
};

const seatsArbitrary = fc.integer({ min: 1, max: 3 });

const createExchangeArbitrary = (type) =>
  fc.record({
    type: fc.constant(type),
    communityIndex: fc.constantFrom(0, 1),
    owner: fc.constantFrom(...MEMBER_INDEXES),
    minutes: fc.constantFrom(45, 90, 120),
    seats: seatsArbitrary,
    hasStartPassed: fc.constantFrom(true, true, true, false),
  });

const exchangesArbitrary = fc.tuple(
  ...['request', 'request', 'class', 'class'].map(createExchangeArbitrary),
);

const stepsArbitrary = fc.array(
  fc.record({
    exchangeIndex: fc.nat(3),
    prefersAllowedCommand: fc.constantFrom(true, true, false),
    commandSelector: fc.nat(),
    minutes: fc.constantFrom(0, 15, 45, 90, 120),
    seats: seatsArbitrary,
    attendees: fc.subarray(MEMBER_INDEXES, { maxLength: 3 }),
  }),
  { minLength: 50, maxLength: 70 },
);

const createCommunity = async (members) => {
  const community = await members[ADMIN_INDEX].call(communityRoutes.createCommunity, {
    body: { name: 'Riverside Helpers' },
  });
  for (const member of members) {
    await member.call(communityRoutes.joinCommunity, { body: { code: community.join_code } });
  }
  return community.id;
};

const createExchange = async (members, communityId, options) => {
  const { type, minutes, seats, hasStartPassed } = options;
  const owner = members[options.owner];
  const createOffer = hasStartPassed ? createStartedClass : createClass;
  const { id } = await (type === 'request'
    ? createOpenRequest({ communityId, requester: owner, minutes })
    : createOffer({ communityId, teacher: owner, fields: { minutes, seats } }));
  return createModelExchange({ ...options, id, communityId });
};

const selectCommand = (exchange, step) => {
  const commands = Object.entries(MODEL_RULES[exchange.type]).flatMap(([action, rule]) =>
    MEMBER_INDEXES.flatMap((actor) => {
      const command = {
        ...step,
        action,
        actor,
        isAllowed: rule.isAllowed(exchange, { ...step, actor }),
      };
      return Array(ACTION_WEIGHTS[action] ?? 1).fill(command);
    }),
  );
  const allowedCommands = commands.filter((command) => command.isAllowed);
  const canProgress = allowedCommands.some((command) => command.action !== 'cancel');
  const candidates = step.prefersAllowedCommand && canProgress ? allowedCommands : commands;
  return candidates[step.commandSelector % candidates.length];
};

const sendCommand = (members, exchange, { action, actor, minutes, seats, attendees }) => {
  const { id, communityId, type, owner } = exchange;
  const bodies = {
    complete: { actual_minutes: minutes },
    review: { stars: 5, confirmed_minutes: actor === owner ? minutes : undefined },
    edit: { seats, minutes },
    hold: { attendee_ids: attendees.map((index) => members[index].id) },
    correct: { minutes, note: 'Agreed by phone' },
  };
  const params = action === 'correct' ? { id: communityId, exchange_id: id } : { id };
  return members[actor].send(ROUTES[type][action], { params, body: bodies[action] });
};

const expectStateToMatch = async (members, exchange) => {
  const route = exchange.type === 'request' ? requestRoutes.getRequest : offerRoutes.getOffer;
  const { status } = await members[exchange.owner].call(route, { params: { id: exchange.id } });
  expect(status).toBe(exchange.status);

  const rows = await server.runSql(
    `SELECT user_id, sum(minutes)::int AS minutes,
      count(*) FILTER (WHERE reason <> 'correction')::int AS credit_count
    FROM ledger_entries WHERE subject_id = $1 GROUP BY user_id`,
    [exchange.id],
  );
  const expectedRows = [...getModelLedger(exchange)].map(([index, minutes]) => ({
    user_id: members[index].id,
    minutes,
    credit_count: 1,
  }));
  expect(new Set(rows)).toEqual(new Set(expectedRows));
};

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

const expectBalancesToMatch = async (members, communityId, exchanges) => {
  const wallets = await Promise.all(
    members.map((member) => member.call(walletRoutes.getWallet, { params: { id: communityId } })),
  );
  const balances = wallets.map((wallet) => wallet.balance_minutes);
  const ledgers = exchanges
    .filter((exchange) => exchange.communityId === communityId)
    .map(getModelLedger);

  expect(sumValues(balances)).toBe(0);
  expect(balances).toEqual(
    MEMBER_INDEXES.map((index) => sumValues(ledgers.map((ledger) => ledger.get(index) ?? 0))),
  );
};

it('agrees with the reference model after each random request or class action', async () => {
  const appliedActions = { request: new Set(), class: new Set() };

  const runScenario = async (exchangeOptions, steps) => {
    const members = await Promise.all(MEMBER_INDEXES.map(() => signUpUser(server.url)));
    const communityIds = [await createCommunity(members), await createCommunity(members)];
    const exchanges = await Promise.all(
      exchangeOptions.map((options) =>
        createExchange(members, communityIds[options.communityIndex], options),
      ),
    );

    for (const step of steps) {
      const exchange = exchanges[step.exchangeIndex];
      const command = selectCommand(exchange, step);
      const response = await sendCommand(members, exchange, command);
      const description = `${exchange.type} ${JSON.stringify(command)}: ${await response.text()}`;
      expect(response.status, description).toBeOneOf(
        command.isAllowed ? [200] : [400, 403, 404, 409],
      );

      if (command.isAllowed) {
        MODEL_RULES[exchange.type][command.action].apply(exchange, command);
        appliedActions[exchange.type].add(command.action);
      }
      await expectStateToMatch(members, exchange);
    }
    for (const communityId of communityIds)
      await expectBalancesToMatch(members, communityId, exchanges);
    expect(await listMismatchedTotals(server)).toEqual([]);
  };

  // Shrinking would replay hundreds of scenarios against the server and exceed the timeout.
  await fc.assert(fc.asyncProperty(exchangesArbitrary, stepsArbitrary, runScenario), {
    seed: 1,
    numRuns: 10,
    unbiased: true,
    endOnFailure: true,
  });

  expect(appliedActions).toEqual({
    request: new Set(Object.keys(ROUTES.request)),
    class: new Set(Object.keys(ROUTES.class)),
  });
});
