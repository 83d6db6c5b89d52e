export const skills = {
  transport: 'Transport',
  gardening: 'Gardening',
  repairs: 'Repairs',
  household: 'Household',
  cooking: 'Cooking',
  errands: 'Errands',
  companionship: 'Companionship',
  childcare: 'Childcare',
  pets: 'Pets',
  technology: 'Technology',
  tutoring: 'Tutoring',
  languages: 'Languages',
  arts: 'Arts',
  wellbeing: 'Wellbeing',
  paperwork: 'Paperwork',
  events: 'Events',
  other: 'Other',
} as const;

export const skillLevels = {
  beginner: 'Beginner',
  practised: 'Practised',
  skilled: 'Skilled',
  mentor: 'Mentor',
} as const;

export const badges = {
  first_help: 'First help',
  hours_10: '10 hours',
  hours_50: '50 hours',
  hours_100: '100 hours',
  first_class: 'First class',
  five_stars: 'Five stars',
} as const;
