import { offerRoutes } from '@hourkin/domain/api/offers';
import { describe, expect, it } from 'vitest';
import {
  createClass,
  createHeldClass,
  createStartedClass,
  getInstantFromNow,
} from '../../../../dev/classes';
import { addMember, startTestServer } from '../../__tests__/support/testServer';
import { createClassCommunity, getLedgerMinutes, listNotificationKinds } from './support';

const server = await startTestServer();

const saveAttendance = (teacher, id, attendees) =>
  teacher.call(offerRoutes.holdOffer, {
    params: { id },
    body: { attendee_ids: attendees.map((attendee) => attendee.id) },
  });

const sendReview = (member, id) =>
  member.call(offerRoutes.reviewOffer, { params: { id }, body: { stars: 5 } });

describe('attendance', () => {
  it('marks the class held and moves no hours', async () => {
    const { options } = await createClassCommunity(server);
    const offer = await createHeldClass(options);
    expect(offer).toMatchObject({ status: 'held', settled_at: null });
    expect(await getLedgerMinutes(server, offer.id)).toEqual({});
  });

  it('is refused before the start', async () => {
    const { options, tom, priya } = await createClassCommunity(server);
    const { id } = await createClass(options);
    await expect(saveAttendance(tom, id, [priya])).rejects.toMatchObject({ status: 409 });
  });

  it('requires one attendee', async () => {
    const { options, tom } = await createClassCommunity(server);
    const { id } = await createStartedClass(options);
    await expect(saveAttendance(tom, id, [])).rejects.toMatchObject({ status: 400 });
  });

  it('refuses a member who has no seat', async () => {
    const { options, tom, priya, admin } = await createClassCommunity(server);
    const { id } = await createStartedClass(options);
    await expect(saveAttendance(tom, id, [priya, admin])).rejects.toMatchObject({
      status: 400,
      code: 'class_attendee_unknown',
    });
  });

  it('withdraws the review notice of a member who is unticked, and repeats none', async () => {
    const { options, tom, priya, walter } = await createClassCommunity(server);
    const { id } = await createHeldClass(options);

    await saveAttendance(tom, id, [priya]);

    expect(await listNotificationKinds(priya)).toEqual(['review_due']);
    expect(await listNotificationKinds(walter)).toEqual([]);
  });

  it('cannot change after the first review', async () => {
    const { options, tom, priya } = await createClassCommunity(server);
    const { id } = await createHeldClass(options);
    await sendReview(priya, id);
    await expect(saveAttendance(tom, id, [priya])).rejects.toMatchObject({ code: 'class_settled' });
  });
});

describe('reviews', () => {
  it('credits minutes × attendees and debits each attendee at the first review', async () => {
    const { options, tom, priya, walter } = await createClassCommunity(server);
    const { id } = await createHeldClass({ ...options, fields: { minutes: 90 } });

    const offer = await sendReview(priya, id);

    expect(offer).toMatchObject({ ledger_minutes: -90, reviews: [{ to_id: tom.id, stars: 5 }] });
    expect(await getLedgerMinutes(server, id)).toEqual({
      [tom.id]: 180,
      [priya.id]: -90,
      [walter.id]: -90,
    });
  });

  it('charges a no-show nothing, and an attendee listed twice once', async () => {
    const { options, tom, priya } = await createClassCommunity(server);
    const { id } = await createStartedClass(options);
    await saveAttendance(tom, id, [priya, priya]);
    await sendReview(priya, id);
    expect(await getLedgerMinutes(server, id)).toEqual({ [tom.id]: 60, [priya.id]: -60 });
  });

  it('moves nothing at a later review', async () => {
    const { options, priya, walter } = await createClassCommunity(server);
    const { id } = await createHeldClass(options);
    await sendReview(priya, id);
    const expectedMinutes = await getLedgerMinutes(server, id);

    expect((await sendReview(walter, id)).reviews).toHaveLength(2);
    expect(await getLedgerMinutes(server, id)).toEqual(expectedMinutes);
  });

  it('refuses a review before the class is held', async () => {
    const { options, priya } = await createClassCommunity(server);
    const { id } = await createStartedClass(options);
    await expect(sendReview(priya, id)).rejects.toMatchObject({ status: 409 });
  });

  it('refuses a review from a no-show', async () => {
    const { options, tom, priya, walter } = await createClassCommunity(server);
    const { id } = await createStartedClass(options);
    await saveAttendance(tom, id, [priya]);
    await expect(sendReview(walter, id)).rejects.toMatchObject({ status: 403 });
  });

  it('refuses a second review from one attendee', async () => {
    const { options, priya } = await createClassCommunity(server);
    const { id } = await createHeldClass(options);
    await sendReview(priya, id);
    await expect(sendReview(priya, id)).rejects.toMatchObject({ code: 'class_already_reviewed' });
  });

  it('awards the five-star badge at a review after the settlement', async () => {
    const { options, community, tom } = await createClassCommunity(server);
    const participants = await Promise.all(
      Array.from({ length: 5 }, () => addMember(server.url, community)),
    );
    const { id } = await createHeldClass({ ...options, participants });

    for (const participant of participants) await sendReview(participant, id);

    expect(
      await server.runSql('SELECT code FROM badges WHERE user_id = $1 ORDER BY code', [tom.id]),
    ).toEqual([{ code: 'first_class' }, { code: 'five_stars' }]);
  });

  it.each([
    [240, 'beginner'],
    [300, 'practised'],
  ])('counts a class of %i minutes for two as level %s', async (minutes, expectedLevel) => {
    const { options, priya } = await createClassCommunity(server);
    const { id } = await createHeldClass({ ...options, fields: { minutes } });
    expect((await sendReview(priya, id)).teacher_level).toBe(expectedLevel);
  });
});

describe('reminders', () => {
  const runScheduledJobs = async (offerId) => {
    await server.runSql(
      `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      FROM graphile_worker.jobs WHERE strpos(key, $1) > 0`,
      [offerId],
    );
    await server.waitForJobs();
  };

  const countNotifications = async (member, expectedKind) =>
    (await listNotificationKinds(member)).filter((kind) => kind === expectedKind).length;

  it('asks the teacher for attendance three times', async () => {
    const { options, tom } = await createClassCommunity(server);
    await runScheduledJobs((await createStartedClass(options)).id);
    expect(await countNotifications(tom, 'attendance_due')).toBe(3);
  });

  it('moves the first attendance reminder to the new end of an edited class', async () => {
    const { options, tom } = await createClassCommunity(server);
    const { id } = await createClass(options);
    const starts_at = getInstantFromNow(3000);

    await tom.call(offerRoutes.updateOffer, { params: { id }, body: { starts_at } });

    const [{ run_at }] = await server.runSql(
      'SELECT min(run_at) AS run_at FROM graphile_worker.jobs WHERE strpos(key, $1) > 0',
      [id],
    );
    expect(run_at.getTime() - Date.parse(starts_at)).toBe(60 * 60_000);
  });

  it('reminds attendees, and not the teacher, once the class is held', async () => {
    const { options, tom, priya } = await createClassCommunity(server);
    await runScheduledJobs((await createHeldClass(options)).id);
    expect(await countNotifications(priya, 'review_due')).toBe(4);
    expect(await countNotifications(tom, 'attendance_due')).toBe(0);
  });

  it('stops at the first review', async () => {
    const { options, priya, walter } = await createClassCommunity(server);
    const { id } = await createHeldClass(options);
    await sendReview(priya, id);
    await runScheduledJobs(id);
    expect(await countNotifications(walter, 'review_due')).toBe(1);
  });
});
