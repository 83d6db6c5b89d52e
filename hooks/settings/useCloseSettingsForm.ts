import { useCloseForm } from '@/hooks/useCloseForm';
import { useGoBack } from '@/hooks/useGoBack';

/** Like `useCloseForm`, for a screen that opens from Settings. */
export const useCloseSettingsForm = () => {
  const closeForm = useCloseForm();
  const goBack = useGoBack('/settings');
  return (message: string): void => closeForm(message, goBack);
};
