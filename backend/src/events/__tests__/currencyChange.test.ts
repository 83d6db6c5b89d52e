import { communityRoutes } from '@hourkin/domain/api/communities';
import { impactRoutes } from '@hourkin/domain/api/impact';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import { callEventRoute, createEventFixture } from './support';

const server = await startTestServer();

/** A community that counts in GBP, with a fundraiser that has raised 12.50. */
const createFundedEvent = async () => {
  const { admin, createEvent } = await createEventFixture(server);
  const createFundraiser = () => createEvent(admin, { type: 'fundraiser' });
  const recordDonation = (event, amount) =>
    callEventRoute(admin, 'recordDonation', event, { amount });
  const fundedEvent = await recordDonation(await createFundraiser(), 12.5);
  const params = { id: fundedEvent.community_id };
  const changeToYen = () =>
    admin.call(communityRoutes.updateCommunity, { params, body: { currency: 'JPY' } });
  return { admin, params, fundedEvent, createFundraiser, recordDonation, changeToYen };
};

describe("a change of the community's currency", () => {
  it('does not apply to a fundraiser with donations', async () => {
    const { fundedEvent, recordDonation, changeToYen } = await createFundedEvent();
    await changeToYen();
    expect(await recordDonation(fundedEvent, 0.25)).toMatchObject({
      currency: 'GBP',
      raised_amount: 12.75,
    });
  });

  it('applies to a fundraiser without donations', async () => {
    const { createFundraiser, recordDonation, changeToYen } = await createFundedEvent();
    const unfundedEvent = await createFundraiser();
    await changeToYen();
    expect(await recordDonation(unfundedEvent, 900)).toMatchObject({ currency: 'JPY' });
  });

  it('keeps the currencies apart in the impact report', async () => {
    const { admin, params, createFundraiser, recordDonation, changeToYen } =
      await createFundedEvent();
    await changeToYen();
    await recordDonation(await createFundraiser(), 900);

    expect(await admin.call(impactRoutes.getImpactReport, { params, query: {} })).toMatchObject({
      currency: 'JPY',
      raised_amount: 900,
      other_currency_totals: [{ currency: 'GBP', raised_amount: 12.5 }],
    });
  });
});

it("the migration gives an existing donation its community's currency", async () => {
  const { fundedEvent } = await createFundedEvent();
  await server.runSql(`
    ALTER TABLE donations DROP currency;
    DELETE FROM migrations WHERE name LIKE 'DonationCurrency%'`);

  await server.services.db.dataSource.runMigrations();

  const rows = await server.runSql('SELECT currency FROM donations WHERE event_id = $1', [
    fundedEvent.id,
  ]);
  expect(rows).toEqual([{ currency: 'GBP' }]);
});
