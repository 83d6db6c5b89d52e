/** The sections of each page in reading order, as keys under `legal.sections`. */
export const LEGAL_SECTIONS = {
  about: ['timeBank', 'exchange', 'classes', 'community'],
  privacy: ['stored', 'visibility', 'device', 'mail', 'thirdParties', 'retention', 'choices'],
  terms: ['account', 'hours', 'safety', 'conduct', 'content', 'fundraisers', 'ending'],
} as const;

export type LegalPage = keyof typeof LEGAL_SECTIONS;
