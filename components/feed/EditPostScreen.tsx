import { postRoutes, type Post } from '@hourkin/domain/api/posts';
import { useTranslation } from 'react-i18next';
import { usePostDraft } from '@/hooks/feed/usePostDraft';
import { useCloseForm } from '@/hooks/useCloseForm';
import { useCommand } from '@/hooks/useCommand';
import { useGoBack } from '@/hooks/useGoBack';
import { createOfflineError } from '@/lib/api/errors';
import { buildPostContent, createDraftFromPost, type PostDraft } from '@/lib/feed/postDraft';
import { deleteDraftFiles, findStorageKey } from '@/lib/media/draftAttachments';
import { PostComposer } from './PostComposer';

interface EditPostScreenProps {
  post: Post;
}

export const EditPostScreen = ({ post }: EditPostScreenProps) => {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const goBack = useGoBack(`/posts/${post.id}`);
  const updatePost = useCommand(postRoutes.updatePost);
  const { composerKey, composerProps, deleteDraft } = usePostDraft(
    post.id,
    createDraftFromPost(post),
  );

  const handleSubmit = async (draft: PostDraft) => {
    if (!draft.attachments.every(findStorageKey)) throw createOfflineError();
    await updatePost({ params: { id: post.id }, body: buildPostContent(draft) });
    deleteDraft();
    void deleteDraftFiles(draft.attachments);
    closeForm(t('feed.done.edited'), goBack);
  };

  return (
    <PostComposer
      key={composerKey}
      {...composerProps}
      title={t('feed.menu.edit')}
      publishedPost={post}
      onSubmit={handleSubmit}
    />
  );
};
