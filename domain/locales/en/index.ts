import { badges, skillLevels, skills } from './skills';
import { validation } from './validation';

/** Text that the app and the server both use. */
export const sharedEnglish = {
  badges,
  formerMember: 'Former member',
  skills,
  skillLevels,
  validation,
} as const;
