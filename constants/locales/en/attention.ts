export const attention = {
  title: 'Needs attention',
  summary_one: 'thing to look at',
  summary_other: 'things to look at',
  summaryEmpty: 'Nothing is waiting for you.',
  countAtLimit: '{{limit}}+',
  statusFilter: 'Which items to show',
  open: {
    label: 'To do',
    emptyTitle: 'All is well',
    emptyMessage:
      'Reports, requests with no volunteer and hours that are stuck will show here, so nobody is forgotten.',
    toggle: 'Dismiss',
    toggleLabel: 'Dismiss: {{title}}',
    toggled: 'Dismissed. You can still find it under Dismissed.',
  },
  dismissed: {
    label: 'Dismissed',
    emptyTitle: 'Nothing is dismissed',
    emptyMessage: 'What an admin dismisses stays here, in case you want it back.',
    toggle: 'Put back',
    toggleLabel: 'Put back: {{title}}',
    toggled: 'It is back on the list.',
  },
  kinds: {
    report: {
      label: 'Reports',
      hint: 'A member asked the admins to take a look.',
      first: 'Start with a member’s report.',
    },
    request_unfilled: {
      label: 'No volunteer yet',
      hint: 'The date is close, or has just passed. Who could help?',
      first: 'Someone still needs a volunteer.',
    },
    review_missing: {
      label: 'Missing reviews',
      hint: 'Hours are waiting. Ask how it went, and you can enter the review for them.',
      first: 'Hours are waiting for a review.',
    },
    request_overdue: {
      label: 'Overdue',
      hint: 'The date has passed and the work is not marked complete.',
      first: 'Some help is overdue.',
    },
    hours_disputed: {
      label: 'Hours that differ',
      hint: 'Less than half of the logged hours were confirmed. A word with both may help.',
      first: 'Two members disagree about hours.',
    },
    work_cancelled: {
      label: 'Cancelled after starting',
      hint: 'The volunteer may have given time that was never credited.',
      first: 'Work was cancelled after it began.',
    },
    event_proposed: {
      label: 'Event proposals',
      hint: 'A member is waiting to hear whether their event can go ahead.',
      first: 'An event has been proposed.',
    },
    newcomer_inactive: {
      label: 'Not started yet',
      hint: 'A month in and no exchange. Being asked for a small favour often breaks the ice.',
      first: 'A newcomer could use a welcome.',
    },
  },
  details: {
    report: 'About {{member}}. Reported by {{other}} on {{date}}.',
    request_unfilled: 'Asked by {{member}}, for {{date}}.',
    requester_review_missing:
      '{{other}} logged {{logged}} on {{date}}. {{member}} has not reviewed.',
    volunteer_review_missing:
      '{{other}} logged {{logged}} for {{member}} on {{date}}, and has not reviewed.',
    both_reviews_missing:
      '{{other}} logged {{logged}} for {{member}} on {{date}}. Neither has reviewed.',
    attendee_review_missing: '{{member}} held this class on {{date}}. Nobody has reviewed it.',
    request_overdue: '{{other}} was due to help {{member}} on {{date}}.',
    hours_disputed: '{{other}} logged {{logged}}. {{member}} confirmed {{confirmed}}.',
    work_cancelled: '{{other}} had started helping {{member}}. It was cancelled on {{date}}.',
    event_proposed: '{{member}} proposes this for {{date}}.',
    newcomer_inactive: 'Joined on {{date}}, and has not given or received help yet.',
  },
  actions: {
    report: 'Read the report',
    request_unfilled: 'Open the request',
    event_proposed: 'Publish or decline',
    enterReview: 'Enter the review',
    contact: 'Contact {{name}}',
    ask: 'Ask {{name}} for help',
  },
  ownExchange: 'You took part in this, so only another admin can enter the review.',
} as const;
