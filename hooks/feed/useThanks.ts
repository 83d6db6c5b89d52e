import { postRoutes, type Post } from '@hourkin/domain/api/posts';
import { useRef, useState } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useErrorToast } from '@/hooks/useErrorToast';

/** Shows a tap at once, and reverts it if the call fails. Calls are sent in the order of the taps. */
export const useThanks = (post: Post) => {
  const setThanks = useCommand(postRoutes.setThanks);
  const showErrorToast = useErrorToast();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const lastCallRef = useRef<Promise<unknown>>(null);
  const hasThanked = pendingValue ?? post.has_thanked;

  const toggleThanks = async (): Promise<void> => {
    const body = { has_thanked: !hasThanked };
    setPendingValue(body.has_thanked);
    const call = Promise.resolve(lastCallRef.current)
      .then(() => setThanks({ params: { id: post.id }, body }))
      .catch(showErrorToast);
    lastCallRef.current = call;
    await call;
    if (lastCallRef.current === call) setPendingValue(null);
  };

  return {
    hasThanked,
    thanksCount: post.thanks_count + Number(hasThanked) - Number(post.has_thanked),
    toggleThanks,
  };
};
