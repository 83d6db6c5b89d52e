import { eventRoutes } from '@hourkin/domain/api/events';
import { buildEventBody, createChairedCommittee } from '../../../../dev/events';
import { createTestCommunity } from '../../__tests__/support/testServer';

export { buildEventPeriod } from '../../../../dev/events';

/** A test community in which Priya chairs the hall committee. */
export const createEventFixture = async (server) => {
  const fixture = await createTestCommunity(server.url);
  const { admin, priya, params } = fixture;
  const committee = await createChairedCommittee(admin, params.id, {
    name: 'Hall committee',
    chair: priya,
  });

  return {
    ...fixture,
    committee,
    createEvent: (client, overrides) =>
      client.call(eventRoutes.createEvent, { params, body: buildEventBody(overrides) }),
    proposeEvent: (client, overrides) =>
      client.call(eventRoutes.proposeEvent, { params, body: buildEventBody(overrides) }),
    listEventIds: async (client, query) => {
      const page = await client.call(eventRoutes.listEvents, {
        params,
        query: { limit: 100, ...query },
      });
      return page.items.map((event) => event.id);
    },
    listNotificationKinds: async (member, subject) => {
      await server.waitForJobs();
      const rows = await server.runSql(
        'SELECT kind FROM notifications WHERE user_id = $1 AND subject_id = $2 ORDER BY kind',
        [member.id, subject.id],
      );
      return rows.map((row) => row.kind);
    },
  };
};

/** Calls the route `routeName` on `event`. */
export const callEventRoute = (client, routeName, event, body) =>
  client.call(eventRoutes[routeName], { params: { id: event.id }, body });
