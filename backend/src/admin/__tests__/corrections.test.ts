import { adminRoutes } from '@hourkin/domain/api/admin';
import { offerRoutes } from '@hourkin/domain/api/offers';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import {
  callAction,
  collectStatuses,
  completeExchange,
  createAdminFixture,
  createCompletedRequest,
  createHeldClass,
  listNoticeKinds,
} from './support';

const server = await startTestServer();
const fixture = await createAdminFixture(server);
const { admin, walter, priya, params, exchange, addMember, getProfile, getBalances } = fixture;

const correctCredit = (subject, body, caller = admin) =>
  caller.call(adminRoutes.correctCredit, {
    params: { ...params, exchange_id: subject.id },
    body: { note: 'Typing mistake', ...body },
  });

describe('a request', () => {
  it('gets new ledger rows with their own ref_id and the note', async () => {
    const request = await completeExchange(exchange);

    const { minutes, corrections } = await correctCredit(request, { minutes: 90 });

    const input = { params, query: { limit: 1 } };
    const row = { reason: 'correction', ref_id: corrections[0].id, note: 'Typing mistake' };
    expect(minutes).toBe(90);
    expect((await priya.call(walletRoutes.listLedgerEntries, input)).items).toMatchObject([
      { ...row, minutes: -30 },
    ]);
    expect((await walter.call(walletRoutes.listLedgerEntries, input)).items).toMatchObject([
      { ...row, minutes: 30 },
    ]);
  });

  it('notifies both parties', async () => {
    const request = await completeExchange(exchange);

    await correctCredit(request, { minutes: 0 });

    expect(await listNoticeKinds(server, priya, request)).toContain('hours_corrected');
    expect(await listNoticeKinds(server, walter, request)).toContain('hours_corrected');
  });

  it('revokes the badge and lowers the skill that the wrong credit earned', async () => {
    const volunteer = await addMember();
    const request = await completeExchange({ ...exchange, volunteer, minutes: 900 });

    await correctCredit(request, { minutes: 90 });

    expect(await getProfile(volunteer)).toMatchObject({
      given_minutes: 90,
      badges: [{ code: 'first_help' }],
      skills: [{ minutes: 90, level: 'beginner' }],
    });
  });

  it.each([120, 135])('refuses to set a credit of 120 minutes to %i', async (minutes) => {
    const request = await completeExchange(exchange);

    await expect(correctCredit(request, { minutes })).rejects.toMatchObject({ status: 409 });
  });

  it('requires a note', async () => {
    const request = await completeExchange(exchange);

    const correction = correctCredit(request, { minutes: 60, note: '  ' });

    await expect(correction).rejects.toMatchObject({ fields: { note: 'Please fill this in.' } });
  });

  it('answers 404 before the request is credited', async () => {
    const request = await createCompletedRequest(exchange);

    await expect(correctCredit(request, { minutes: 60 })).rejects.toMatchObject({ status: 404 });
  });

  it("answers 404 for another community's request", async () => {
    const request = await completeExchange((await createAdminFixture(server)).exchange);

    await expect(correctCredit(request, { minutes: 60 })).rejects.toMatchObject({ status: 404 });
  });

  it('refuses the admin who would get the hours back', async () => {
    const request = await completeExchange({ ...exchange, requester: admin });

    await expect(correctCredit(request, { minutes: 60 })).rejects.toMatchObject({ status: 403 });
  });

  it('lets an admin lower their own credit', async () => {
    const request = await completeExchange({ ...exchange, volunteer: admin });

    expect((await correctCredit(request, { minutes: 60 })).minutes).toBe(60);
  });

  it('applies five identical concurrent corrections once', async () => {
    const request = await completeExchange(exchange);

    const statuses = await collectStatuses(
      Array.from({ length: 5 }, () => correctCredit(request, { minutes: 90 })),
    );

    expect(statuses).toEqual([200, 409, 409, 409, 409]);
    expect((await callAction(priya, 'get', request)).credited_minutes).toBe(90);
  });

  it('ends at the lowest value of different concurrent corrections', async () => {
    const request = await completeExchange(exchange);

    await collectStatuses([90, 60, 15, 45].map((minutes) => correctCredit(request, { minutes })));

    expect((await callAction(priya, 'get', request)).credited_minutes).toBe(15);
  });
});

describe('a class of 60 minutes for two', () => {
  const createSettledClass = async (secondAttendee?) => {
    const teacher = await addMember();
    const participants = [await addMember(), secondAttendee ?? (await addMember())];
    const offer = await createHeldClass({ communityId: params.id, teacher, participants });
    await participants[0].call(offerRoutes.reviewOffer, {
      params: { id: offer.id },
      body: { stars: 5 },
    });
    return { offer, teacher, participants };
  };

  it('lowers the credit and the skill time for every attendee', async () => {
    const { offer, teacher, participants } = await createSettledClass();

    await correctCredit(offer, { minutes: 45 });

    expect(await getBalances(teacher, ...participants)).toEqual([90, -45, -45]);
    expect((await getProfile(teacher)).skills).toMatchObject([{ minutes: 45 }]);
  });

  it("refunds one attendee without lowering the teacher's skill time", async () => {
    const { offer, teacher, participants } = await createSettledClass();

    await correctCredit(offer, { minutes: 0, receiver_id: participants[1].id });

    expect(await getBalances(teacher, ...participants)).toEqual([60, -60, 0]);
    expect((await getProfile(teacher)).skills).toMatchObject([{ minutes: 60 }]);
  });

  it('lowers attendees who pay different amounts to one value', async () => {
    const { offer, teacher, participants } = await createSettledClass();
    await correctCredit(offer, { minutes: 30, receiver_id: participants[1].id });

    await correctCredit(offer, { minutes: 15 });

    expect(await getBalances(teacher, ...participants)).toEqual([30, -15, -15]);
    expect((await getProfile(teacher)).skills).toMatchObject([{ minutes: 15 }]);
  });

  it('lets an admin who attended refund only the other attendee', async () => {
    const { offer, participants } = await createSettledClass(admin);

    await expect(correctCredit(offer, { minutes: 0 })).rejects.toMatchObject({ status: 403 });
    const corrected = await correctCredit(offer, { minutes: 0, receiver_id: participants[0].id });

    expect(corrected.minutes).toBe(60);
  });
});

it("pages a member's exchanges newest first, without the title of an addressed one", async () => {
  const member = await addMember();
  await completeExchange({ ...exchange, volunteer: member, title: 'Paint the fence' });
  await completeExchange({ ...exchange, requester: member, fields: { addressee_id: priya.id } });
  const listPage = (cursor) =>
    admin.call(adminRoutes.listMemberExchanges, {
      params: fixture.getMemberParams(member),
      query: { limit: 1, cursor },
    });

  const firstPage = await listPage(undefined);
  const secondPage = await listPage(firstPage.next_cursor);

  expect(firstPage.items).toMatchObject([{ title: null, giver: { id: priya.id } }]);
  expect(secondPage).toMatchObject({ items: [{ title: 'Paint the fence' }], next_cursor: null });
});

it('retracts the notice of a badge that it revokes', async () => {
  const volunteer = await addMember();
  const request = await completeExchange({ ...exchange, volunteer });

  await correctCredit(request, { minutes: 0 });

  expect(await listNoticeKinds(server, volunteer, volunteer)).toEqual([]);
});
