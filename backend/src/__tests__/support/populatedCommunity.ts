import { committeeRoutes } from '@hourkin/domain/api/committees';
import { eventRoutes } from '@hourkin/domain/api/events';
import { messageRoutes } from '@hourkin/domain/api/messages';
import { moderationRoutes } from '@hourkin/domain/api/moderation';
import { offerRoutes } from '@hourkin/domain/api/offers';
import { postRoutes } from '@hourkin/domain/api/posts';
import type { Route } from '@hourkin/domain/api/route';
import { addHours } from 'date-fns';
import { createTestCommunity } from '../../../../dev/apiClient';
import {
  completeExchange,
  createAcceptedRequest,
  createCompletedRequest,
  createOpenRequest,
} from '../../../../dev/exchanges';
import { createImage, uploadFile } from '../../../../dev/files';

const getTimeInHours = (hours: number): string => addHours(new Date(), hours).toISOString();

const postResource = (client, route: Route, { id }, body?: object) =>
  client.call(route, { params: { id }, body });

const createRequests = async ({ community, admin, walter }) => {
  const exchange = { communityId: community.id, requester: admin, volunteer: walter };
  const accepted = await createAcceptedRequest(exchange);
  const closed = await completeExchange({ ...exchange, requester: walter, volunteer: admin });
  return {
    requests: [
      accepted,
      closed,
      await createCompletedRequest(exchange),
      await createOpenRequest({ ...exchange, fields: { addressee_id: walter.id } }),
    ],
    exchanges: [closed],
    reviews: closed.reviews,
    messages: [await postResource(walter, messageRoutes.sendMessage, accepted, { body: 'Hello' })],
  };
};

const createOffers = async ({ community, admin, walter }) => {
  const createOffer = async (starts_at: string) => {
    const body = { title: 'Guitar', skill: 'arts', seats: 3, minutes: 60, starts_at };
    const offer = await postResource(admin, offerRoutes.createOffer, community, body);
    return postResource(walter, offerRoutes.joinOffer, offer);
  };
  const held = await createOffer(getTimeInHours(-0.1));
  await postResource(admin, offerRoutes.holdOffer, held, { attendee_ids: [walter.id] });
  return { offers: [await createOffer(getTimeInHours(24)), held] };
};

const createEvents = async ({ community, admin, walter }) => {
  const times = { starts_at: getTimeInHours(24), ends_at: getTimeInHours(26) };
  const body = { title: 'Supper', type: 'fundraiser', ...times };
  const event = await postResource(admin, eventRoutes.createEvent, community, body);
  return {
    events: [event, await postResource(walter, eventRoutes.proposeEvent, community, body)],
    donations: [await postResource(admin, eventRoutes.recordDonation, event, { amount: 20 })],
    committees: [
      await postResource(admin, committeeRoutes.createCommittee, community, { name: 'Garden' }),
    ],
  };
};

const createPosts = async ({ community, admin, walter, priya }) => {
  const post = await postResource(admin, postRoutes.createPost, community, { body: 'News' });
  const reply = await postResource(walter, postRoutes.createReply, post, { body: 'Thanks' });
  const report = await postResource(priya, moderationRoutes.createReport, community, {
    subject_type: 'reply',
    subject_id: reply.id,
    reason: 'spam',
  });
  const { storage_key } = await uploadFile(admin, await createImage({ width: 8, height: 8 }));
  return {
    posts: [post],
    replies: [reply],
    reports: [report],
    attention: [report],
    files: [{ id: storage_key }],
  };
};

/**
 * Creates a community with every type of resource. `ids` is keyed by the path segment that
 * precedes the resource's id in a route.
 */
export const createPopulatedCommunity = async (server) => {
  const setup = await createTestCommunity(server.url);
  const { community, admin, walter, priya } = setup;
  const selectMemberRows = (table: string) =>
    server.runSql(`SELECT id FROM ${table} WHERE user_id = $1 LIMIT 1`, [walter.id]);

  const resources = {
    communities: [community],
    members: [walter, priya, admin],
    blocks: [walter],
    ...(await createRequests(setup)),
    ...(await createOffers(setup)),
    ...(await createEvents(setup)),
    ...(await createPosts(setup)),
    sessions: await selectMemberRows('sessions'),
    notifications: await selectMemberRows('notifications'),
  };
  const ids: Record<string, string[]> = Object.fromEntries(
    Object.entries(resources).map(([collection, rows]) => [collection, rows.map(({ id }) => id)]),
  );
  return { ...setup, ids };
};

/** Maps each path parameter of `route` to the result of `getValue` for its collection. */
export const mapPathParameters = <Value>(
  route: Route,
  getValue: (collection: string, index: number) => Value,
): Record<string, Value> =>
  Object.fromEntries(
    [...route.path.matchAll(/([\w-]+)\/:(\w+)/g)].map(([, collection, name], index) => [
      name,
      getValue(collection, index),
    ]),
  );
