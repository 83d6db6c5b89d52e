import { postRoutes } from '@hourkin/domain/api/posts';
import type { PostType } from '@hourkin/domain/posts';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export interface PostFilter {
  type?: Exclude<PostType, 'message'>;
  committee_id?: string;
}

export const usePostList = (filter: PostFilter) => {
  const { id } = useCurrentCommunity();
  return usePagedQuery(postRoutes.listPosts, { params: { id }, query: filter });
};

export const usePinnedPosts = () => {
  const { id } = useCurrentCommunity();
  return usePagedQuery(postRoutes.listPinnedPosts, { params: { id } });
};

export const useHiddenPosts = () => {
  const { id } = useCurrentCommunity();
  return usePagedQuery(postRoutes.listHiddenPosts, { params: { id } });
};
