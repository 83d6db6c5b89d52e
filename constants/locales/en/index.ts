import { admin } from './admin';
import { calendar } from './calendar';
import { committees } from './committees';
import { events } from './events';
import { feed } from './feed';
import { guestEnglish } from './guest';
import { impact } from './impact';
import { media } from './media';
import { messages } from './messages';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { offers } from './offers';
import { profile } from './profile';
import { requests } from './requests';

export const english = {
  ...guestEnglish,
  admin,
  calendar,
  committees,
  events,
  feed,
  impact,
  media,
  messages,
  moderation,
  notifications,
  offers,
  profile,
  requests,
} as const;
