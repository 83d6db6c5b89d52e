import { postRoutes, type Post } from '@hourkin/domain/api/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceLoader } from '@/components/navigation/ResourceLoader';
import { useQuery } from '@/hooks/useQuery';

interface PostLoaderProps {
  postId: string;
  children: (post: Post, refetch: () => Promise<void>) => ReactNode;
}

export const PostLoader = ({ postId, children }: PostLoaderProps) => {
  const { t } = useTranslation();
  const query = useQuery(postRoutes.getPost, { params: { id: postId } });

  return (
    <ResourceLoader query={query} title={t('feed.post.title')} fallbackHref="/feed">
      {(post) => children(post, query.refetch)}
    </ResourceLoader>
  );
};
