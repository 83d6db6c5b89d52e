import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage } from '@/lib/api/errors';

/** Returns a rejection handler for an action that has no form or sheet to show its error in. */
export const useErrorToast = () => {
  const { showToast } = useToast();
  return (error: unknown): void => showToast({ message: getErrorMessage(error), tone: 'error' });
};
