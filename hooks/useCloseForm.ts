import { useNavigation } from 'expo-router';
import { useToast } from '@/contexts/ToastContext';

/** Returns a function that confirms a submitted form with `message` and leaves its screen. */
export const useCloseForm = () => {
  const navigation = useNavigation();
  const { showToast } = useToast();

  return (message: string, leaveScreen: () => void): void => {
    showToast({ message, tone: 'success' });
    // If the user left during the request, `leaveScreen` would close an unrelated screen.
    if (navigation.isFocused()) leaveScreen();
  };
};
