import { postRoutes, type Post } from '@hourkin/domain/api/posts';
import { useRef, useState } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useErrorToast } from '@/hooks/useErrorToast';

/** Shows a tap at once, and reverts it if the call fails. Calls are sent in the order of the taps. */
export const useThanks = (post: Post) => {
  const setThanks = useCommand(postRoutes.setThanks);
  const showErrorToast = useErrorToast();
  // The id stops matching when a list recycles the card for another post.
  const [pendingTap, setPendingTap] = useState<{ postId: string; hasThanked: boolean } | null>(
    null,
  );
  const lastCallRef = useRef<Promise<unknown>>(null);
  const hasThanked = pendingTap?.postId === post.id ? pendingTap.hasThanked : post.has_thanked;

  const toggleThanks = async (): Promise<void> => {
    const body = { has_thanked: !hasThanked };
    setPendingTap({ postId: post.id, hasThanked: body.has_thanked });
    const call = Promise.resolve(lastCallRef.current)
      .then(() => setThanks({ params: { id: post.id }, body }))
      .catch(showErrorToast);
    lastCallRef.current = call;
    await call;
    if (lastCallRef.current === call) setPendingTap(null);
  };

  return {
    hasThanked,
    thanksCount: post.thanks_count + Number(hasThanked) - Number(post.has_thanked),
    toggleThanks,
  };
};
