import { accountHandlers } from './account/routes';
import { adminHandlers } from './admin/routes';
import { authHandlers } from './auth/routes';
import { committeeHandlers } from './committees/routes';
import { communityHandlers } from './communities/routes';
import { eventHandlers } from './events/routes';
import { impactHandlers } from './impact/routes';
import { mediaHandlers } from './media/routes';
import { memberHandlers } from './members/routes';
import { membershipHandlers } from './memberships/routes';
import { messageHandlers } from './messages/routes';
import { moderationHandlers } from './moderation/routes';
import { notificationHandlers } from './notifications/routes';
import { offerHandlers } from './offers/routes';
import { postHandlers } from './posts/routes';
import { requestHandlers } from './requests/routes';
import { systemHandlers } from './system/routes';
import { walletHandlers } from './wallet/routes';
import { liveHandlers } from './live/routes';

export const allHandlers = [
  ...accountHandlers,
  ...adminHandlers,
  ...authHandlers,
  ...committeeHandlers,
  ...communityHandlers,
  ...eventHandlers,
  ...impactHandlers,
  ...mediaHandlers,
  ...memberHandlers,
  ...membershipHandlers,
  ...messageHandlers,
  ...moderationHandlers,
  ...notificationHandlers,
  ...offerHandlers,
  ...postHandlers,
  ...requestHandlers,
  ...systemHandlers,
  ...walletHandlers,
  ...liveHandlers,
];
