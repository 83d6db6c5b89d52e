export const moderation = {
  errors: {
    report_own: 'You cannot report yourself or something you wrote.',
    block_self: 'You cannot block yourself.',
  },
} as const;
