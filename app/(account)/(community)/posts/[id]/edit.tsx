import { Redirect, useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';
import { useCurrentUser } from '@/contexts/AccountContext';

const EditPostRoute = () => {
  const { EditPostScreen, PostLoader } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  return (
    <PostLoader postId={id}>
      {(post) =>
        post.author_id === user.id ? (
          <EditPostScreen post={post} />
        ) : (
          <Redirect href={`/posts/${id}`} />
        )
      }
    </PostLoader>
  );
};

export default EditPostRoute;
