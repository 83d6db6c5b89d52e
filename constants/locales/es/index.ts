import { sharedSpanish } from '@hourkin/domain/locales/es/index';
import type { Translation } from '@hourkin/domain/locales/translation';
import type { english } from '../en';
import { admin } from './admin';
import { api } from './api';
import { auth } from './auth';
import { calendar } from './calendar';
import { committees } from './committees';
import { communities } from './communities';
import { events } from './events';
import { feed } from './feed';
import { form } from './form';
import { impact } from './impact';
import { legal } from './legal';
import { media } from './media';
import { messages } from './messages';
import { moderation } from './moderation';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { offers } from './offers';
import { profile } from './profile';
import { requests } from './requests';
import { settings } from './settings';
import { ui } from './ui';

export const spanish: Translation<typeof english> = {
  ...sharedSpanish,
  admin,
  api,
  auth,
  calendar,
  committees,
  communities,
  events,
  feed,
  form,
  impact,
  legal,
  media,
  messages,
  moderation,
  navigation,
  notifications,
  offers,
  profile,
  requests,
  settings,
  ui,
};
