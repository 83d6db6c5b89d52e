import { PostBodySchema } from '@hourkin/domain/api/posts';
import { systemRoutes } from '@hourkin/domain/api/system';
import { getPostType, isPostEmpty, type PostType } from '@hourkin/domain/posts';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { createStore, useStore } from 'zustand';
import { useAttachments } from '@/hooks/media/useAttachments';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { callRoute } from '@/lib/api/client';
import { ApiError, isOfflineError } from '@/lib/api/errors';
import type { PostDraft } from '@/lib/feed/postDraft';

export interface PostFormOptions {
  /** Read at mount only. */
  initialDraft: PostDraft;
  onChange: (draft: PostDraft) => void;
  /** While the server is unreachable, `draft` may hold attachments that are not uploaded. */
  onSubmit: (draft: PostDraft) => Promise<void>;
}

const PostFormSchema = v.object({ body: PostBodySchema });

const isServerUnreachable = (): Promise<boolean> =>
  callRoute(systemRoutes.getHealth, {}).then(() => false, isOfflineError);

/** The composer's state. `publishedType` is the type of the post being edited, if there is one. */
export const usePostForm = (
  { initialDraft, onChange, onSubmit }: PostFormOptions,
  publishedType?: PostType,
) => {
  const { t } = useTranslation();
  // A store, because a submission reads the draft again after its uploads have finished.
  const [draftStore] = useState(() => createStore(() => initialDraft));
  // Once `onSubmit` has the draft, a late upload must not save it a second time.
  const isSubmittedRef = useRef(false);

  const updateDraft = (changes: Partial<PostDraft>): void => {
    draftStore.setState(changes);
    if (!isSubmittedRef.current) onChange(draftStore.getState());
  };

  const attachments = useAttachments({
    initialAttachments: initialDraft.attachments,
    onChange: (changedAttachments) => updateDraft({ attachments: changedAttachments }),
  });

  const submitDraft = async (): Promise<void> => {
    await attachments.finishUploads().catch(async (error: unknown) => {
      if (isOfflineError(error) && (await isServerUnreachable())) return;
      throw new ApiError(400, 'upload_failed', t('feed.composer.uploadFailed'));
    });

    const draft = draftStore.getState();
    const type = publishedType ?? getPostType(draft.subject);
    if (isPostEmpty(type, draft.body.trim(), draft.attachments.length)) {
      const message = t('feed.composer.empty');
      throw new ApiError(400, 'post_empty', message, { body: message });
    }

    isSubmittedRef.current = true;
    await onSubmit(draft).catch((error: unknown) => {
      isSubmittedRef.current = false;
      onChange(draftStore.getState());
      throw error;
    });
  };

  const form = useSchemaForm({
    schema: PostFormSchema,
    defaultValues: { body: draftStore.getInitialState().body },
    onSubmit: submitDraft,
  });

  const updateText = (text: Pick<PostDraft, 'body' | 'mentions'>): void => {
    form.setValue('body', text.body);
    updateDraft(text);
  };

  return { form, draft: useStore(draftStore), attachments, updateDraft, updateText };
};
