import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';

/** Closes a Modal when its screen loses focus, since it would stay on top of the next screen. */
export const useCloseOnBlur = (isOpen: boolean, onClose: () => void): void => {
  const navigation = use(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );
};
