import { useLocalSearchParams } from 'expo-router';
import { PostLoader } from '@/components/feed/PostLoader';
import { PostScreen } from '@/components/feed/PostScreen';

const PostRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PostLoader postId={id}>
      {(post, refetch) => <PostScreen post={post} refetchPost={refetch} />}
    </PostLoader>
  );
};

export default PostRoute;
