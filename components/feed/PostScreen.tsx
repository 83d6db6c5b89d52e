import { postRoutes, type Post, type Reply } from '@hourkin/domain/api/posts';
import { PAGE_MAX_LIMIT } from '@hourkin/domain/limits';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineComposer } from '@/components/form/InlineComposer';
import { ListScreen } from '@/components/navigation/ListScreen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';
import { useCommand } from '@/hooks/useCommand';
import { useGoBack } from '@/hooks/useGoBack';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { PostCard } from './PostCard';
import { ReplyRow } from './ReplyRow';
import { ThanksSummary } from './ThanksSummary';

interface PostScreenProps {
  post: Post;
  refetchPost: () => Promise<void>;
}

export const PostScreen = ({ post, refetchPost }: PostScreenProps) => {
  const { t } = useTranslation();
  const goBack = useGoBack('/feed');
  const listRef = useRef<FlashListRef<Reply>>(null);
  const [sentReplyId, setSentReplyId] = useState<string>();

  const params = { id: post.id };
  const replies = usePagedQuery(postRoutes.listReplies, {
    params,
    query: { limit: PAGE_MAX_LIMIT },
  });
  const createReply = useCommand(postRoutes.createReply);
  const form = useSchemaForm({
    schema: postRoutes.createReply.body,
    defaultValues: { body: '' },
    draftName: `reply.${post.id}`,
    shouldResetOnSuccess: true,
    onSubmit: async (body) => setSentReplyId((await createReply({ params, body })).id),
  });

  const listedReplyId = replies.data?.find((reply) => reply.id === sentReplyId)?.id;
  useEffect(() => {
    if (listedReplyId) listRef.current?.scrollToEnd();
  }, [listedReplyId]);

  return (
    <ListScreen
      ref={listRef}
      kind="detail"
      title={t('feed.post.title')}
      isTitleHidden
      fallbackHref="/feed"
      query={replies}
      onRefresh={() => Promise.all([refetchPost(), replies.refetch()])}
      renderItem={({ item }) => <ReplyRow reply={item} />}
      empty={<Text color="muted">{t('feed.replies.empty')}</Text>}
      header={
        <Stack gap="lg">
          <PostCard post={post} isDetail onRemoved={goBack} />
          {post.thanks_count > 0 && <ThanksSummary post={post} />}
          <TileLabel label={t('feed.replies.title')} />
        </Stack>
      }
      footer={
        !post.hidden && (
          <InlineComposer
            form={form}
            label={t('feed.replies.label')}
            placeholder={t('feed.replies.placeholder')}
            sendLabel={t('feed.replies.send')}
          />
        )
      }
    />
  );
};
