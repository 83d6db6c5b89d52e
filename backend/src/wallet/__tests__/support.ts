import { adminRoutes } from '@hourkin/domain/api/admin';
import { memberRoutes } from '@hourkin/domain/api/members';
import { offerRoutes } from '@hourkin/domain/api/offers';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { createHeldClass } from '../../../../dev/classes';
import { createExchangeFixture } from '../../requests/__tests__/support';

export * from '../../../../dev/classes';
export * from '../../../../dev/exchanges';

/** An exchange fixture with calls that read a member's totals and correct a credit. */
export const createWalletFixture = async (server) => {
  const fixture = await createExchangeFixture(server);
  const { params, admin } = fixture;
  return {
    ...fixture,
    getWallet: (member) => member.call(walletRoutes.getWallet, { params }),
    getProfile: (member) =>
      member.call(memberRoutes.getMember, { params: { ...params, user_id: member.id } }),
    correctCredit: (subject, minutes) =>
      admin.call(adminRoutes.correctCredit, {
        params: { ...params, exchange_id: subject.id },
        body: { minutes, note: 'Logged by mistake' },
      }),
  };
};

export const reviewClass = (attendee, offer) =>
  attendee.call(offerRoutes.reviewOffer, { params: { id: offer.id }, body: { stars: 5 } });

export const createSettledClass = async (options) =>
  reviewClass(options.participants[0], await createHeldClass(options));
