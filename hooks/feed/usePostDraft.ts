import { useState } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { isDraftBlank, PostDraftSchema, type PostDraft } from '@/lib/feed/postDraft';
import { deleteDraftFiles } from '@/lib/media/draftAttachments';

/** Stores a composer's draft under `name`. `composerKey` changes when the draft is discarded. */
export const usePostDraft = (name: string, defaultDraft: PostDraft) => {
  const { draft, saveDraft, deleteDraft } = useDraft(`post.${name}`, PostDraftSchema);
  const [restoredDraft, setRestoredDraft] = useState(draft);

  const discardDraft = (currentDraft: PostDraft): void => {
    deleteDraft();
    void deleteDraftFiles(currentDraft.attachments);
    setRestoredDraft(undefined);
  };

  return {
    deleteDraft,
    composerKey: restoredDraft ? 'restored' : 'default',
    composerProps: {
      initialDraft: restoredDraft ?? defaultDraft,
      onChange: (changedDraft: PostDraft) =>
        isDraftBlank(changedDraft) ? deleteDraft() : saveDraft(changedDraft),
      onDiscardDraft: restoredDraft && discardDraft,
    },
  };
};
