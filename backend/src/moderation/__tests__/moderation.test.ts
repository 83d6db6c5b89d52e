import { adminRoutes } from '@hourkin/domain/api/admin';
import { moderationRoutes } from '@hourkin/domain/api/moderation';
import { postRoutes } from '@hourkin/domain/api/posts';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  blockMember,
  callAction,
  completeExchange,
  createAdminFixture,
  createCompletedRequest,
  createOpenRequest,
  listNoticeKinds,
} from '../../admin/__tests__/support';

const server = await startTestServer();
const { admin, walter, priya, params, exchange, addMember, listAttention } =
  await createAdminFixture(server);

const sendReport = (reporter, subject_type, subject, overrides = {}) =>
  reporter.call(moderationRoutes.createReport, {
    params,
    body: { subject_type, subject_id: subject.id, reason: 'abuse', note: 'Please look' },
    ...overrides,
  });

const getReport = ({ id }, caller = admin) =>
  caller.call(moderationRoutes.getReport, { params: { id } });

const createPost = (body = 'A post') =>
  walter.call(postRoutes.createPost, { params, body: { body } });

const listOpenReportIds = async () => (await listAttention('report')).map((item) => item.id);

/** Each creates a subject that Walter wrote, with the text `text`. */
const SUBJECT_FACTORIES = {
  post: createPost,
  reply: async (text) => {
    const { id } = await createPost();
    return walter.call(postRoutes.createReply, { params: { id }, body: { body: text } });
  },
  request: (text) => createOpenRequest({ ...exchange, fields: { description: text } }),
  review: async (text) => {
    const { reviews } = await completeExchange({ ...exchange, comment: text });
    return reviews.find((review) => review.from_id === walter.id);
  },
};

describe('a report', () => {
  it.each(Object.keys(SUBJECT_FACTORIES))('shows the admin the reported %s', async (type) => {
    const subject = await SUBJECT_FACTORIES[type]('Reported text');

    const report = await sendReport(priya, type, subject);

    expect(await getReport(report)).toMatchObject({
      note: 'Please look',
      reporter: { id: priya.id },
      reported_member: { id: walter.id },
      content: { text: 'Reported text' },
    });
  });

  it('notifies the admin once when it is repeated, and never the reported member', async () => {
    const report = await sendReport(priya, 'member', walter);

    const repeated = await sendReport(priya, 'member', walter);

    expect(repeated.id).toBe(report.id);
    expect(await listNoticeKinds(server, admin, report)).toEqual(['report_received']);
    expect(await listNoticeKinds(server, walter, report)).toEqual([]);
  });

  it('needs attention until it is resolved', async () => {
    const { id } = await sendReport(priya, 'post', await createPost());
    expect(await listOpenReportIds()).toContain(id);

    await admin.call(moderationRoutes.resolveReport, { params: { id } });

    expect(await listOpenReportIds()).not.toContain(id);
  });

  it('has no content once its subject is deleted', async () => {
    const post = await createPost();
    const report = await sendReport(priya, 'post', post);

    await walter.call(postRoutes.deletePost, { params: { id: post.id } });

    expect(await getReport(report)).toMatchObject({
      content: null,
      reported_member: { id: walter.id },
    });
  });

  it("never includes a request's private details", async () => {
    const fields = { addressee_id: priya.id, private_details: '12 Mill Lane' };
    const report = await sendReport(
      priya,
      'request',
      await createOpenRequest({ ...exchange, fields }),
    );

    const response = await admin.send(moderationRoutes.getReport, { params: { id: report.id } });

    expect(response.status).toBe(200);
    expect(await response.text()).not.toContain('Mill Lane');
  });

  it('is refused for a request that the reporter cannot see', async () => {
    const request = await createOpenRequest({ ...exchange, fields: { addressee_id: priya.id } });

    await expect(sendReport(admin, 'request', request)).rejects.toMatchObject({ status: 404 });
  });

  it("is refused for another community's subject", async () => {
    const request = await createOpenRequest((await createAdminFixture(server)).exchange);

    await expect(sendReport(priya, 'request', request)).rejects.toMatchObject({ status: 404 });
  });

  it("is refused for the reporter's own post", async () => {
    await expect(sendReport(walter, 'post', await createPost())).rejects.toMatchObject({
      status: 403,
    });
  });

  it('is hidden from the admin whom it concerns while another admin exists', async () => {
    const other = await createAdminFixture(server);
    await other.updateMember(other.walter, { role: 'admin' });

    const report = await sendReport(other.priya, 'member', other.walter, { params: other.params });

    expect(await other.listAttention('report')).toHaveLength(1);
    expect(await other.listAttention('report', {}, other.walter)).toEqual([]);
    await expect(getReport(report, other.walter)).rejects.toMatchObject({ status: 404 });
  });
});

describe('removing reported content', () => {
  const removeContent = ({ id }) =>
    admin.call(moderationRoutes.removeReportedContent, { params: { id } });

  const getRequest = ({ id }) => walter.call(requestRoutes.getRequest, { params: { id } });

  it("erases a review's comment and keeps its stars and minutes", async () => {
    const review = await SUBJECT_FACTORIES.review('Reported text');

    await removeContent(await sendReport(priya, 'review', review));

    const { reviews } = await getRequest({ id: review.subject_id });
    expect(reviews).toContainEqual({ ...review, comment: null });
  });

  it("notifies the review's author", async () => {
    const review = await SUBJECT_FACTORIES.review('Reported text');

    await removeContent(await sendReport(priya, 'review', review));

    const noticeKinds = await listNoticeKinds(server, walter, { id: review.subject_id });
    expect(noticeKinds).toContain('review_comment_removed');
  });

  it('cancels an open request and notifies the requester', async () => {
    const request = await createOpenRequest({ ...exchange, fields: { addressee_id: priya.id } });

    await removeContent(await sendReport(priya, 'request', request));

    expect(await getRequest(request)).toMatchObject({ status: 'cancelled' });
    expect(await listNoticeKinds(server, walter, request)).toEqual(['cancelled_by_admin']);
  });

  it("removes a request's notification from every inbox", async () => {
    const request = await createOpenRequest(exchange);
    const countNotifications = async () => {
      await server.waitForJobs();
      const sql = `SELECT id FROM notifications WHERE kind = 'request_created' AND subject_id = $1`;
      return (await server.runSql(sql, [request.id])).length;
    };
    expect(await countNotifications()).toBeGreaterThan(0);

    await removeContent(await sendReport(priya, 'request', request));

    expect(await countNotifications()).toBe(0);
  });

  it('is refused for a request that is no longer open', async () => {
    const report = await sendReport(priya, 'request', await createCompletedRequest(exchange));

    await expect(removeContent(report)).rejects.toMatchObject({ status: 409 });
  });

  it.each([
    ['review', 'review_comment_removed'],
    ['request', 'request_cancelled'],
  ])('logs the removal of a %s once when it is repeated', async (type, action) => {
    const report = await sendReport(priya, type, await SUBJECT_FACTORIES[type]('Reported text'));

    await Promise.all([removeContent(report), removeContent(report)]);

    const { items } = await admin.call(adminRoutes.listAdminLog, { params });
    expect(items.filter((entry) => entry.subject_id === report.id)).toMatchObject([{ action }]);
  });
});

describe('a block', () => {
  const createBlocker = async () => {
    const blocker = await addMember();
    await blockMember(blocker, params, priya);
    return blocker;
  };

  it('is listed once when it is repeated', async () => {
    const blocker = await createBlocker();

    await blockMember(blocker, params, priya);

    const { items } = await blocker.call(moderationRoutes.listBlockedMembers);
    expect(items).toMatchObject([{ id: priya.id, display_name: 'Priya Nair' }]);
  });

  it("refuses acceptance of the blocker's request until it is removed", async () => {
    const blocker = await createBlocker();
    const request = await createOpenRequest({ ...exchange, requester: blocker });
    await expect(callAction(priya, 'accept', request)).rejects.toMatchObject({ status: 403 });

    await blocker.call(moderationRoutes.unblockMember, { params: { user_id: priya.id } });

    expect((await callAction(priya, 'accept', request)).status).toBe('accepted');
  });

  it('never stops a review that is due', async () => {
    const requester = await addMember();
    const request = await createCompletedRequest({ ...exchange, requester });
    await blockMember(requester, params, priya);
    await blockMember(priya, params, requester);
    const body = { stars: 1, confirmed_minutes: 120 };

    await callAction(priya, 'review', request, { body });
    const reviewed = await callAction(requester, 'review', request, { body });

    expect(reviewed).toMatchObject({ status: 'closed', credited_minutes: 120 });
  });

  it('is refused for the caller themselves', async () => {
    await expect(blockMember(priya, params, priya)).rejects.toMatchObject({ status: 403 });
  });
});
