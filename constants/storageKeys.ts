/** Keys of on-device storage. Drafts hold user data: a new draft version needs a migration. */
export const STORAGE_KEYS = {
  token: 'hourkin.token',
  selectedCommunity: 'hourkin.community',
  cache: 'hourkin.cache.v1',
  balanceSnapshots: 'hourkin.balances.v1',
  calendar: 'hourkin.calendar',
  language: 'hourkin.language',
  preferences: 'hourkin.preferences',
  draftPrefix: 'hourkin.draft.v1.',
} as const;
