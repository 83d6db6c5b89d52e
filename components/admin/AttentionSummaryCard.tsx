import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InkCard } from '@/components/brand/InkCard';
import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/theme';
import type { useAttentionCounts } from '@/hooks/admin/useAttention';
import { formatAttentionCount } from './attentionText';

interface AttentionSummaryProps {
  query: ReturnType<typeof useAttentionCounts>;
}

const AttentionSummary = ({ query }: AttentionSummaryProps) => {
  const { t } = useTranslation();
  const { data, totalCount, errorMessage } = query;
  if (totalCount === undefined) {
    return errorMessage ? <Text color="muted">{errorMessage}</Text> : <Skeleton height={56} />;
  }

  const firstKind = data?.counts[0]?.kind;
  return (
    <Row gap="lg">
      {firstKind ? (
        <Text variant="heroSmall" color="accentText" style={styles.count}>
          {formatAttentionCount(totalCount)}
        </Text>
      ) : (
        <Icon name="checkmark-circle-outline" size={44} color="accentText" />
      )}
      <Stack gap="none" flex={1}>
        <Text variant="headline">
          {firstKind
            ? t('admin.attention.summary', { count: totalCount })
            : t('admin.attention.open.emptyTitle')}
        </Text>
        <Text variant="secondary" color="muted">
          {firstKind
            ? t(`admin.attention.kinds.${firstKind}.first`)
            : t('admin.attention.summaryEmpty')}
        </Text>
      </Stack>
      <Chevron />
    </Row>
  );
};

export const AttentionSummaryCard = ({ query }: AttentionSummaryProps) => {
  const { t } = useTranslation();
  return (
    <Touchable href="/admin/attention" style={styles.link}>
      <InkCard>
        <Stack gap="sm">
          <TileLabel label={t('admin.attention.title')} />
          <AttentionSummary query={query} />
        </Stack>
      </InkCard>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: { borderRadius: radii.card },
  count: { flexShrink: 0 },
});
