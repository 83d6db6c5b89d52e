import { offerRoutes } from '@hourkin/domain/api/offers';
import { afterAll, expect, it } from 'vitest';
import { createClass, createHeldClass } from '../../../../dev/classes';
import { startServerProcess } from '../../__tests__/support/serverProcess';
import { addMember, createApiClient, startTestServer } from '../../__tests__/support/testServer';
import { createClassCommunity, getLedgerMinutes } from './support';

const ROUND_COUNT = 10;

const server = await startTestServer();
const otherServer = await startServerProcess(server.environment, afterAll);

const { getOffer, joinOffer, holdOffer, reviewOffer, updateOffer } = offerRoutes;
const connectToOtherServer = (member) => createApiClient(otherServer.url, member.token);

it('gives two seats when ten members join a 2-seat class at once', async () => {
  const { options, community, tom } = await createClassCommunity(server);
  const { id } = await createClass({ ...options, participants: [], fields: { seats: 2 } });
  const members = await Promise.all(
    Array.from({ length: 10 }, () => addMember(server.url, community)),
  );

  const responses = await Promise.all(
    members
      .map((member, index) => (index % 2 === 0 ? member : connectToOtherServer(member)))
      .map((client) => client.send(joinOffer, { params: { id } })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, ...Array(8).fill(409)]);
  expect(await tom.call(getOffer, { params: { id } })).toMatchObject({
    status: 'full',
    seats_left: 0,
  });
});

it('settles once when two first reviews arrive at once', async () => {
  const { options, tom, priya, walter } = await createClassCommunity(server);
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const { id } = await createHeldClass(options);
    const input = { params: { id }, body: { stars: 4 } };

    await Promise.all([
      priya.call(reviewOffer, input),
      connectToOtherServer(walter).call(reviewOffer, input),
    ]);

    expect(await getLedgerMinutes(server, id)).toEqual({
      [tom.id]: 120,
      [priya.id]: -60,
      [walter.id]: -60,
    });
  }
});

it('debits exactly the ticked members when attendance changes during the first review', async () => {
  const { options, tom, priya, walter } = await createClassCommunity(server);
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const params = { id: (await createHeldClass(options)).id };

    const [holdResponse] = await Promise.all([
      connectToOtherServer(tom).send(holdOffer, { params, body: { attendee_ids: [priya.id] } }),
      priya.call(reviewOffer, { params, body: { stars: 4 } }),
    ]);

    const { participants } = await tom.call(getOffer, { params });
    expect([
      { status: 200, attended: [false, true], minutes: { [tom.id]: 60, [priya.id]: -60 } },
      {
        status: 409,
        attended: [true, true],
        minutes: { [tom.id]: 120, [priya.id]: -60, [walter.id]: -60 },
      },
    ]).toContainEqual({
      status: holdResponse.status,
      attended: participants.map((seat) => seat.attended),
      minutes: await getLedgerMinutes(server, params.id),
    });
  }
});

it('accepts only one of a higher cost and a join at the old cost', async () => {
  const { options, tom, priya } = await createClassCommunity(server);
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const params = { id: (await createClass({ ...options, participants: [] })).id };

    const responses = await Promise.all([
      connectToOtherServer(tom).send(updateOffer, { params, body: { minutes: 120 } }),
      priya.send(joinOffer, { params, query: { max_minutes: 60 } }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});
