import { offerRoutes } from '@hourkin/domain/api/offers';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import {
  createClass,
  createHeldClass,
  createStartedClass,
  getInstantFromNow,
} from '../../../../dev/classes';
import { startTestServer } from '../../__tests__/support/testServer';
import { createClassCommunity, listNotificationKinds } from './support';

const server = await startTestServer();
const { joinOffer, leaveOffer, updateOffer, cancelOffer } = offerRoutes;

describe('offering a class', () => {
  it.each([
    ['seats', 0],
    ['seats', 51],
    ['minutes', 50],
    ['title', '  '],
    ['starts_at', getInstantFromNow(-16)],
  ])('refuses an invalid %s', async (field, value) => {
    const { options } = await createClassCommunity(server);
    await expect(createClass({ ...options, fields: { [field]: value } })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  it('accepts a start 14 minutes ago, and members can still join', async () => {
    const { options } = await createClassCommunity(server);
    const offer = await createClass({ ...options, fields: { starts_at: getInstantFromNow(-14) } });
    expect(offer).toMatchObject({ status: 'open', seats_left: 4, teacher_level: 'beginner' });
  });
});

describe('joining', () => {
  it('acceptance check 7: a third member cannot join a class with 2 seats', async () => {
    const { options, admin } = await createClassCommunity(server);
    const { id, status } = await createClass({ ...options, fields: { seats: 2 } });

    expect(status).toBe('full');
    await expect(admin.call(joinOffer, { params: { id } })).rejects.toMatchObject({
      status: 409,
      code: 'class_full',
    });
  });

  it('notifies the teacher', async () => {
    const { options, tom } = await createClassCommunity(server);
    await createClass(options);
    expect(await listNotificationKinds(tom)).toEqual(['class_joined', 'class_joined']);
  });

  it('refuses the teacher', async () => {
    const { options, tom } = await createClassCommunity(server);
    const { id } = await createClass(options);
    await expect(tom.call(joinOffer, { params: { id } })).rejects.toMatchObject({ status: 403 });
  });

  it('refuses a second seat', async () => {
    const { options, priya } = await createClassCommunity(server);
    const { id } = await createClass(options);
    await expect(priya.call(joinOffer, { params: { id } })).rejects.toMatchObject({
      code: 'class_already_joined',
    });
  });

  it('refuses a class that was held', async () => {
    const { options, admin } = await createClassCommunity(server);
    const { id } = await createHeldClass(options);
    await expect(admin.call(joinOffer, { params: { id } })).rejects.toMatchObject({
      code: 'class_held',
    });
  });

  it('refuses a cost above the one that the member saw', async () => {
    const { options, tom, priya } = await createClassCommunity(server);
    const { id } = await createClass({ ...options, participants: [] });
    await tom.call(updateOffer, { params: { id }, body: { minutes: 90 } });

    await expect(
      priya.call(joinOffer, { params: { id }, query: { max_minutes: 60 } }),
    ).rejects.toMatchObject({ status: 409, code: 'class_cost_changed' });
  });
});

describe('leaving', () => {
  it('reopens a full class and notifies the teacher', async () => {
    const { options, tom, priya } = await createClassCommunity(server);
    const { id } = await createClass({ ...options, fields: { seats: 2 } });

    const offer = await priya.call(leaveOffer, { params: { id } });

    expect(offer).toMatchObject({ status: 'open', seats_left: 1 });
    expect(await listNotificationKinds(tom)).toContain('class_left');
  });

  it('is refused after the start', async () => {
    const { options, priya } = await createClassCommunity(server);
    const { id } = await createStartedClass(options);
    await expect(priya.call(leaveOffer, { params: { id } })).rejects.toMatchObject({
      status: 409,
      code: 'class_started',
    });
  });
});

describe('editing', () => {
  const createEditableClass = async (fields = {}) => {
    const community = await createClassCommunity(server);
    const { options, admin, walter, priya, tom } = community;
    const { id } = await createClass({ ...options, participants: [admin, walter, priya], fields });
    const editClass = (body, editor = tom) => editor.call(updateOffer, { params: { id }, body });
    return { ...community, id, editClass };
  };

  it('refuses 2 seats for 3 participants', async () => {
    const { editClass } = await createEditableClass();
    await expect(editClass({ seats: 2 })).rejects.toMatchObject({
      status: 409,
      fields: { seats: expect.stringContaining('3 people') },
    });
  });

  it('makes the class full at 3 seats for 3 participants', async () => {
    const { editClass } = await createEditableClass();
    expect(await editClass({ seats: 3 })).toMatchObject({ status: 'full', seats_left: 0 });
  });

  it('reopens a full class when seats are added', async () => {
    const { editClass } = await createEditableClass({ seats: 3 });
    expect(await editClass({ seats: 4 })).toMatchObject({ status: 'open', seats_left: 1 });
  });

  it('lets the cost fall but not rise again once someone has joined', async () => {
    const { editClass } = await createEditableClass();
    await editClass({ minutes: 45 });
    await expect(editClass({ minutes: 60 })).rejects.toMatchObject({ code: 'class_cost_fixed' });
  });

  it('keeps the fields that are left out', async () => {
    const details = { place: 'Library', description: 'Three chords' };
    const { editClass } = await createEditableClass(details);
    expect(await editClass({ title: 'Ukulele' })).toMatchObject({ ...details, title: 'Ukulele' });
  });

  it('notifies participants of a new time but not of more seats', async () => {
    const { editClass, priya } = await createEditableClass();
    await editClass({ seats: 10 });
    await editClass({ starts_at: getInstantFromNow(120) });
    expect(await listNotificationKinds(priya)).toEqual(['changed']);
  });

  it('is refused for an admin who is not the teacher', async () => {
    const { editClass, admin } = await createEditableClass();
    await expect(editClass({ seats: 9 }, admin)).rejects.toMatchObject({ status: 403 });
  });
});

describe('cancelling', () => {
  it('notifies the participants', async () => {
    const { options, tom, walter } = await createClassCommunity(server);
    const { id } = await createClass(options);

    expect(await tom.call(cancelOffer, { params: { id } })).toMatchObject({ status: 'cancelled' });
    expect(await listNotificationKinds(walter)).toEqual(['cancelled']);
  });

  it('is refused once the class was held', async () => {
    const { options, tom } = await createClassCommunity(server);
    const { id } = await createHeldClass(options);
    await expect(tom.call(cancelOffer, { params: { id } })).rejects.toMatchObject({ status: 409 });
  });
});

describe('the thread', () => {
  it('is closed to a participant who has left', async () => {
    const { options, priya } = await createClassCommunity(server);
    const params = { id: (await createClass(options)).id };
    await priya.call(offerRoutes.leaveOffer, { params });
    await expect(priya.call(offerRoutes.listOfferMessages, { params })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('the calendar file', () => {
  it('has the new time and a higher sequence after an edit', async () => {
    const { options, tom, priya } = await createClassCommunity(server);
    const params = { id: (await createClass(options)).id };
    await tom.call(offerRoutes.updateOffer, {
      params,
      body: { starts_at: '2099-03-14T18:30:00Z' },
    });

    const response = await priya.send(offerRoutes.getOfferIcs, { params });
    const calendar = ICAL.Component.fromString(await response.text());
    const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));

    expect([event.startDate.toString(), event.endDate.toString(), event.sequence]).toEqual([
      '2099-03-14T18:30:00Z',
      '2099-03-14T19:30:00Z',
      1,
    ]);
  });
});
