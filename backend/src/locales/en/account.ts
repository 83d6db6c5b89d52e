export const account = {
  errors: {
    account_email_taken: 'Another account already uses this address.',
    account_email_unchanged: 'This is already your address.',
  },
  device: {
    browser: '{{browser}} on {{system}}',
    app: 'Hourkin app on {{system}}',
    unknown: 'Unknown device',
  },
} as const;
