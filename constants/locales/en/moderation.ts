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
  blocked: {
    title: 'Blocked members',
    hint: 'A block applies in every community that you share. They are never told.',
    since: 'Blocked on {{date}}',
    unblockLabel: 'Unblock {{name}}',
    emptyTitle: 'You have not blocked anyone',
    emptyMessage: 'If someone bothers you, open their profile and choose Block.',
  },
  leave: {
    title: 'Leave {{name}}?',
    message: 'You can come back at any time with the joining code. Anyone affected will be told.',
    confirm: 'Leave community',
    cancel: 'Stay',
    done: 'You have left {{name}}.',
  },
  close: {
    title: 'Leave and close {{name}}?',
    message:
      'You are its only member, so leaving closes it for good. The joining code stops working, and nobody can open its posts or hours again.',
    confirm: 'Leave and close',
    done: '{{name}} is closed.',
  },
  lastAdmin: {
    title: 'Name another admin first',
    message:
      'You are the only admin, and a community always needs one. Make another member an admin, then come back here.',
    confirm: 'Choose a member',
  },
  exit: {
    cancelled_requests_one: '{{count}} request for help will be cancelled.',
    cancelled_requests_other: '{{count}} requests for help will be cancelled.',
    reopened_requests_one: '{{count}} accepted request will need a new volunteer.',
    reopened_requests_other: '{{count}} accepted requests will need new volunteers.',
    cancelled_classes_one: '{{count}} class on offer will be cancelled.',
    cancelled_classes_other: '{{count}} classes on offer will be cancelled.',
    seats_one: '{{count}} seat in a class will be freed.',
    seats_other: '{{count}} seats in classes will be freed.',
    rsvps_one: '{{count}} RSVP will be taken back.',
    rsvps_other: '{{count}} RSVPs will be taken back.',
    committees_one: '{{count}} committee place will be freed.',
    committees_other: '{{count}} committee places will be freed.',
    due_reviews_one: '{{count}} unwritten review will be left for an admin to enter.',
    due_reviews_other: '{{count}} unwritten reviews will be left for an admin to enter.',
    none: 'No requests, classes or events are affected.',
    balance: 'The balance of {{hours}} will be kept.',
    nextOwner: '{{name}} will become the owner.',
  },
} as const;
