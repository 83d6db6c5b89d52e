import { useRef, useState } from 'react';

/** Wraps `onPress` so that it is ignored while the promise from its previous call is pending. */
export const usePendingPress = (onPress?: () => unknown) => {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  const handlePress = () => {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  };

  return { isPending, handlePress };
};
