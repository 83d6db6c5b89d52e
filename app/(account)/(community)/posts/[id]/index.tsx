import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const PostRoute = () => {
  const { PostLoader, PostScreen } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PostLoader postId={id}>
      {(post, refetch) => <PostScreen post={post} refetchPost={refetch} />}
    </PostLoader>
  );
};

export default PostRoute;
