/** Request categories and class skills share this list. */
export const SKILLS = [
  'transport',
  'gardening',
  'repairs',
  'household',
  'cooking',
  'errands',
  'companionship',
  'childcare',
  'pets',
  'technology',
  'tutoring',
  'languages',
  'arts',
  'wellbeing',
  'paperwork',
  'events',
  'other',
] as const;
export type Skill = (typeof SKILLS)[number];

export const SKILL_LEVELS = ['beginner', 'practised', 'skilled', 'mentor'] as const;
export type SkillLevel = (typeof SKILL_LEVELS)[number];

/** Clock minutes at which each level starts (inclusive). */
const SKILL_LEVEL_THRESHOLD_MINUTES: Record<SkillLevel, number> = {
  beginner: 0,
  practised: 5 * 60,
  skilled: 20 * 60,
  mentor: 50 * 60,
};

export const getSkillLevel = (clockMinutes: number): SkillLevel =>
  SKILL_LEVELS.findLast((level) => clockMinutes >= SKILL_LEVEL_THRESHOLD_MINUTES[level]) ??
  'beginner';

/** The level after the one that `clockMinutes` earns, or null at the highest level. */
export const getNextSkillLevel = (clockMinutes: number) => {
  const level = SKILL_LEVELS.find((name) => clockMinutes < SKILL_LEVEL_THRESHOLD_MINUTES[name]);
  if (!level) return null;
  const thresholdMinutes = SKILL_LEVEL_THRESHOLD_MINUTES[level];
  return {
    level,
    remainingMinutes: thresholdMinutes - clockMinutes,
    progress: clockMinutes / thresholdMinutes,
  };
};
