export const moderation = {
  errors: {
    report_own: 'You cannot report yourself or something you wrote.',
    report_subject_not_removable: 'Only a review’s comment or a request can be removed this way.',
    block_self: 'You cannot block yourself.',
  },
} as const;
