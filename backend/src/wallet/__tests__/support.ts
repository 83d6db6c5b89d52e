import { memberRoutes } from '@hourkin/domain/api/members';
import { offerRoutes } from '@hourkin/domain/api/offers';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { createHeldClass } from '../../../../dev/classes';
import { createExchangeFixture } from '../../requests/__tests__/support';

export * from '../../../../dev/classes';
export * from '../../../../dev/exchanges';

/** An exchange fixture with readers for a member's own wallet and profile. */
export const createWalletFixture = async (server) => {
  const fixture = await createExchangeFixture(server);
  const { params } = fixture;
  return {
    ...fixture,
    getWallet: (member) => member.call(walletRoutes.getWallet, { params }),
    getProfile: (member) =>
      member.call(memberRoutes.getMember, { params: { ...params, user_id: member.id } }),
  };
};

export const reviewClass = (attendee, offer) =>
  attendee.call(offerRoutes.reviewOffer, { params: { id: offer.id }, body: { stars: 5 } });

export const createSettledClass = async (options) =>
  reviewClass(options.participants[0], await createHeldClass(options));
