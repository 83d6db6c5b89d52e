import { communityRoutes, type Community } from '@hourkin/domain/api/communities';
import { buildRouteUrl } from '@hourkin/domain/api/route';
import * as v from 'valibot';
import { removeCopies, resetCache, storeEntry, useCacheStore } from './cache';
import { selectCommunity, useSessionStore } from './session';

const { getCommunity } = communityRoutes;

/** Matches `/requests/<id>` in the URL of a nested list such as `/requests/<id>/messages`. */
const PARENT_URL_PATTERN = /^.*?\/[\da-f-]{36}(?=\/)/;

/** Selects `community` and caches it, which also clears a 404 from an earlier membership. */
export const activateCommunity = (community: Community): void => {
  const url = buildRouteUrl(getCommunity, { params: { id: community.id } });
  storeEntry(url, getCommunity.resource, community);
  selectCommunity(community.id);
  useSessionStore.setState({ lostCommunityName: null });
};

/** Removes a community's cached data and its selection after the membership has ended. */
export const evictCommunity = (communityId: string): void => {
  const CommunityResourceSchema = v.object({ community_id: v.literal(communityId) });
  const otherEntries = Object.entries(useCacheStore.getState().entries).filter(
    ([url, { data }]) => !url.includes(communityId) && !v.is(CommunityResourceSchema, data),
  );
  // A nested list does not name its community, so it is kept only with its parent resource.
  const otherUrls = new Set(otherEntries.map(([url]) => url));
  const remainingEntries = otherEntries.filter(([url]) =>
    otherUrls.has(PARENT_URL_PATTERN.exec(url)?.[0] ?? url),
  );
  resetCache(Object.fromEntries(remainingEntries));
  removeCopies(getCommunity.resource, communityId);
  if (useSessionStore.getState().selectedCommunityId === communityId) selectCommunity(null);
};
