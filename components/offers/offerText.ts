import type { Offer } from '@hourkin/domain/api/offers';
import { getFormatLocale, i18n } from '@/lib/i18n';

/** `Practised in arts`. */
export const formatTeacherLevel = ({ teacher_level, skill }: Offer): string => {
  const level = i18n.t(`skillLevels.${teacher_level}`);
  if (skill === 'other') return level;
  const skillName = i18n.t(`skills.${skill}`).toLocaleLowerCase(getFormatLocale());
  return i18n.t('offers.teacherLevel', { level, skill: skillName });
};

/** `3 seats left` or `Full`. */
export const formatSeatsLeft = ({ seats_left }: Offer): string =>
  seats_left > 0 ? i18n.t('offers.seatsLeft', { count: seats_left }) : i18n.t('offers.full');
