import { MemberProfileSchema, memberRoutes, type MemberProfile } from '@hourkin/domain/api/members';
import { buildRouteUrl } from '@hourkin/domain/api/route';
import * as v from 'valibot';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQuery } from '@/hooks/useQuery';
import type { QueryState } from '@/lib/api/queryState';
import { isPage, useCacheStore } from '@/lib/stores/cache';

type MemberFilter = Pick<
  v.InferInput<typeof memberRoutes.listMembers.query>,
  'skill' | 'role' | 'status'
>;

/** The members who match `searchText`, which is debounced. `status` defaults to `active`. */
export const useMemberSearch = (searchText: string, filter: MemberFilter = {}) => {
  const { id } = useCurrentCommunity();
  const search = useDebouncedValue(searchText.trim());
  return usePagedQuery(memberRoutes.listMembers, { params: { id }, query: { ...filter, search } });
};

/** Until the profile has loaded, returns its copy from a cached list of this community's members. */
export const useMemberProfile = (userId: string): QueryState<MemberProfile> => {
  const { id } = useCurrentCommunity();
  const query = useQuery(memberRoutes.getMember, { params: { id, user_id: userId } });
  const listUrl = buildRouteUrl(memberRoutes.listMembers, { params: { id } });
  const listedCopy = useCacheStore(({ entries }) =>
    Object.entries(entries)
      .flatMap(([url, { data }]) => (url.startsWith(listUrl) && isPage(data) ? data.items : []))
      .find((item) => item.id === userId),
  );
  if (query.data || !v.is(MemberProfileSchema, listedCopy)) return query;
  return { ...query, data: listedCopy };
};

export const useMemberReviews = (userId: string) => {
  const { id } = useCurrentCommunity();
  return usePagedQuery(memberRoutes.listMemberReviews, { params: { id, user_id: userId } });
};
