import { communityRoutes, type Community } from '@hourkin/domain/api/communities';
import { buildRouteUrl } from '@hourkin/domain/api/route';
import * as v from 'valibot';
import { removeCopies, resetCache, storeEntry, useCacheStore } from './cache';
import { selectCommunity, useSessionStore } from './session';

const { getCommunity } = communityRoutes;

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
  const remainingEntries = Object.entries(useCacheStore.getState().entries).filter(
    ([url, { data }]) => !url.includes(communityId) && !v.is(CommunityResourceSchema, data),
  );
  resetCache(Object.fromEntries(remainingEntries));
  removeCopies(getCommunity.resource, communityId);
  if (useSessionStore.getState().selectedCommunityId === communityId) selectCommunity(null);
};
