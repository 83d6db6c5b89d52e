import { eventRoutes } from '@hourkin/domain/api/events';
import { moderationRoutes } from '@hourkin/domain/api/moderation';
import { notificationRoutes } from '@hourkin/domain/api/notifications';
import { postRoutes } from '@hourkin/domain/api/posts';
import { addDays, addHours } from 'date-fns';
import { createTestCommunity } from '../../__tests__/support/testServer';

/** A test community with shortcuts for the routes that take its id. */
export const createFeedCommunity = async (serverUrl) => {
  const testCommunity = await createTestCommunity(serverUrl);
  const { params, admin } = testCommunity;
  const start = addDays(new Date(), 7);

  return {
    ...testCommunity,
    createPost: (author, fields = {}, headers = {}) =>
      author.call(postRoutes.createPost, { params, body: { body: 'Hello', ...fields } }, headers),
    listFeedIds: async (reader, query = {}) =>
      (await reader.call(postRoutes.listPosts, { params, query })).items.map((post) => post.id),
    blockMember: (blocker, member) =>
      blocker.call(moderationRoutes.blockMember, { params: { ...params, user_id: member.id } }),
    createEvent: () =>
      admin.call(eventRoutes.createEvent, {
        params,
        body: {
          title: 'Planting day',
          type: 'event',
          starts_at: start.toISOString(),
          ends_at: addHours(start, 2).toISOString(),
        },
      }),
  };
};

/** Calls the route `routeName` of `postRoutes` for one post or reply. */
export const callPostRoute = (client, routeName, { id }, body?) =>
  client.call(postRoutes[routeName], { params: { id }, body });

export const listNoticeKinds = async (client, post) =>
  (await client.call(notificationRoutes.listNotifications)).items
    .filter((notice) => notice.subject_id === post.id)
    .map((notice) => notice.kind);
