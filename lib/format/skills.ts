import { SKILLS, type Skill, type SkillLevel } from '@hourkin/domain/skills';
import type { TFunction } from 'i18next';
import { getFormatLocale, i18n } from '@/lib/i18n';

/** `Practised in arts`. The skill `other` is not named. */
export const formatSkillLevel = (level: SkillLevel, skill: Skill): string => {
  const levelName = i18n.t(`skillLevels.${level}`);
  if (skill === 'other') return levelName;
  const skillName = i18n.t(`skills.${skill}`).toLocaleLowerCase(getFormatLocale());
  return i18n.t('profile.skills.levelInSkill', { level: levelName, skill: skillName });
};

export const listSkillOptions = (t: TFunction) =>
  SKILLS.map((skill) => ({ value: skill, label: t(`skills.${skill}`) }));
