import type { PostSubject } from '@hourkin/domain/api/posts';
import type { FileKind } from '@hourkin/domain/media';
import { useTranslation } from 'react-i18next';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { usePostDraft } from '@/hooks/feed/usePostDraft';
import { useSubmitPost } from '@/hooks/feed/useSubmitPost';
import { createQueuedPost } from '@/lib/feed/outbox';
import type { PostDraft } from '@/lib/feed/postDraft';
import { PostComposer } from './PostComposer';

interface NewPostScreenProps {
  subject: PostSubject;
  committeeId?: string;
  initialPicker?: FileKind;
}

export const NewPostScreen = ({ subject, committeeId, initialPicker }: NewPostScreenProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const community = useCurrentCommunity();
  const submitPost = useSubmitPost();

  const draftName = ['new', ...Object.values(subject), committeeId].filter(Boolean).join('.');
  const { composerKey, composerProps, deleteDraft } = usePostDraft(draftName, {
    body: '',
    mentions: [],
    committee_id: committeeId ?? null,
    subject,
    attachments: [],
  });

  const handleSubmit = (draft: PostDraft) => {
    const submission = submitPost(createQueuedPost(user.id, community.id, draft));
    // The outbox has the post now. The composer saves the draft again if it is rejected.
    deleteDraft();
    return submission;
  };

  return (
    <PostComposer
      key={composerKey}
      {...composerProps}
      title={t('feed.newPost')}
      initialPicker={initialPicker}
      onSubmit={handleSubmit}
    />
  );
};
