import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  /** Replaces `message` with advice about the connection. */
  isOffline?: boolean;
  onRetry: () => unknown;
}

export const ErrorState = ({ message, isOffline = false, onRetry }: ErrorStateProps) => {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-outline'}
        title={isOffline ? t('ui.offline.title') : t('ui.error.title')}
        message={isOffline ? t('ui.offline.message') : message}
        action={{ label: t('ui.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
};
