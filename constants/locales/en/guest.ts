import { sharedEnglish } from '@hourkin/domain/locales/en/index';
import { api } from './api';
import { auth } from './auth';
import { communities } from './communities';
import { form } from './form';
import { legal } from './legal';
import { navigation } from './navigation';
import { settings } from './settings';
import { ui } from './ui';

/** The sections that screens without a session use. */
export const guestEnglish = {
  ...sharedEnglish,
  api,
  auth,
  communities,
  form,
  legal,
  navigation,
  settings,
  ui,
} as const;
