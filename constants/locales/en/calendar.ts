export const calendar = {
  actions: {
    add: 'Add to calendar',
    added: 'In your calendar',
    update: 'Update calendar',
    remove: 'Remove from calendar',
  },
  outcomes: {
    added: 'Added to your calendar.',
    unchanged: 'This is already in your calendar.',
    updated: 'Your calendar is up to date.',
    removed: 'Removed from your calendar.',
    downloaded: 'Open the downloaded file to put this in your calendar.',
  },
  fallback: {
    denied: {
      title: 'Calendar access is off.',
      message: 'Open the calendar file (.ics) instead, or tap here to allow access in Settings.',
    },
    noCalendar: {
      title: 'This device has no calendar that Hourkin can add to.',
      message: 'Open the calendar file (.ics) instead.',
    },
    failed: {
      title: 'Your calendar did not accept this.',
      message: 'Open the calendar file (.ics) instead.',
    },
  },
  month: {
    previous: 'Previous month',
    next: 'Next month',
    current: 'This month',
    day_zero: '{{date}}, no events',
    day_one: '{{date}}, {{count}} event',
    day_other: '{{date}}, {{count}} events',
  },
} as const;
