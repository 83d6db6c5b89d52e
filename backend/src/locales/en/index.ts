import { sharedEnglish } from '@hourkin/domain/locales/en/index';
import { account } from './account';
import { admin } from './admin';
import { auth } from './auth';
import { committees } from './committees';
import { communities } from './communities';
import { events } from './events';
import { http } from './http';
import { impact } from './impact';
import { media } from './media';
import { members } from './members';
import { messages } from './messages';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { offers } from './offers';
import { posts } from './posts';
import { requests } from './requests';
import { wallet } from './wallet';

export const english = {
  ...sharedEnglish,
  account,
  admin,
  auth,
  committees,
  communities,
  events,
  http,
  impact,
  media,
  members,
  messages,
  moderation,
  notifications,
  offers,
  posts,
  requests,
  wallet,
  errors: {
    ...account.errors,
    ...admin.errors,
    ...auth.errors,
    ...committees.errors,
    ...communities.errors,
    ...events.errors,
    ...http.errors,
    ...impact.errors,
    ...media.errors,
    ...members.errors,
    ...messages.errors,
    ...moderation.errors,
    ...notifications.errors,
    ...offers.errors,
    ...posts.errors,
    ...requests.errors,
    ...wallet.errors,
  },
} as const;
