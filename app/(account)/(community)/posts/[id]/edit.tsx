import { Redirect, useLocalSearchParams } from 'expo-router';
import { EditPostScreen } from '@/components/feed/EditPostScreen';
import { PostLoader } from '@/components/feed/PostLoader';
import { useCurrentUser } from '@/contexts/AccountContext';

const EditPostRoute = () => {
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
