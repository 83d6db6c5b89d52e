import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

type ModalPhase = 'hidden' | 'visible' | 'dismissing';

const closingModalCount = createStore(() => 0);

/**
 * Keeps a Modal visible until `hideModal` is called at the end of its exit animation, and delays
 * showing it while another is closing: iOS ignores a presentation during a sibling's dismissal.
 */
export const useModalPresentation = (isOpen: boolean) => {
  const [phase, setPhase] = useState<ModalPhase>('hidden');
  const isClosing = phase === 'dismissing' || (phase === 'visible' && !isOpen);
  const isPending = phase === 'hidden' && isOpen;

  // A layout effect, so that a sibling opened in the same commit reads the incremented count.
  useLayoutEffect(() => {
    if (!isClosing) return;
    closingModalCount.setState((count) => count + 1);
    return () => closingModalCount.setState((count) => count - 1);
  }, [isClosing]);

  useEffect(() => {
    if (!isPending) return;
    const showWhenIdle = (count: number) => {
      if (count === 0) setPhase('visible');
    };
    showWhenIdle(closingModalCount.getState());
    return closingModalCount.subscribe(showWhenIdle);
  }, [isPending]);

  // Android's Modal does not call onDismiss.
  const hideModal = useCallback(
    () => setPhase(Platform.OS === 'android' ? 'hidden' : 'dismissing'),
    [],
  );
  const handleDismiss = useCallback(() => setPhase('hidden'), []);

  return { isVisible: phase === 'visible', hideModal, handleDismiss };
};
