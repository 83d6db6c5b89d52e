import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedPosts } from '@/hooks/feed/useQueuedPosts';
import { useSubmitPost } from '@/hooks/feed/useSubmitPost';
import { saveQueuedPost, type QueuedPost } from '@/lib/feed/outbox';
import type { PostDraft } from '@/lib/feed/postDraft';
import { PostComposer } from './PostComposer';

interface EditQueuedPostScreenProps {
  postId: string;
}

/** Edits a paused post in the outbox itself. It stays paused until it is submitted again. */
export const EditQueuedPostScreen = ({ postId }: EditQueuedPostScreenProps) => {
  const { t } = useTranslation();
  const submitPost = useSubmitPost();
  const queuedPosts = useQueuedPosts();
  const [post] = useState(queuedPosts.find(({ id }) => id === postId));
  if (post?.status !== 'paused') return <Redirect href="/feed" />;

  const applyDraft = (draft: PostDraft): QueuedPost => ({ ...post, draft, is_edited: true });

  return (
    <PostComposer
      title={t('feed.menu.edit')}
      initialDraft={post.draft}
      onChange={(draft) => void saveQueuedPost(applyDraft(draft))}
      onSubmit={(draft) => submitPost(applyDraft(draft))}
    />
  );
};
