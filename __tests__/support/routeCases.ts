import { readdirSync } from 'node:fs';
import path from 'node:path';
import { adminRoutes } from '@hourkin/domain/api/admin';
import { committeeRoutes } from '@hourkin/domain/api/committees';
import { eventRoutes } from '@hourkin/domain/api/events';
import { memberRoutes } from '@hourkin/domain/api/members';
import { offerRoutes } from '@hourkin/domain/api/offers';
import { postRoutes } from '@hourkin/domain/api/posts';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { createQueuedPost, saveQueuedPost } from '@/lib/feed/outbox';

/** `(account)/requests/[id]/index.tsx` → `/requests/[id]`. */
const toRoutePattern = (filePath: string): string => {
  const segments = filePath.replace(/\.tsx$/, '').split(path.sep);
  return `/${segments.filter((name) => name !== 'index' && !name.startsWith('(')).join('/')}`;
};

export const listRoutePatterns = (): string[] =>
  readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map(toRoutePattern)
    .sort();

/** Returns a function that finds the id of the first item of a list that contains `text`. */
const createIdLookup =
  (route, text, query = {}) =>
  async (user, community, params = {}) => {
    const { items } = await user.call(route, { params: { id: community.id, ...params }, query });
    const match = items.find((item) => JSON.stringify(item).includes(text));
    if (!match) throw new Error(`${route.path} returned no item that contains "${text}"`);
    return match.id;
  };

const findSamirId = createIdLookup(memberRoutes.listMembers, 'Samir Haddad');
const findPriyaId = createIdLookup(memberRoutes.listMembers, 'Priya Nair');
const findReportId = createIdLookup(adminRoutes.listAttentionItems, 'privacy', { kind: 'report' });
const findCommitteeId = createIdLookup(committeeRoutes.listCommittees, 'Hall committee');
const findEventId = createIdLookup(eventRoutes.listEvents, 'Supper for', { filter: 'upcoming' });
const findOfferId = createIdLookup(offerRoutes.listOffers, 'Guitar for', { filter: 'upcoming' });
const findPostId = createIdLookup(postRoutes.listPosts, 'The twins check');
const findRequestId = createIdLookup(requestRoutes.listRequests, 'a tablet', { filter: 'mine' });

const findExchangeId = async (user, community) =>
  createIdLookup(adminRoutes.listMemberExchanges, 'tea break')(user, community, {
    user_id: await findSamirId(user, community),
  });

const createPausedPost = async (user, community) => {
  const draft = { body: 'Unsent', mentions: [], committee_id: null, subject: {}, attachments: [] };
  const post = createQueuedPost(user.id, community.id, draft);
  await saveQueuedPost({ ...post, status: 'paused' });
  return post.id;
};

/**
 * `account` is the sample member who opens the route: the admin by default, nobody if null.
 * `getParam` returns the value of its dynamic segment, and `text` matches a text or an input's
 * value on its screen. A route without an entry is still rendered, with the defaults.
 */
export const ROUTE_CASES = {
  '/': { redirectPath: '/feed' },
  '/+not-found': { href: '/no-such-screen' },
  '/about': { account: null, text: /hello@hourkin.test/ },
  '/admin': { text: /Riverside Helpers/ },
  '/admin/attention': { text: /Walk Biscuit/ },
  '/admin/details': { text: /Riverside Helpers/ },
  '/admin/exchanges/[id]': { getParam: findExchangeId, text: /tea break/ },
  '/admin/hidden-posts': { text: /DRIVEWAYS/ },
  '/admin/impact': { text: /Gardening/ },
  '/admin/log': { text: /Denise Okafor/ },
  '/admin/members': { text: /Ana Ruiz/ },
  '/admin/members/[id]': { getParam: findSamirId, text: /samir@example.org/ },
  '/admin/members/[id]/exchanges': { getParam: findSamirId, text: /Sort out the garage/ },
  '/admin/reports/[id]': { getParam: findReportId, text: /which house is empty/ },
  '/code': { text: /\/join\// },
  '/committees': { text: /Hall committee/ },
  '/committees/[id]': { getParam: findCommitteeId, text: /Supper for the hall roof/ },
  '/communities': { text: /Riverside Helpers/ },
  '/communities/join': { text: /Joining code/ },
  '/communities/new': { text: /Europe\/London/ },
  '/events': { text: /Supper for the hall roof/ },
  '/events/[id]': { getParam: findEventId, text: /£/ },
  '/events/[id]/edit': { getParam: findEventId, text: /Supper for the hall roof/ },
  '/events/new': { text: /Fundraiser/ },
  '/events/proposals': { text: /Lantern walk/ },
  '/feed': { text: /Chord sheets/ },
  '/forgot-password': { account: null, text: /E-mail/ },
  '/inbox': { account: 'walter', text: /Priya Nair/ },
  '/join/[code]': { getParam: (_user, community) => community.join_code, text: /Mill Lane/ },
  '/magic-link': { account: null, text: /E-mail/ },
  '/members': { text: /Ana Ruiz/ },
  '/members/[id]': { getParam: findPriyaId, text: /Nursing student/ },
  '/members/[id]/reviews': { getParam: findSamirId, text: /We talked more than we sorted/ },
  '/new-password': { text: /denise@example.org/ },
  '/offers': { text: /Tai chi in the park/ },
  '/offers/[id]': { getParam: findOfferId, text: /Walter Hughes/ },
  '/offers/[id]/edit': { account: 'tom', getParam: findOfferId, text: /Guitar for beginners/ },
  '/offers/[id]/messages': { account: 'priya', getParam: findOfferId, text: /Tom/ },
  '/offers/new': { text: /Seats/ },
  '/posts/[id]': { getParam: findPostId, text: /if nobody digs it up/ },
  '/posts/[id]/edit': { account: 'samir', getParam: findPostId, text: /The twins check/ },
  '/posts/new': { text: /Add photos/ },
  '/posts/queued/[id]': { getParam: createPausedPost, text: /Unsent/ },
  '/privacy': { account: null, text: /hello@hourkin.test/ },
  '/profile': { account: 'priya', text: /Gardening/ },
  '/profile/badges': { account: 'priya', text: /Earned/ },
  '/profile/edit': { account: 'priya', text: /Nursing student/ },
  '/profile/ledger': { account: 'samir', text: /Sort out the garage/ },
  '/profile/statement': { account: 'priya', text: /Gardening/ },
  '/requests': { text: /Lift to the eye clinic/ },
  '/requests/[id]': { account: 'mei', getParam: findRequestId, text: /Priya Nair/ },
  '/requests/[id]/edit': { account: 'mei', getParam: findRequestId, text: /Set up a tablet/ },
  '/requests/[id]/messages': { account: 'mei', getParam: findRequestId, text: /Priya Nair/ },
  '/requests/new': { text: /Flexible/ },
  '/settings': { text: /denise@example.org/ },
  '/settings/blocked': { account: 'ana', text: /Unblock/ },
  '/settings/confirm-email': { text: /denise@example.org/ },
  '/settings/delete-account': { text: /Delete/ },
  '/settings/devices': { text: /This device/ },
  '/settings/email': { text: /denise@example.org/ },
  '/settings/notifications': { text: /Messages/ },
  '/settings/password': { text: /denise@example.org/ },
  '/sign-in': { account: null, text: /Password/ },
  '/sign-up': { account: null, text: /Password/ },
  '/terms': { account: null, text: /hello@hourkin.test/ },
};
