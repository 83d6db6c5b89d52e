import { getPostType } from '@hourkin/domain/posts';
import { useNavigation, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/ToastContext';
import { useGoBack } from '@/hooks/useGoBack';
import type { QueuedPost } from '@/lib/feed/outbox';
import { submitPost } from '@/lib/feed/outboxDelivery';

/** Returns a function that publishes or queues a post, and then closes the composer. */
export const useSubmitPost = () => {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const goBack = useGoBack('/feed');
  const { showToast } = useToast();

  return async (post: QueuedPost): Promise<void> => {
    const outcome = await submitPost(post);
    showToast({
      message: t(`feed.done.${outcome}`),
      tone: outcome === 'queued' ? 'info' : 'success',
    });
    if (!navigation.isFocused()) return;
    // Achievement and event posts start on screens that would not show the result.
    if (getPostType(post.draft.subject) === 'message') goBack();
    else router.dismissTo('/feed');
  };
};
