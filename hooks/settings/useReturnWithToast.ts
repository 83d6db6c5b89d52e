import { useToast } from '@/contexts/ToastContext';
import { useGoBack } from '@/hooks/useGoBack';

/** Returns a function that confirms a saved setting with `message` and closes its screen. */
export const useReturnWithToast = () => {
  const { showToast } = useToast();
  const goBack = useGoBack('/settings');
  return (message: string): void => {
    showToast({ message, tone: 'success' });
    goBack();
  };
};
