import type { Post } from '@hourkin/domain/api/posts';
import type { FileKind } from '@hourkin/domain/media';
import { getPostType, POST_MAX_LENGTH } from '@hourkin/domain/posts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DraftNotice } from '@/components/form/DraftNotice';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { AttachmentEditor } from '@/components/media/AttachmentEditor';
import { Screen } from '@/components/navigation/Screen';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useMentionInput } from '@/hooks/feed/useMentionInput';
import { usePostForm, type PostFormOptions } from '@/hooks/feed/usePostForm';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { PostDraft } from '@/lib/feed/postDraft';
import { AchievementPreview } from './AchievementPreview';
import { MentionSuggestions } from './MentionSuggestions';
import { PostCommitteeField } from './PostCommitteeField';
import { PostEventField } from './PostEventField';

interface PostComposerProps extends PostFormOptions {
  title: string;
  /** The post being edited, if it is already published. */
  publishedPost?: Post;
  /** Opens this picker at once. */
  initialPicker?: FileKind;
  /** Set when `initialDraft` was restored, to offer starting again. */
  onDiscardDraft?: (draft: PostDraft) => void;
}

export const PostComposer = ({
  title,
  publishedPost,
  initialPicker,
  onDiscardDraft,
  ...formOptions
}: PostComposerProps) => {
  const { t } = useTranslation();
  const community = useCurrentCommunity();
  const isDesktop = useLayoutSize() === 'desktop';
  const { form, draft, attachments, updateDraft, updateText } = usePostForm(
    formOptions,
    publishedPost?.type,
  );
  const { search, selectMember, inputProps } = useMentionInput(draft, updateText);
  const type = getPostType(draft.subject);

  const { pickAttachments } = attachments;
  useEffect(() => {
    if (initialPicker) void pickAttachments(initialPicker);
  }, [initialPicker, pickAttachments]);

  const suggestions = search !== null && (
    <MentionSuggestions search={search} onSelect={selectMember} />
  );

  return (
    <Screen
      kind="detail"
      title={title}
      eyebrow={community.name}
      fallbackHref="/feed"
      gap="lg"
      footer={
        <>
          {/* Only the footer is sure to be visible above an on-screen keyboard. */}
          {!isDesktop && suggestions}
          <SubmitButton
            form={form}
            label={t(publishedPost ? 'feed.composer.save' : 'feed.composer.publish')}
          />
        </>
      }
    >
      {onDiscardDraft && (
        <DraftNotice form={{ hasRestoredDraft: true, reset: () => onDiscardDraft(draft) }} />
      )}
      {type === 'achievement' && <AchievementPreview claim={draft.subject} />}
      <Form form={form}>
        <TextField
          {...form.getFieldProps('body')}
          {...inputProps}
          label={t('feed.composer.label')}
          placeholder={t(`feed.composer.placeholders.${type}`)}
          hint={t('feed.composer.mentionHint')}
          maxLength={POST_MAX_LENGTH}
          multiline
          readOnly={form.isSubmitting}
          autoFocus={type === 'message' && !initialPicker}
          style={styles.input}
        />
        {isDesktop && suggestions}
        <AttachmentEditor controller={attachments} />
        {!publishedPost && type !== 'achievement' && (
          <PostEventField
            eventId={draft.subject.event_id}
            onChange={(event_id) => updateDraft({ subject: { event_id } })}
          />
        )}
        <PostCommitteeField
          committeeId={draft.committee_id}
          onChange={(committee_id) => updateDraft({ committee_id })}
        />
      </Form>
    </Screen>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: 140 },
});
