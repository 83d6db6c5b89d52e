export const moderation = {
  reasons: {
    abuse: 'Unkind or offensive',
    safety: 'A worry about safety',
    spam: 'Advertising or a scam',
    privacy: 'Shares private information',
    other: 'Something else',
  },
  report: {
    title: {
      post: 'Report this post',
      reply: 'Report this reply',
      request: 'Report this request',
      review: 'Report this review',
      member: 'Report this member',
    },
    reason: 'What is wrong?',
    note: 'What should the admins know?',
    privacy:
      'Only this community’s admins see your report and your name. If someone is in danger, call the emergency services first.',
    send: 'Send report',
    sent: 'Thank you. The admins have your report.',
  },
  block: {
    title: 'Block {{name}}?',
    message:
      'You will no longer see their posts or replies, and they cannot accept your requests, message you or mention you. They are not told.',
    reviewNote: 'A review that is due between you can still be written, so no hours are lost.',
    confirm: 'Block',
    done: '{{name}} is blocked.',
  },
  unblock: {
    title: 'Unblock {{name}}?',
    message:
      'You will see their posts and replies again, and they can accept your requests, message you and mention you.',
    confirm: 'Unblock',
    done: '{{name}} is no longer blocked.',
  },
} as const;
