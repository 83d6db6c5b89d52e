export const LEGAL_PAGES = ['about', 'privacy', 'terms'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

/** The sections of each page in reading order, as keys under `legal.sections`. */
export const LEGAL_SECTIONS = {
  about: ['timeBank', 'exchange', 'classes', 'community'],
  privacy: ['stored', 'visibility', 'device', 'mail', 'thirdParties', 'retention', 'choices'],
  terms: ['account', 'hours', 'safety', 'conduct', 'content', 'fundraisers', 'ending'],
} as const;
