import { randomUUID } from 'node:crypto';
import { eventRoutes } from '@hourkin/domain/api/events';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import { callEventRoute, createEventFixture } from './support';

const server = await startTestServer();
const { admin, walter, priya, committee, createEvent } = await createEventFixture(server);

const createFundraiser = (overrides) =>
  createEvent(admin, { type: 'fundraiser', committee_id: committee.id, ...overrides });

const recordDonation = (client, event, amount) =>
  callEventRoute(client, 'recordDonation', event, { amount });

describe('a fundraiser', () => {
  it.each([1250.5, '1250.50', '01250.5'])('stores the goal %j as "1250.5"', async (goal) => {
    const event = await createFundraiser({ goal_amount: goal });
    expect(event).toMatchObject({ goal_amount: 1250.5, raised_amount: 0, currency: 'GBP' });
  });

  it('adds https:// to a link without a scheme', async () => {
    const event = await createFundraiser({ donation_url: ' example.org/roof ' });
    expect(event.donation_url).toBe('https://example.org/roof');
  });

  it.each(['javascript:alert(1)', 'https://bank.example@example.org', 'ask Tom'])(
    'rejects the link %j',
    async (url) => {
      await expect(createFundraiser({ donation_url: url })).rejects.toMatchObject({
        status: 400,
        fields: { donation_url: expect.any(String) },
      });
    },
  );

  it('cannot become a meeting once it has donations', async () => {
    const event = await recordDonation(admin, await createFundraiser(), 20);
    const result = callEventRoute(admin, 'updateEvent', event, { type: 'meeting' });
    await expect(result).rejects.toMatchObject({ status: 409, code: 'event_has_donations' });
  });
});

describe('recording a donation', () => {
  it('adds without a rounding error', async () => {
    const event = await recordDonation(admin, await createFundraiser(), 0.1);
    expect((await recordDonation(admin, event, 0.2)).raised_amount).toBe(0.3);
  });

  it("is open to the committee's chair", async () => {
    const event = await recordDonation(priya, await createFundraiser(), '187.50');
    const { items } = await callEventRoute(walter, 'listDonations', event);
    expect(items).toMatchObject([{ amount: 187.5, recorder: { display_name: 'Priya Nair' } }]);
  });

  it('rejects an ordinary member', async () => {
    const result = recordDonation(walter, await createFundraiser(), 20);
    await expect(result).rejects.toMatchObject({ status: 403 });
  });

  it('rejects an event that raises no money', async () => {
    const result = recordDonation(admin, await createEvent(admin), 20);
    await expect(result).rejects.toMatchObject({ status: 409, code: 'event_not_fundraiser' });
  });

  it.each([0, -5, '1.005', '1,5', 1e21, '1000000000000', 'NaN', ''])(
    'rejects the amount %j',
    async (amount) => {
      await expect(recordDonation(admin, await createFundraiser(), amount)).rejects.toMatchObject({
        status: 400,
        fields: { amount: expect.any(String) },
      });
    },
  );

  it('counts a retry with the same Idempotency-Key once', async () => {
    const input = { params: { id: (await createFundraiser()).id }, body: { amount: 20 } };
    const headers = { 'Idempotency-Key': randomUUID() };
    await admin.call(eventRoutes.recordDonation, input, headers);

    const event = await admin.call(eventRoutes.recordDonation, input, headers);

    expect(event.raised_amount).toBe(20);
  });
});

describe('deleting a donation', () => {
  const createDonationParams = async () => {
    const event = await recordDonation(admin, await createFundraiser(), 20);
    const { items } = await callEventRoute(admin, 'listDonations', event);
    return { id: event.id, donation_id: items[0].id };
  };

  it('lowers the total', async () => {
    const params = await createDonationParams();
    expect((await priya.call(eventRoutes.deleteDonation, { params })).raised_amount).toBe(0);
  });

  it('rejects an ordinary member', async () => {
    const params = await createDonationParams();
    const result = walter.call(eventRoutes.deleteDonation, { params });
    await expect(result).rejects.toMatchObject({ status: 403 });
  });

  it("rejects another event's donation", async () => {
    const params = { ...(await createDonationParams()), id: (await createFundraiser()).id };
    const result = admin.call(eventRoutes.deleteDonation, { params });
    await expect(result).rejects.toMatchObject({ status: 404 });
  });
});
