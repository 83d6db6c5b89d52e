export const navigation = {
  back: 'Back',
  mainMenu: 'Main menu',
  skipToContent: 'Skip to content',
  pageTitle: '{{title}} · Hourkin',
  tabs: {
    feed: 'Feed',
    requests: 'Requests',
    offers: 'Offers',
    events: 'Events',
    profile: 'Profile',
  },
  tabWithCount_one: '{{label}}, {{count}} needs you',
  tabWithCount_other: '{{label}}, {{count}} need you',
  showMore: 'Show more',
  goHome: 'Go to the start',
  notFound: {
    title: 'Page not found',
    heading: 'There is nothing at this address',
    message: 'The link may be old or mistyped. Check it, or carry on from the start.',
  },
} as const;
