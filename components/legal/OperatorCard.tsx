import { systemRoutes } from '@hourkin/domain/api/system';
import { useTranslation } from 'react-i18next';
import { InkCard } from '@/components/brand/InkCard';
import { QueryView } from '@/components/navigation/QueryView';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';
import { useQuery } from '@/hooks/useQuery';

export const OperatorCard = () => {
  const { t } = useTranslation();
  const query = useQuery(systemRoutes.getOperator, {});
  return (
    <QueryView query={query} skeleton={<SkeletonCards count={1} />}>
      {({ name, contact }) => (
        <InkCard>
          <Stack gap="xs">
            <TileLabel label={t('legal.operator.label')} />
            <Text variant="headline">{name}</Text>
            <Text variant="secondary" color="muted" selectable>
              {t('legal.operator.contact', { contact })}
            </Text>
          </Stack>
        </InkCard>
      )}
    </QueryView>
  );
};
