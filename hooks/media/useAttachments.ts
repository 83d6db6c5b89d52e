import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useCurrentUser } from '@/contexts/AccountContext';
import { createAttachmentStore } from '@/lib/media/attachmentStore';
import type { DraftAttachment } from '@/lib/media/draftAttachments';

interface AttachmentOptions {
  /** From a draft, or `post.attachments.map(createDraftAttachment)`. Read at mount only. */
  initialAttachments: DraftAttachment[];
  /** Receives the value to save in the draft. Upload progress does not call it. */
  onChange: (attachments: DraftAttachment[]) => void;
}

/** State for `AttachmentEditor`. Unmounting aborts the uploads and keeps the files. */
export const useAttachments = ({ initialAttachments, onChange }: AttachmentOptions) => {
  const user = useCurrentUser();
  const [{ store, startUploads, abortUploads, actions }] = useState(() =>
    createAttachmentStore(user.id, initialAttachments),
  );
  const handleChange = useEffectEvent((attachments: DraftAttachment[]) => onChange(attachments));

  useEffect(() => {
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.attachments !== previousState.attachments) handleChange(state.attachments);
    });
    startUploads();
    return () => {
      unsubscribe();
      abortUploads();
    };
  }, [store, startUploads, abortUploads]);

  return { ...useStore(store), ...actions };
};

export type AttachmentController = ReturnType<typeof useAttachments>;
