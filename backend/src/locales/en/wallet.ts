export const wallet = {
  pdf: {
    period: '{{from}} to {{to}}',
    openPeriod: 'All records up to {{to}}',
    issued: 'Made with Hourkin on {{date}}',
    page: 'Page {{page, number}} of {{pageCount, number}}',
    byCategory: 'Hours by category',
  },
  statement: {
    title: 'Statement of volunteer hours',
    introduction:
      '{{name}} gave this time as a volunteer with {{community}}, a community time bank. Hours are recorded only after the work has been reviewed. They are clock hours, after any corrections: a class counts once, however many people attended.',
    hoursGiven: 'Hours given',
    days: 'Days of volunteering',
    categories: 'Kinds of work',
    byDay: 'Day by day',
    date: 'Date',
    category: 'Category',
    activity: 'Activity',
    hours: 'Hours',
    activities: { request: 'Helped a member', class: 'Taught a class' },
    total: 'Total hours',
    confirmation: 'Confirmation',
    confirmationText:
      'I confirm that the records of {{community}} show {{hours}} hours given by {{name}} in this period.',
    signature: 'Coordinator’s signature',
    signatoryName: 'Coordinator’s name',
  },
} as const;
