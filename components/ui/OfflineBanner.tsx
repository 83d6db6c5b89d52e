import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { QueryState } from '@/lib/api/queryState';
import { IconButton } from './IconButton';
import { IconLabel } from './IconLabel';
import { Row } from './Row';

interface OfflineBannerProps {
  query: QueryState<unknown>;
}

/** Marks cached content that could not be refreshed. Renders nothing in any other state. */
export const OfflineBanner = ({ query }: OfflineBannerProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, isOffline, errorMessage, refetch } = query;
  if (data === undefined || (!isOffline && errorMessage === null)) return null;
  return (
    <Row
      role="status"
      justify="space-between"
      style={[styles.banner, { backgroundColor: colors.well }]}
    >
      <IconLabel
        variant="caption"
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        label={isOffline ? t('ui.offline.banner') : t('ui.stale.banner')}
      />
      <IconButton icon="refresh-outline" color="brand" label={t('ui.retry')} onPress={refetch} />
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.md, borderRadius: radii.button },
});
