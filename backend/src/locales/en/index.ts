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
import { messages } from './messages';
import { moderation } from './moderation';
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
  messages,
  moderation,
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
    ...media.errors,
    ...messages.errors,
    ...moderation.errors,
    ...offers.errors,
    ...posts.errors,
    ...requests.errors,
  },
} as const;
