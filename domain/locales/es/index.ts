import type { sharedEnglish } from '../en';
import type { Translation } from '../translation';
import { badges, skillLevels, skills } from './skills';
import { validation } from './validation';

export const sharedSpanish: Translation<typeof sharedEnglish> = {
  badges,
  formerMember: 'Exmiembro',
  skills,
  skillLevels,
  validation,
};
