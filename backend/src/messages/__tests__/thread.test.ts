import { messageRoutes } from '@hourkin/domain/api/messages';
import { expect, it } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  blockMember,
  callAction,
  createAcceptedRequest,
  createExchangeFixture,
  createOpenRequest,
  listNoticeKinds,
  removeMember,
} from '../../requests/__tests__/support';

const server = await startTestServer();
const { admin, walter, priya, exchange } = await createExchangeFixture(server);

const sendMessage = (author, { id }, body) =>
  author.call(messageRoutes.sendMessage, { params: { id }, body: { body } });

const listBodies = async (reader, { id }) => {
  const { items } = await reader.call(messageRoutes.listMessages, { params: { id } });
  return items.map((message) => message.body);
};

const getUnreadCount = async (reader, request) =>
  (await callAction(reader, 'get', request)).unread_message_count;

it("lists both parties' messages, newest first", async () => {
  const request = await createAcceptedRequest(exchange);

  await sendMessage(priya, request, 'Is ten fine?');
  await sendMessage(walter, request, ' Ten is grand. ');

  expect(await listBodies(priya, request)).toEqual(['Ten is grand.', 'Is ten fine?']);
});

it('refuses an admin who is not a party', async () => {
  const request = await createAcceptedRequest(exchange);

  await expect(listBodies(admin, request)).rejects.toMatchObject({ status: 403 });
  await expect(sendMessage(admin, request, 'Hello')).rejects.toMatchObject({ status: 403 });
});

it('refuses a message while there is no volunteer', async () => {
  const request = await createOpenRequest(exchange);

  await expect(sendMessage(walter, request, 'Hello')).rejects.toMatchObject({ status: 409 });
});

it('refuses a volunteer who was unassigned', async () => {
  const request = await createAcceptedRequest(exchange);

  await callAction(walter, 'unassign', request);

  await expect(listBodies(priya, request)).rejects.toMatchObject({ status: 403 });
});

it('shows a replacement volunteer no earlier messages', async () => {
  const request = await createAcceptedRequest(exchange);
  await sendMessage(walter, request, 'The key is under the mat');
  await callAction(priya, 'withdraw', request);

  await callAction(admin, 'accept', request);

  expect(await listBodies(admin, request)).toEqual([]);
});

it('counts the messages after the one that was marked as read', async () => {
  const request = await createAcceptedRequest(exchange);
  const firstMessage = await sendMessage(priya, request, 'One');
  await sendMessage(priya, request, 'Two');

  await walter.call(messageRoutes.markMessagesRead, {
    params: { id: request.id },
    body: { message_id: firstMessage.id },
  });

  expect(await getUnreadCount(walter, request)).toBe(1);
});

it('marks the thread as read for the author of a reply', async () => {
  const request = await createAcceptedRequest(exchange);
  await sendMessage(priya, request, 'Is ten fine?');

  await sendMessage(walter, request, 'Yes');

  expect(await getUnreadCount(walter, request)).toBe(0);
});

it('keeps one unread notice for several messages', async () => {
  const request = await createAcceptedRequest(exchange);

  await sendMessage(walter, request, 'One');
  await sendMessage(walter, request, 'Two');

  expect(await listNoticeKinds(server, priya, request)).toEqual(['message']);
});

it('refuses a message to a removed member', async () => {
  const fixture = await createExchangeFixture(server);
  const request = await createAcceptedRequest(fixture.exchange);

  await removeMember(fixture.admin, fixture.params, fixture.walter);

  await expect(sendMessage(fixture.priya, request, 'Hello')).rejects.toMatchObject({ status: 409 });
});

it('refuses a message from a blocked member', async () => {
  const fixture = await createExchangeFixture(server);
  const request = await createAcceptedRequest(fixture.exchange);

  await blockMember(fixture.walter, fixture.params, fixture.priya);

  await expect(sendMessage(fixture.priya, request, 'Hello')).rejects.toMatchObject({
    status: 403,
    code: 'member_blocked',
  });
});

it("neither lists nor counts a blocked member's earlier messages", async () => {
  const fixture = await createExchangeFixture(server);
  const request = await createAcceptedRequest(fixture.exchange);
  await sendMessage(fixture.priya, request, 'Hello');

  await blockMember(fixture.walter, fixture.params, fixture.priya);

  expect(await listBodies(fixture.walter, request)).toEqual([]);
  expect(await getUnreadCount(fixture.walter, request)).toBe(0);
});

it('retracts the message notice when the thread is replaced', async () => {
  const request = await createAcceptedRequest(exchange);
  await sendMessage(walter, request, 'Come at ten');

  await callAction(walter, 'unassign', request);

  expect(await listNoticeKinds(server, priya, request)).not.toContain('message');
});
