/** The wording that the impact screen and its PDF have in common. */
export const sharedImpact = {
  title: 'Impact report',
  byMonth: 'Hours by month',
  figures: {
    hours: 'Hours given',
    exchanges: 'One-to-one exchanges',
    classes: 'Classes held',
    givers: 'People who gave',
    receivers: 'People who received',
    activeMembers: 'Active members',
    newMembers: 'New members',
    requests: 'Requests posted',
    filledShare: 'Requests filled',
    usualWait: 'Usual wait for a volunteer',
    moneyRaised: 'Money raised',
  },
  wait: {
    minutes_zero: 'Under 1 min',
    minutes_one: '{{count, number}} min',
    minutes_other: '{{count, number}} min',
    hours_one: '{{count, number}} hour',
    hours_other: '{{count, number}} hours',
    days_one: '{{count, number}} day',
    days_other: '{{count, number}} days',
  },
  method: {
    title: 'How this is counted',
    hours:
      'Hours are clock hours, counted on the day of the work once it has been reviewed, and after any corrections. A two-hour class is two hours, however many people came.',
    members: 'An active member gave or received time in these dates.',
    requests:
      'A request is filled when it has a volunteer; a cancelled one counts as not filled. The usual wait is the middle value (median) from posting to acceptance.',
    money: 'Money raised is what was recorded for fundraisers in these dates.',
  },
} as const;
