import { accountRoutes } from './account';
import { adminRoutes } from './admin';
import { authRoutes } from './auth';
import { committeeRoutes } from './committees';
import { communityRoutes } from './communities';
import { eventRoutes } from './events';
import { impactRoutes } from './impact';
import { mediaRoutes } from './media';
import { memberRoutes } from './members';
import { membershipRoutes } from './memberships';
import { messageRoutes } from './messages';
import { moderationRoutes } from './moderation';
import { notificationRoutes } from './notifications';
import { offerRoutes } from './offers';
import { postRoutes } from './posts';
import { requestRoutes } from './requests';
import { systemRoutes } from './system';
import { walletRoutes } from './wallet';
import type { Route } from './route';

/** Every declared route, by OpenAPI tag and operation id. */
export const routeGroups: Record<string, Record<string, Route>> = {
  account: accountRoutes,
  admin: adminRoutes,
  auth: authRoutes,
  committees: committeeRoutes,
  communities: communityRoutes,
  events: eventRoutes,
  impact: impactRoutes,
  media: mediaRoutes,
  members: memberRoutes,
  memberships: membershipRoutes,
  messages: messageRoutes,
  moderation: moderationRoutes,
  notifications: notificationRoutes,
  offers: offerRoutes,
  posts: postRoutes,
  requests: requestRoutes,
  system: systemRoutes,
  wallet: walletRoutes,
};

export const allRoutes: Route[] = Object.values(routeGroups).flatMap((group) =>
  Object.values(group),
);
