import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useErrorToast } from '@/hooks/useErrorToast';

interface PermissionCalloutProps {
  isHiddenWhenDenied?: boolean;
}

/** A browser has no link to its own settings. */
const openSystemSettings = Platform.OS === 'web' ? undefined : () => void Linking.openSettings();

/** Explains the notification permission, and asks for it on a tap. Hidden once it is granted. */
export const PermissionCallout = ({ isHiddenWhenDenied = false }: PermissionCalloutProps) => {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { permission, requestPermission } = useNotificationPermission();
  const isDenied = permission === 'denied';
  if (!permission || permission === 'granted' || (isDenied && isHiddenWhenDenied)) return null;

  return (
    <Callout
      tone="brand"
      icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
      title={t(`notifications.permission.${permission}.title`)}
      message={t(`notifications.permission.${permission}.message`)}
      onPress={isDenied ? openSystemSettings : () => void requestPermission().catch(showErrorToast)}
    />
  );
};
