import type { AttentionKind } from '@hourkin/domain/attention';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ShowMoreButton } from '@/components/navigation/ShowMoreButton';
import { CountBadge } from '@/components/ui/CountBadge';
import { Row } from '@/components/ui/Row';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';
import { useAttentionItems } from '@/hooks/admin/useAttention';
import { AttentionCard, type AttentionCardProps } from './AttentionCard';

interface AttentionSectionProps extends Omit<AttentionCardProps, 'item'> {
  kind: AttentionKind;
  count: number;
}

export const AttentionSection = ({ kind, count, ...cardProps }: AttentionSectionProps) => {
  const { t } = useTranslation();
  const query = useAttentionItems(kind, cardProps.status);

  return (
    <Stack>
      <Stack gap="xs">
        <Row>
          <TileLabel label={t(`admin.attention.kinds.${kind}.label`)} />
          {cardProps.status === 'open' && <CountBadge count={count} />}
        </Row>
        <Text variant="caption" color="muted">
          {t(`admin.attention.kinds.${kind}.hint`)}
        </Text>
      </Stack>
      {query.data ? (
        query.data.map((item) => <AttentionCard key={item.id} item={item} {...cardProps} />)
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonCards count={1} />} />
      )}
      {query.hasNextPage && <ShowMoreButton query={query} />}
    </Stack>
  );
};
