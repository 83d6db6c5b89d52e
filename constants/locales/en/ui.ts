export const ui = {
  appName: 'Hourkin',
  loading: 'Loading',
  retry: 'Try again',
  hoursUnit: 'h',
  chartBar: '{{label}}: {{value}}',
  firstBadgeFace: '1st',
  stepStates: { done: 'Done', current: 'Now', upcoming: 'Later', cancelled: 'Stopped' },
  error: { title: 'This did not load' },
  offline: {
    title: "You're offline",
    message: 'This needs a connection to load. Check yours and try again.',
    banner: 'No connection. Showing what was saved.',
  },
  stale: { banner: 'Could not update. Showing what was saved.' },
  unavailable: {
    title: 'This is no longer here',
    message: 'It may have been removed, or it may belong to another community.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Hourkin could not show this screen. Your hours are safe. Please try again.',
  },
} as const;
