import { offerRoutes } from '@hourkin/domain/api/offers';
import { expect, it } from 'vitest';
import {
  createClass,
  createHeldClass,
  createStartedClass,
  getInstantFromNow,
} from '../../../../dev/classes';
import { startTestServer } from '../../__tests__/support/testServer';
import { createClassCommunity } from './support';

const server = await startTestServer();
const { options, params, admin, tom, priya, walter } = await createClassCommunity(server);

const moveIntoPast = ({ id }, interval) =>
  server.runSql(
    `UPDATE class_offers SET starts_at = starts_at - $2::interval, held_at = held_at - $2::interval
    WHERE id = $1`,
    [id, interval],
  );

await createClass({ ...options, fields: { title: 'Later', starts_at: getInstantFromNow(600) } });
await createClass({ ...options, fields: { title: 'Sooner', starts_at: getInstantFromNow(60) } });
await createStartedClass({ ...options, participants: [], fields: { title: 'Under way' } });
await moveIntoPast(await createStartedClass({ ...options, fields: { title: 'Ended' } }), '1 day');
await moveIntoPast(await createHeldClass({ ...options, fields: { title: 'Held' } }), '10 days');

const settledClass = await createHeldClass({ ...options, fields: { title: 'Settled' } });
await walter.call(offerRoutes.reviewOffer, { params: { id: settledClass.id }, body: { stars: 5 } });
await moveIntoPast(settledClass, '20 days');

const cancelledClass = await createClass({ ...options, fields: { title: 'Cancelled' } });
await tom.call(offerRoutes.cancelOffer, { params: { id: cancelledClass.id } });

/** Reads pages of two, so that every list also exercises its cursor. */
const listTitles = async (member, filter, cursor = undefined) => {
  const query = { filter, cursor, limit: 2 };
  const { items, next_cursor } = await member.call(offerRoutes.listOffers, { params, query });
  const laterTitles = next_cursor ? await listTitles(member, filter, next_cursor) : [];
  return [...items.map((offer) => offer.title), ...laterTitles];
};

it('lists classes as upcoming until they end, soonest first', async () => {
  expect(await listTitles(admin, 'upcoming')).toEqual(['Under way', 'Sooner', 'Later']);
});

it('lists joined classes with the next first and then the history from the latest', async () => {
  expect(await listTitles(priya, 'joined')).toEqual([
    'Sooner',
    'Later',
    'Cancelled',
    'Ended',
    'Held',
    'Settled',
  ]);
});

it('lists only the caller’s own classes under teaching', async () => {
  expect(await listTitles(tom, 'teaching')).toHaveLength(7);
  expect(await listTitles(priya, 'teaching')).toEqual([]);
});

it('lists a started class with participants as waiting on its teacher', async () => {
  expect(await listTitles(tom, 'waiting')).toEqual(['Ended']);
});

it('lists an unsettled class, but not an old settled one, as waiting on an attendee', async () => {
  expect(await listTitles(priya, 'waiting')).toEqual(['Held']);
});

it('lists a class that was settled this week as waiting only on attendees without a review', async () => {
  const other = await createClassCommunity(server);
  const { id } = await createHeldClass(other.options);
  await other.walter.call(offerRoutes.reviewOffer, { params: { id }, body: { stars: 5 } });
  await server.runSql(
    `UPDATE class_offers SET starts_at = now() - interval '30 days' WHERE id = $1`,
    [id],
  );
  const input = { params: other.params, query: { filter: 'waiting' } };

  expect((await other.priya.call(offerRoutes.listOffers, input)).items).toMatchObject([{ id }]);
  expect((await other.walter.call(offerRoutes.listOffers, input)).items).toEqual([]);
});
