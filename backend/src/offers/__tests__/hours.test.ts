import { memberRoutes } from '@hourkin/domain/api/members';
import { offerRoutes } from '@hourkin/domain/api/offers';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { describe, expect, it } from 'vitest';
import { createHeldClass } from '../../../../dev/classes';
import { startTestServer } from '../../__tests__/support/testServer';
import { createClassCommunity } from './support';

const server = await startTestServer();

/** Tom has taught Walter and Priya for five hours. */
const holdFiveHourClass = async () => {
  const classCommunity = await createClassCommunity(server);
  const offer = await createHeldClass({ ...classCommunity.options, fields: { minutes: 300 } });
  return { ...classCommunity, offer };
};

describe('a held class without a review', async () => {
  const { params, tom, walter } = await holdFiveHourClass();

  it('is pending for the teacher, once for each attendee', async () => {
    const wallet = await tom.call(walletRoutes.getWallet, { params });
    expect(wallet).toMatchObject({ balance_minutes: 0, pending_minutes: 600 });
  });

  it('is pending for an attendee', async () => {
    const wallet = await walter.call(walletRoutes.getWallet, { params });
    expect(wallet).toMatchObject({ balance_minutes: 0, pending_minutes: -300 });
  });

  it('earns no badge or skill', async () => {
    const profile = await tom.call(memberRoutes.getMember, {
      params: { ...params, user_id: tom.id },
    });
    expect(profile).toMatchObject({ badges: [], skills: [] });
  });

  it('is not on the statement', async () => {
    const statement = await tom.call(walletRoutes.getStatementSummary, { params });
    expect(statement.clock_minutes).toBe(0);
  });
});

describe('a settled class', async () => {
  const { params, offer, tom, walter, priya } = await holdFiveHourClass();
  await priya.call(offerRoutes.reviewOffer, { params: { id: offer.id }, body: { stars: 4 } });
  const profile = await tom.call(memberRoutes.getMember, {
    params: { ...params, user_id: tom.id },
  });

  it('is in the teacher’s balance', async () => {
    const wallet = await tom.call(walletRoutes.getWallet, { params });
    expect(wallet).toMatchObject({ balance_minutes: 600, given_minutes: 600, pending_minutes: 0 });
  });

  it('is in the ledger of an attendee who has not reviewed', async () => {
    const { items } = await walter.call(walletRoutes.listLedgerEntries, { params });
    expect(items).toMatchObject([{ reason: 'class_attended', minutes: -300, ref_id: offer.id }]);
  });

  it('counts its credited hours toward badges', () => {
    expect(profile.badges.map((badge) => badge.code).sort()).toEqual(['first_class', 'hours_10']);
  });

  it('counts its clock hours toward the skill', () => {
    expect(profile.skills).toMatchObject([{ skill: 'arts', minutes: 300, level: 'practised' }]);
  });

  it('puts its clock hours on the statement', async () => {
    const statement = await tom.call(walletRoutes.getStatementSummary, { params });
    expect(statement.categories).toEqual([{ skill: 'arts', clock_minutes: 300 }]);
  });
});
