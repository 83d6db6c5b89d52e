import { communityRoutes } from '@hourkin/domain/api/communities';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { notificationRoutes } from '@hourkin/domain/api/notifications';
import { describe, expect, it } from 'vitest';
import { createClass } from '../../../../dev/classes';
import { createOpenRequest } from '../../../../dev/exchanges';
import { openChangeStream } from '../../__tests__/support/changeStream';
import { createTestCommunity, startTestServer } from '../../__tests__/support/testServer';
import { notifyCommunity } from '../delivery';
import { sweepNotificationsJob } from '../jobs';

const server = await startTestServer();

const getInbox = (member, query = {}) =>
  member.call(notificationRoutes.listNotifications, { query });

/** Priya has two unread notifications: Walter joined her class, and then Denise did. */
const createFilledInbox = async () => {
  const testCommunity = await createTestCommunity(server.url);
  const { community, admin, walter, priya } = testCommunity;
  await createClass({ communityId: community.id, teacher: priya, participants: [walter, admin] });
  return { ...testCommunity, items: (await getInbox(priya)).items };
};

describe('a community-wide notification', () => {
  it('reaches every member except its actor', async () => {
    const { community, admin, walter, priya } = await createTestCommunity(server.url);
    await createOpenRequest({ communityId: community.id, requester: walter });
    await server.waitForJobs();

    const inboxes = await Promise.all([admin, priya, walter].map((member) => getInbox(member)));
    expect(inboxes.map((inbox) => inbox.unread_count)).toEqual([1, 1, 0]);
  });

  it('adds no notification rows to the caller’s transaction', async () => {
    const { community } = await createTestCommunity(server.url);
    const rows = await server.services.db.transaction(async (db) => {
      await notifyCommunity(
        { db, communityId: community.id },
        { kind: 'event_created', actorId: null, subjectType: 'event', subjectId: community.id },
      );
      return db.query('SELECT id FROM notifications WHERE community_id = $1', [community.id]);
    });
    expect(rows).toEqual([]);
  });
});

describe('the inbox', () => {
  it('names the actor and the subject, newest first', async () => {
    const { items } = await createFilledInbox();
    expect(items).toMatchObject([
      { actor: { display_name: 'Denise Okafor' }, subject_title: 'Guitar for beginners' },
      { actor: { display_name: 'Walter Hughes' }, subject_title: 'Guitar for beginners' },
    ]);
  });

  it('counts unread notifications beyond the page', async () => {
    const { priya } = await createFilledInbox();
    expect((await getInbox(priya, { limit: 1 })).unread_count).toBe(2);
  });

  it('marks one notification as read', async () => {
    const { priya, items } = await createFilledInbox();
    await priya.call(notificationRoutes.markNotificationRead, { params: { id: items[0].id } });
    expect((await getInbox(priya)).unread_count).toBe(1);
  });

  it('answers 404 for another member’s notification', async () => {
    const { walter, items } = await createFilledInbox();
    const response = await walter.send(notificationRoutes.markNotificationRead, {
      params: { id: items[0].id },
    });
    expect(response.status).toBe(404);
  });

  it('drops the notifications of a community that removed the member', async () => {
    const { params, admin, priya } = await createFilledInbox();
    await admin.call(membershipRoutes.updateMember, {
      params: { ...params, user_id: priya.id },
      body: { status: 'removed' },
    });
    expect(await getInbox(priya)).toMatchObject({ items: [], unread_count: 0 });
  });

  it('loses only notifications older than 180 days to the sweep', async () => {
    const { priya, items } = await createFilledInbox();
    const ageSql = 'UPDATE notifications SET created_at = now() - $2::interval WHERE id = $1';
    await server.runSql(ageSql, [items[0].id, '179 days']);
    await server.runSql(ageSql, [items[1].id, '181 days']);

    await sweepNotificationsJob.run(server.services);

    expect((await getInbox(priya)).items).toMatchObject([{ id: items[0].id }]);
  });
});

describe('the stream', () => {
  it('announces to a member’s other devices that notifications were read', async () => {
    const { community, priya } = await createFilledInbox();
    const stream = await openChangeStream(priya, community.id);
    await priya.call(notificationRoutes.markAllNotificationsRead);
    await stream.waitForChange({ kind: 'notification', id: priya.id });
  });

  it('announces a notification from another community without its subject', async () => {
    const { community, walter, priya } = await createTestCommunity(server.url);
    const ownCommunity = await priya.call(communityRoutes.createCommunity, {
      body: { name: 'Willow Court' },
    });
    const stream = await openChangeStream(priya, ownCommunity.id);

    const offer = await createClass({
      communityId: community.id,
      teacher: priya,
      participants: [walter],
    });

    await stream.waitForChange({ kind: 'notification', id: priya.id });
    expect(stream.changes.map((change) => change.id)).not.toContain(offer.id);
  });
});

it('keeps the other kinds muted when one is switched on again', async () => {
  const { priya } = await createTestCommunity(server.url);
  const saveSetting = (kind, enabled) =>
    priya.call(notificationRoutes.updateNotificationSetting, { body: { kind, enabled } });
  await Promise.all([saveSetting('reply', false), saveSetting('message', false)]);

  expect((await saveSetting('reply', true)).muted_kinds).toEqual(['message']);
});

it('moves a push token to the device’s latest user', async () => {
  const { walter, priya } = await createTestCommunity(server.url);
  const body = { push_token: 'device-token' };
  await walter.call(notificationRoutes.savePushToken, { body });
  await priya.call(notificationRoutes.savePushToken, { body });

  const rows = await server.runSql('SELECT id FROM users WHERE push_token = $1', [body.push_token]);
  expect(rows).toEqual([{ id: priya.id }]);
});
